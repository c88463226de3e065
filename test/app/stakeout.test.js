import { screen } from "@testing-library/react-native";

import { ATHENS } from "../../dev/fakes/createFakeLocationSource";
import { createApproachFixes } from "../../dev/scriptedWalks";
import { createMarker, offsetFromAthens } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import { advanceTime, pickImportFile, pressControl } from "../support/userActions";

const PARCEL = { groupName: "Parcel" };

async function openStakeout({
  markers = [createMarker("K2")],
  settings,
  fix = offsetFromAthens(-50),
} = {}) {
  const app = await renderApp({ markers, settings });
  await app.emitFix(fix);
  await pressControl("Markers", "Stake out K2");
  return app;
}

function readPhase() {
  if (screen.queryByText(/^Within GPS accuracy/)) return "arrived";
  return screen.queryByLabelText("Compass dial") ? "far" : "near";
}

test("passes through far, near and arrived once each on a noisy approach, with one pulse", async () => {
  const [firstFix, ...fixes] = createApproachFixes(ATHENS);
  const app = await openStakeout({ fix: firstFix });
  const phases = [readPhase()];
  for (const fix of fixes) {
    await app.emitFix(fix);
    const phase = readPhase();
    if (phase !== phases.at(-1)) phases.push(phase);
  }
  expect(phases).toEqual(["far", "near", "arrived"]);
  expect(app.haptics.playPulse).toHaveBeenCalledTimes(1);
});

test("shows the distance and the offsets", async () => {
  await openStakeout({ fix: offsetFromAthens(30, -40) });
  expect(screen.getByText("50.0 m")).toBeOnTheScreen();
  expect(screen.getByLabelText("GO SOUTH 30.0 m")).toBeOnTheScreen();
  expect(screen.getByLabelText("GO EAST 40.0 m")).toBeOnTheScreen();
});

test("shows grid offsets with EGSA87", async () => {
  const target = createMarker("K2", { sourceEasting: 475940.265, sourceNorthing: 4203724.699 });
  await openStakeout({
    markers: [{ ...target, ...offsetFromAthens(-40, 20) }],
    settings: { displayCrs: "EGSA87" },
    fix: ATHENS,
  });
  expect(screen.getByLabelText("GO EAST 20.0 m")).toBeOnTheScreen();
  expect(screen.getByText("Offsets along the EGSA87 grid")).toBeOnTheScreen();
});

test("gives the shorter turn across north", async () => {
  const app = await openStakeout();
  await app.emitHeading({ headingDeg: 340 });
  expect(screen.getByText("Turn 20° right · bearing 000°")).toBeOnTheScreen();
});

test("turns the arrow the short way through north", async () => {
  const app = await openStakeout();
  await app.emitHeading({ headingDeg: 10 });
  await app.emitHeading({ headingDeg: 350 });
  await advanceTime(500);
  expect(screen.getByTestId("stakeout-arrow")).toHaveAnimatedStyle({
    transform: [{ rotate: "10deg" }],
  });
});

test("is north-up without a compass", async () => {
  await openStakeout();
  expect(screen.getByText(/^No compass, north is up/)).toBeOnTheScreen();
});

test("suspends guidance when the fix is stale", async () => {
  await openStakeout();
  await advanceTime(5000);
  expect(screen.getByText("Guidance paused")).toBeOnTheScreen();
  expect(screen.queryByTestId("stakeout-arrow")).toBeNull();
});

test("steps through its own group in natural title order", async () => {
  const markers = [createMarker("K10", PARCEL), createMarker("K3"), createMarker("K2", PARCEL)];
  await openStakeout({ markers });
  await pressControl("Next point");
  expect(screen.getByText("Stake out K10")).toBeOnTheScreen();
  expect(screen.getByText("2 of 2 in Parcel")).toBeOnTheScreen();
});

test("shows a found marker on the map", async () => {
  await openStakeout();
  await pressControl("Mark as found", "Done", "Map");
  expect(screen.getByText("✓ K2")).toBeOnTheScreen();
});

test("reverses marking as found", async () => {
  const app = await openStakeout();
  await pressControl("Mark as found", "Mark as not found");
  expect(app.readStoredMarkers()).toEqual([createMarker("K2")]);
});

test("closes when its target's import is undone", async () => {
  const app = await renderApp();
  await app.emitFix();
  await pickImportFile(app, "a.csv", "K2,37.98,23.72");
  await pressControl("Add 1 marker", "Stake out K2", "Undo");
  expect(screen.getByText(/^No markers yet/)).toBeOnTheScreen();
});

test("keeps the screen awake until it closes", async () => {
  const app = await openStakeout();
  expect(app.keepAwake.acquireLock).toHaveBeenCalledTimes(1);
  expect(app.keepAwake.releaseWakeLock).not.toHaveBeenCalled();
  await pressControl("Close");
  expect(app.keepAwake.releaseWakeLock).toHaveBeenCalledTimes(1);
});
