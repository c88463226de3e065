import { screen, within } from "@testing-library/react-native";

import { ATHENS, createFakeLocationSource } from "../../dev/fakes/createFakeLocationSource";
import { SAMPLE_MARKERS } from "../../dev/sampleMarkers";
import { offsetFromAthens } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import { getControl, pressControl, pressPin, sendMapEvent } from "../support/userActions";

const CORNERS = ["K1", "K2", "K3", "K4"];

function getCard() {
  return within(screen.getByTestId("measure-card"));
}

async function measureCorners(titles, settings) {
  await renderApp({ markers: SAMPLE_MARKERS.slice(0, 4), settings });
  await pressControl("Measure", "Area");
  await pressPin(...titles);
}

test("updates the user's end of the line with each fix", async () => {
  const app = await renderApp();
  await app.emitFix();
  await pressControl("Measure");
  await sendMapEvent("press", offsetFromAthens(100));
  await app.emitFix(offsetFromAthens(40));
  expect(getCard().getByText("60 m")).toBeOnTheScreen();
});

test("shows the bearing of a line", async () => {
  await renderApp();
  await pressControl("Measure", "Two points");
  await sendMapEvent("press", ATHENS);
  await sendMapEvent("press", offsetFromAthens(-50, 50));
  expect(getCard().getByText("Bearing 135° from true north")).toBeOnTheScreen();
});

test("adds the grid distance between two markers' exact positions", async () => {
  await renderApp({ markers: SAMPLE_MARKERS.slice(0, 4), settings: { displayCrs: "EGSA87" } });
  await pressControl("Measure", "Two points");
  await pressPin("K2", "K3");
  // hypot(37.48, 7.13) = 38.152
  expect(getCard().getByText("EGSA87 grid distance 38.15 m")).toBeOnTheScreen();
});

test("disables measuring from the user when location is denied", async () => {
  await renderApp({ locationSource: createFakeLocationSource({ access: "denied" }) });
  await pressControl("Measure");
  expect(getControl("From me")).toBeDisabled();
});

test("shows the labelled grid area in stremmata with EGSA87", async () => {
  await measureCorners(CORNERS, { displayCrs: "EGSA87" });
  // Half the cross product of the diagonals (41.79, 27.38) and (43.13, -36.65).
  expect(screen.getByTestId("measure-card")).toHaveTextContent(
    /EGSA87 GRID AREA1 356\.25 m².*1\.36 stremmata · perimeter 150 m/,
  );
});

test("shows hectares with WGS84", async () => {
  await measureCorners(CORNERS);
  expect(getCard().getByText(/^0\.14 ha/)).toBeOnTheScreen();
});

test("shows square feet and acres in imperial units", async () => {
  await measureCorners(CORNERS, { units: "imperial" });
  expect(screen.getByTestId("measure-card")).toHaveTextContent(/14 6\d\d ft².*0\.34 acres/);
});

test("shows a message instead of the area of a self-intersecting outline", async () => {
  await measureCorners(["K1", "K3", "K2", "K4"]);
  expect(getCard().getByText("The outline crosses itself")).toBeOnTheScreen();
  expect(getCard().queryByText(/m²/)).toBeNull();
});

test("removes the last corner on undo", async () => {
  await measureCorners(["K1", "K2", "K3"]);
  await pressControl("Undo last point");
  expect(getCard().getByText("Tap at least 1 more corner")).toBeOnTheScreen();
});

test("ignores a tap that closes the outline on its first corner", async () => {
  await measureCorners([...CORNERS, "K1"]);
  expect(getCard().getByText("Sides 35 m, 38 m, 30 m, 47 m")).toBeOnTheScreen();
});

test("exits the mode on Clear", async () => {
  await measureCorners(CORNERS);
  await pressControl("Clear");
  expect(screen.queryByTestId("measure-line")).toBeNull();
});

test("exits the mode on the back button", async () => {
  const app = await renderApp();
  await pressControl("Measure");
  await app.pressBackButton();
  expect(screen.queryByTestId("measure-card")).toBeNull();
});
