import { fireEvent, screen } from "@testing-library/react-native";

import { ATHENS, createFakeLocationSource } from "../../dev/fakes/createFakeLocationSource";
import { generateMarkers } from "../../dev/sampleMarkers";
import { SNAPSHOT_URI } from "../support/createFakeMap";
import { createMarker, offsetFromAthens } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import {
  advanceTime,
  getControl,
  pressControl,
  pressPin,
  sendMapEvent,
} from "../support/userActions";

const EGSA87 = { displayCrs: "EGSA87" };

/** Returns the tip of the cone's centre line, relative to the user. */
function getConeOffset() {
  const { positions } = screen.getByTestId("heading-cone").props;
  return { north: positions[3].lat - positions[0].lat, east: positions[3].lon - positions[0].lon };
}

describe("the info panel", () => {
  test("shows Athens in EGSA87", async () => {
    const app = await renderApp({ settings: EGSA87 });
    await app.emitFix({ lat: 37.9838, lon: 23.7275 });
    expect(screen.getByText("E 475 920.27")).toBeOnTheScreen();
    expect(screen.getByText("N 4 203 764.70")).toBeOnTheScreen();
  });

  test("falls back to WGS84 outside Greece", async () => {
    const app = await renderApp({ settings: EGSA87 });
    await app.emitFix({ lat: 48.8584, lon: 2.2945 });
    expect(screen.getByText("φ 48.858400°")).toBeOnTheScreen();
    expect(screen.getByText("EGSA87 only in Greece")).toBeOnTheScreen();
  });

  test("flashes the source icon for a fix worse than 20 m", async () => {
    const app = await renderApp();
    await app.emitFix({ accuracyM: 21 });
    expect(screen.getByText("Network ±21 m")).toBeOnTheScreen();
    expect(screen.getByTestId("flashing-source-icon")).toBeOnTheScreen();
  });

  test("marks a fix as old after 5 s", async () => {
    const app = await renderApp();
    await app.emitFix();
    await advanceTime(5000);
    expect(screen.getByText("Old fix ±3 m")).toBeOnTheScreen();
  });

  test("shows a reported satellite count", async () => {
    const app = await renderApp();
    await app.emitFix({ satellitesUsed: 9 });
    expect(screen.getByText("Satellites 9")).toBeOnTheScreen();
  });

  test("labels a magnetic heading", async () => {
    const app = await renderApp();
    await app.emitHeading({ isTrueNorth: false });
    expect(screen.getByText("MAGNETIC")).toBeOnTheScreen();
  });

  test("copies the coordinates without digit grouping", async () => {
    const app = await renderApp({ settings: EGSA87 });
    await app.emitFix();
    await pressControl(/^Copy coordinates/);
    expect(app.clipboard.setText).toHaveBeenCalledWith("475920.27 4203764.70");
  });
});

describe("the heading", () => {
  test("turns the cone with the compass when standing", async () => {
    const app = await renderApp();
    await app.emitFix({ speedMs: 2, courseDeg: 180 });
    await app.emitHeading({ headingDeg: 0 });
    expect(getConeOffset().north).toBeGreaterThan(0);
  });

  test("turns the cone, but not the azimuth, with the course above 2 m/s", async () => {
    const app = await renderApp();
    await app.emitFix({ speedMs: 2.1, courseDeg: 180 });
    await app.emitHeading({ headingDeg: 0 });
    expect(getConeOffset().north).toBeLessThan(0);
    expect(screen.getByText("000°")).toBeOnTheScreen();
  });

  test("shows the calibration hint for an unreliable compass", async () => {
    const app = await renderApp();
    await app.emitHeading({ accuracyLevel: "unreliable" });
    await advanceTime(2000);
    expect(screen.getByText(/^Calibrate the compass/)).toBeOnTheScreen();
  });
});

describe("the lock", () => {
  test("recentres the map on each fix", async () => {
    const app = await renderApp();
    await app.emitFix();
    await app.emitFix(offsetFromAthens(10));
    expect(app.map.camera.region).toMatchObject(offsetFromAthens(10));
  });

  test("turns off when the user pans", async () => {
    const app = await renderApp();
    await app.emitFix();
    await sendMapEvent("pan");
    await app.emitFix(offsetFromAthens(10));
    expect(app.map.camera.region).toMatchObject(ATHENS);
  });
});

describe("location access", () => {
  test("shows a tooltip on a disabled button", async () => {
    await renderApp({ locationSource: createFakeLocationSource({ access: "denied" }) });
    await pressControl("Share location");
    expect(screen.getByText("Turn on location to use this")).toBeOnTheScreen();
  });

  test("clears the banner once the settings allow location", async () => {
    await renderApp({ locationSource: createFakeLocationSource({ access: "denied" }) });
    await pressControl("Open settings");
    expect(screen.queryByText("Location off")).toBeNull();
  });

  test("reports an approximate permission", async () => {
    await renderApp({ locationSource: createFakeLocationSource({ access: "approximate" }) });
    expect(screen.getByText("Precise location is off")).toBeOnTheScreen();
  });

  test("stops watching in the background", async () => {
    const app = await renderApp();
    await app.setAppState("background");
    expect(app.locationSource.countWatchers()).toBe(0);
  });

  test("removes the dot when the permission was revoked in the background", async () => {
    const app = await renderApp();
    await app.emitFix();
    await app.setAppState("background");
    app.locationSource.setAccess("denied");
    await app.setAppState("active");
    expect(screen.queryByLabelText("Your position")).toBeNull();
  });
});

describe("sharing the location", () => {
  test("sends the coordinates, accuracy, time, links and snapshot", async () => {
    const app = await renderApp({ settings: EGSA87 });
    await app.emitFix();
    await pressControl("Share location");
    const [{ message, imageUri }] = app.share.shareMessage.mock.lastCall;
    expect(imageUri).toBe(SNAPSHOT_URI);
    expect(message.replaceAll("\u00a0", " ").split("\n")).toEqual([
      "My location",
      "WGS84: 37.983800, 23.727500",
      "EGSA87: E 475 920.27 · N 4 203 764.70",
      "Accuracy: ±3 m",
      expect.stringMatching(/^Time: 2026-06-15 09:30:00/),
      "https://www.google.com/maps/search/?api=1&query=37.983800,23.727500",
      "geo:37.983800,23.727500",
    ]);
  });

  test("sends the text alone when the snapshot fails", async () => {
    const app = await renderApp();
    app.map.takeSnapshot.mockRejectedValue(new Error("Snapshot timeout"));
    await app.emitFix();
    await pressControl("Share location");
    expect(app.share.shareMessage.mock.lastCall[0].imageUri).toBeUndefined();
  });

  test("shows a toast without a fix", async () => {
    await renderApp();
    await pressControl("Share location");
    expect(screen.getByText("No position to share yet")).toBeOnTheScreen();
  });
});

describe("markers on the map", () => {
  test("shows the distance and bearing in the callout", async () => {
    const app = await renderApp({ markers: [createMarker("A", offsetFromAthens(0, 30))] });
    await app.emitFix();
    await pressPin("A");
    expect(screen.getByTestId("callout")).toHaveTextContent(/30 m090° E/);
  });

  test("closes the callout on a tap on the map", async () => {
    await renderApp({ markers: [createMarker("A")] });
    await pressPin("A");
    await sendMapEvent("press", offsetFromAthens(20));
    expect(screen.queryByTestId("callout")).toBeNull();
  });

  test("reaches each of two coincident markers", async () => {
    await renderApp({ markers: [createMarker("A"), createMarker("B", { note: "Second" })] });
    await pressPin("A");
    await pressControl("1 of 2 here · Next");
    expect(screen.getByText("Second")).toBeOnTheScreen();
  });

  test("reaches the markers of a cluster that no zoom separates", async () => {
    const markers = Array.from({ length: 120 }, (_, index) => createMarker(`P${index}`));
    await renderApp({ markers });
    fireEvent.press(screen.getByLabelText("120 markers"));
    expect(getControl("1 of 120 here · Next")).toBeOnTheScreen();
  });

  test("zooms in on a tapped cluster", async () => {
    const app = await renderApp({ markers: generateMarkers(500) });
    const { initialRegion } = screen.UNSAFE_getByType(app.map.MapView).props;
    fireEvent.press(screen.getAllByLabelText(/^\d+ markers$/)[0]);
    await advanceTime();
    expect(app.map.camera.region.lonDelta).toBeLessThan(initialRegion.lonDelta / 2);
  });
});

test("switches the map type from the toolbar", async () => {
  await renderApp();
  await pressControl("Hybrid map");
  expect(screen.getByTestId("map").props.mapType).toBe("hybrid");
});

test("explains a missing Maps key instead of mounting the map", async () => {
  await renderApp({ map: { isAvailable: false } });
  expect(screen.getByText(/no Google Maps key/)).toBeOnTheScreen();
});
