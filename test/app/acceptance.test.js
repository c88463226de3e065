import { screen, within } from "@testing-library/react-native";

import { createFakeLocationSource } from "../../dev/fakes/createFakeLocationSource";
import { createFakeNetwork } from "../../dev/fakes/createFakeNetwork";
import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { createMarker } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import {
  fillFields,
  getControl,
  getPin,
  listPinTitles,
  listRowTitles,
  pickImportFile,
  pressControl,
  pressPin,
  readWrittenFile,
  sendMapEvent,
} from "../support/userActions";

const KML_WITH_LINE = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<Placemark><name>A</name><Point><coordinates>23.7275,37.9838</coordinates></Point></Placemark>
<Placemark><name>B</name><Point><coordinates>23.7280,37.9840,70</coordinates></Point></Placemark>
<Placemark><name>C</name><Point><coordinates>23.7285,37.9842</coordinates></Point></Placemark>
<Placemark><name>Road</name><LineString><coordinates>23,37 24,38</coordinates></LineString></Placemark>
</Document></kml>`;

test("1. First-launch refusal", async () => {
  await renderApp({
    storage: createFakeStorage(),
    locationSource: createFakeLocationSource({ access: "undetermined", requestResult: "denied" }),
  });
  await pressControl("Continue");

  expect(screen.getByText("Location off")).toBeOnTheScreen();
  expect(getControl("Share location")).toBeDisabled();
  expect(getControl("Add here")).toBeDisabled();
  await pressControl("Markers");
  expect(
    screen.getByText("No markers yet. Long-press the map or tap + to add one."),
  ).toBeOnTheScreen();
});

test("2. Panel readings", async () => {
  const app = await renderApp();
  await app.emitFix({ lat: 37.9838, lon: 23.7275, accuracyM: 4 });

  expect(screen.getByText("φ 37.983800°")).toBeOnTheScreen();
  expect(screen.getByText("λ 23.727500°")).toBeOnTheScreen();
  expect(screen.getByText("GPS ±4 m")).toBeOnTheScreen();
  expect(screen.queryByTestId("flashing-source-icon")).toBeNull();
  expect(screen.getByText("Satellites n/a")).toBeOnTheScreen();
});

test("3. Marker from coordinates", async () => {
  const app = await renderApp();
  await pressControl("Markers", "Add marker");
  await fillFields({ Title: "Well", Latitude: "37.9838", Longitude: "23.7275" });
  await pressControl("Save");

  expect(getPin("Well").props.position).toMatchObject({ lat: 37.9838, lon: 23.7275 });
  await pressControl("Markers");
  expect(listRowTitles()).toEqual(["Well"]);
  await app.restart();
  expect(listPinTitles()).toEqual(["Well"]);
  await pressControl("Markers");
  expect(listRowTitles()).toEqual(["Well"]);
});

test("4. Invalid latitude", async () => {
  await renderApp();
  await pressControl("Markers", "Add marker");
  await fillFields({ Title: "Well", Latitude: "95", Longitude: "23.7275" });

  expect(screen.getByText("Latitude must be between −90 and 90")).toBeOnTheScreen();
  expect(getControl("Save")).toBeDisabled();
});

test("5. EGSA87 round trip", async () => {
  const app = await renderApp();
  await pressControl("Settings", "EGSA87", "Markers", "Add marker");
  await fillFields({ Title: "Corner", "E (m)": "476000", "N (m)": "4202000" });
  await pressControl("Save", "Edit");

  expect(screen.getByLabelText("E (m)")).toHaveDisplayValue("476000");
  expect(screen.getByLabelText("N (m)")).toHaveDisplayValue("4202000");
  // PROJ gives 37.9678972226, 23.7284665426. A round trip alone would hide a wrong datum shift.
  expect(app.readStoredMarkers()).toMatchObject([{ lat: 37.96789722, lon: 23.72846654 }]);
});

test("6. Distance between two points", async () => {
  await renderApp();
  await pressControl("Measure", "Two points");
  await sendMapEvent("press", { lat: 0, lon: 0 });
  await sendMapEvent("press", { lat: 0, lon: 1 });

  expect(within(screen.getByTestId("map")).getByText("111.20 km")).toBeOnTheScreen();
  await pressControl("Settings", "Imperial", "Map");
  expect(within(screen.getByTestId("map")).getByText("69.09 mi")).toBeOnTheScreen();
});

test("7. KML import", async () => {
  const app = await renderApp();
  await pickImportFile(app, "points.kml", KML_WITH_LINE);

  expect(screen.getByText(/^Not a point/)).toBeOnTheScreen();
  await pressControl("Add 3 markers");
  expect(screen.getByText("3 added, 1 skipped")).toBeOnTheScreen();
  expect(listRowTitles()).toEqual(["A", "B", "C"]);
});

test("8. Export and share", async () => {
  const app = await renderApp({ markers: [createMarker("A"), createMarker("B")] });
  await pressControl("Markers", "Export", "CSV");

  expect(app.share.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ uri: "file:///cache/markers-20260615-0930.csv" }),
  );
  expect(readWrittenFile(app).text.trim().split(/\r?\n/)).toEqual([
    "title,lat,lon,note,created",
    expect.stringMatching(/^A,37\.9838/),
    expect.stringMatching(/^B,37\.9838/),
  ]);
});

test("9. Edit and delete", async () => {
  await renderApp({ markers: [createMarker("Well")] });
  await pressPin("Well");
  await pressControl("Edit");
  await fillFields({ Note: "Steel lid" });
  await pressControl("Save");

  expect(within(screen.getByTestId("callout")).getByText("Steel lid")).toBeOnTheScreen();
  await pressControl("Edit", "Delete");
  expect(screen.getByText("Delete “Well”?")).toBeOnTheScreen();
  await pressControl("Delete");
  expect(listPinTitles()).toEqual([]);
  await pressControl("Markers");
  expect(listRowTitles()).toEqual([]);
});

test("10. Offline", async () => {
  const app = await renderApp({
    markers: [createMarker("Well")],
    network: createFakeNetwork({ isOnline: false }),
  });
  await app.emitHeading({ headingDeg: 271 });

  expect(screen.getByText("No internet, map unavailable")).toBeOnTheScreen();
  expect(screen.getByText("271°")).toBeOnTheScreen();
  await pressControl("Markers");
  expect(listRowTitles()).toEqual(["Well"]);
});

test("11. Speed warning", async () => {
  const app = await renderApp({ settings: { speedLimitKmh: 20 } });
  await app.emitFix({ speedMs: 30 / 3.6 });

  expect(screen.getByTestId("flashing-speed-warning")).toHaveTextContent(/Not a navigation app/);
  await app.emitFix({ speedMs: 10 / 3.6 });
  expect(screen.queryByText("Not a navigation app")).toBeNull();
});

test("12. Radius rings", async () => {
  const app = await renderApp({ settings: { rings: [] } });
  await app.emitFix();
  await pressControl("Settings", "5 m", "1.00 km", "Imperial", "Map");

  expect(screen.getAllByTestId("radius-ring").map((ring) => ring.props.radiusM)).toEqual([5, 1000]);
  expect(screen.getByText("16 ft")).toBeOnTheScreen();
  expect(screen.getByText("3281 ft")).toBeOnTheScreen();
});
