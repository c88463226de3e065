import { screen } from "@testing-library/react-native";

import { ATHENS } from "../../dev/fakes/createFakeLocationSource";
import { SAMPLE_MARKERS } from "../../dev/sampleMarkers";
import { createMarker, offsetFromAthens } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import {
  fillFields,
  getControl,
  listRowTitles,
  pressControl,
  pressPin,
  sendMapEvent,
} from "../support/userActions";

async function openNewMarker(options) {
  const app = await renderApp(options);
  await pressControl("Markers", "Add marker");
  return app;
}

async function openMarker(marker, settings) {
  const app = await renderApp({ markers: [marker], settings });
  await pressControl("Markers", `Edit ${marker.title}`);
  return app;
}

describe("typed coordinates", () => {
  test("accepts a decimal comma and a minus sign", async () => {
    const app = await openNewMarker();
    await fillFields({ Title: "A", Latitude: "-33,8568", Longitude: "−70,5" });
    await pressControl("Save");
    expect(app.readStoredMarkers()).toMatchObject([{ lat: -33.8568, lon: -70.5 }]);
  });

  test("accepts latitude and longitude 0", async () => {
    const app = await openNewMarker();
    await fillFields({ Title: "A", Latitude: "0", Longitude: "0" });
    await pressControl("Save");
    expect(app.readStoredMarkers()).toMatchObject([{ lat: 0, lon: 0 }]);
  });

  test("rejects an easting outside its range", async () => {
    await openNewMarker({ settings: { displayCrs: "EGSA87" } });
    await fillFields({ "E (m)": "99999" });
    expect(screen.getByText("E must be between 100 000 and 900 000")).toBeOnTheScreen();
  });

  test("disables Save for a blank title", async () => {
    await openNewMarker();
    await fillFields({ Title: "  ", Latitude: "38", Longitude: "23" });
    expect(getControl("Save")).toBeDisabled();
  });

  test("fills both fields from a pair pasted into one", async () => {
    await openNewMarker();
    await fillFields({ Latitude: "37.9838, 23.7275" });
    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("37.9838");
    expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("23.7275");
  });

  test("switches to EGSA87 for a grid pair from the Paste button", async () => {
    const app = await openNewMarker();
    app.clipboard.getText.mockResolvedValue("476000 4202000");
    await pressControl("Paste");
    expect(screen.getByLabelText("N (m)")).toHaveDisplayValue("4202000");
  });
});

describe("an existing marker", () => {
  test("keeps its position when only the system is switched", async () => {
    const app = await openMarker(createMarker("A", { lat: 37.98381234, lon: 23.72751234 }));
    await pressControl("EGSA87", "Save");
    expect(app.readStoredMarkers()).toMatchObject([
      { lat: 37.98381234, lon: 23.72751234, sourceCrs: "WGS84" },
    ]);
  });

  test("opens in WGS84 when it is outside the EGSA87 input range", async () => {
    await openMarker(createMarker("Kastellorizo", { lat: 36.15, lon: 29.59 }), {
      displayCrs: "EGSA87",
    });
    expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("29.59");
  });

  test("drops its source coordinates and accuracy when its position is edited", async () => {
    const app = await openMarker({ ...SAMPLE_MARKERS[0], accuracyM: 3 });
    await fillFields({ Latitude: "38" });
    await pressControl("Save");
    const [marker] = app.readStoredMarkers();
    expect([marker.lat, marker.sourceEasting, marker.accuracyM]).toEqual([
      38,
      undefined,
      undefined,
    ]);
  });
});

describe("closing", () => {
  test("needs no confirmation without changes", async () => {
    await openMarker(createMarker("A"));
    await pressControl("EGSA87", "Close");
    expect(listRowTitles()).toEqual(["A"]);
  });

  test("keeps the text when the user declines to discard it", async () => {
    await openMarker(createMarker("A"));
    await fillFields({ Note: "Draft" });
    await pressControl("Close", "Keep editing");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Draft");
  });

  test("stores nothing when the user discards the changes", async () => {
    const app = await openMarker(createMarker("A"));
    await fillFields({ Note: "Draft" });
    await pressControl("Close", "Discard");
    expect(listRowTitles()).toEqual(["A"]);
    expect(app.readStoredMarkers()).toEqual([createMarker("A")]);
  });
});

describe("from the map", () => {
  test("stores a long-pressed position with 8 decimals and centres on it", async () => {
    const app = await renderApp();
    await sendMapEvent("longPress", { lat: 37.123456789, lon: 23.987654321 });
    await fillFields({ Title: "A" });
    await pressControl("Save");
    const expected = { lat: 37.12345679, lon: 23.98765432 };
    expect(app.readStoredMarkers()).toMatchObject([{ ...expected, origin: "tap" }]);
    expect(app.map.camera.region).toMatchObject(expected);
  });

  test("records the next point of the last group in two taps", async () => {
    const app = await renderApp({
      markers: [createMarker("K3", { groupName: "Parcel" })],
      settings: { lastGroupName: "Parcel" },
    });
    await app.emitFix({ accuracyM: 4.5, altitudeM: 120 });
    await pressControl("Add here", "Save");
    expect(app.readStoredMarkers()[1]).toEqual({
      ...createMarker("K4", { groupName: "Parcel", accuracyM: 4.5 }),
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  test("warns when the fix is not valid", async () => {
    const app = await renderApp();
    await app.emitFix({ accuracyM: 40 });
    await pressControl("Add here");
    expect(screen.getByText(/weak or old fix/)).toBeOnTheScreen();
  });
});

describe("averaging", () => {
  async function collectFixes(fixes) {
    const app = await openNewMarker();
    await fillFields({ Title: "A" });
    await pressControl("Average");
    for (const fix of fixes) await app.emitFix(fix);
    return app;
  }

  test("stores the mean of the valid fixes, their count and the reported accuracy", async () => {
    const app = await collectFixes([
      offsetFromAthens(1),
      { ...offsetFromAthens(2), accuracyM: 25 },
      offsetFromAthens(-1),
    ]);
    await pressControl("Use this position", "Save");
    expect(app.readStoredMarkers()).toMatchObject([{ ...ATHENS, sampleCount: 2, accuracyM: 3 }]);
  });

  test("warns when the user walks away", async () => {
    await collectFixes([0, 0, 0, 0, 0, 8, 10, 12].map((northM) => offsetFromAthens(northM)));
    expect(screen.getByText(/moving away/)).toBeOnTheScreen();
  });

  test("returns to the unchanged form on the back button", async () => {
    const app = await collectFixes([]);
    await app.pressBackButton();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("A");
  });
});

describe("an offset point", () => {
  test("lies at the bearing and distance from a marker", async () => {
    const app = await renderApp({ markers: [createMarker("K1", { lat: 0, lon: 0 })] });
    await pressPin("K1");
    await pressControl("New point at an offset");
    await fillFields({ "Bearing from true north (°)": "90", "Distance (m)": "111,19508" });
    await pressControl("Use this position", "Save");
    expect(app.readStoredMarkers()[1]).toMatchObject({ title: "K2", lat: 0, lon: 0.001 });
  });

  test("takes the compass bearing and a distance in feet from the user", async () => {
    const app = await openNewMarker({ settings: { units: "imperial" } });
    await app.emitFix({ lat: 0, lon: 0 });
    await app.emitHeading({ headingDeg: 180 });
    await pressControl("Offset", "Use the compass reading");
    await fillFields({ "Distance (ft)": "364.8133" });
    await pressControl("Use this position");
    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("-0.001");
  });
});
