import { screen } from "@testing-library/react-native";

import { createMarker } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import {
  fillFields,
  listRowTitles,
  longPressControl,
  pickImportFile,
  pressControl,
  readWrittenFile,
} from "../support/userActions";

const MARKERS = [createMarker("A"), createMarker("B")];
const WRITE_ERROR = /^Could not save, so nothing was changed/;

async function renderWithFullDisk() {
  const app = await renderApp({ markers: MARKERS });
  app.storage.primary.isFailing = true;
  return app;
}

/** Stores MARKERS, backs them up, then replaces the stored value and restarts. */
async function restartWithStoredText(modifyText) {
  const app = await renderApp({ markers: MARKERS });
  await app.setAppState("background");
  const text = modifyText(app.storage.primary.getString("markers"));
  app.storage.primary.set("markers", text);
  await app.restart();
  await pressControl("Markers");
  return { app, text };
}

describe("a failed write", () => {
  test("during a save keeps the form, which a retry then saves", async () => {
    const app = await renderWithFullDisk();
    await pressControl("Markers", "Edit A");
    await fillFields({ Note: "Draft" });
    await pressControl("Save");
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();

    app.storage.primary.isFailing = false;
    await pressControl("Save");
    expect(app.readStoredMarkers()).toMatchObject([{ note: "Draft" }, { title: "B" }]);
  });

  test("during an import adds nothing", async () => {
    const app = await renderWithFullDisk();
    await pickImportFile(app, "a.csv", "C,38,23\nD,38,24\n");
    await pressControl("Add 2 markers");
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    await pressControl("Close");
    expect(listRowTitles()).toEqual(["A", "B"]);
  });

  test("during a bulk delete removes nothing", async () => {
    await renderWithFullDisk();
    await pressControl("Markers");
    await longPressControl("Edit A");
    await pressControl("Select all", "Delete", "End selection");
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(["A", "B"]);
  });

  test("during Undo offers it again", async () => {
    const app = await renderApp({ markers: MARKERS });
    await pressControl("Markers", "Delete A");
    app.storage.primary.isFailing = true;
    await pressControl("Undo");
    app.storage.primary.isFailing = false;
    await pressControl("Undo");
    expect(app.readStoredMarkers()).toEqual(MARKERS);
  });
});

describe("at start-up", () => {
  test.each([
    ["a truncated value", (text) => text.slice(0, -30)],
    ["an invalid record", (text) => text.replace('"lat":37.9838', '"lat":"x"')],
  ])("%s loses no marker", async (_, modifyText) => {
    await restartWithStoredText(modifyText);
    expect(screen.getByText(/damaged\. 2 were recovered/)).toBeOnTheScreen();
    expect(listRowTitles().sort()).toEqual(["A", "B"]);
  });

  test("unreadable data can be shared", async () => {
    const { app, text } = await restartWithStoredText(() => "not JSON");
    await pressControl("Share damaged data");
    expect(readWrittenFile(app).text).toBe(text);
  });

  test("a newer value is listed and never overwritten", async () => {
    const { app, text } = await restartWithStoredText((storedText) =>
      storedText.replace('"schemaVersion":1', '"schemaVersion":2'),
    );
    await pressControl("Delete A");
    expect(listRowTitles()).toEqual(["A", "B"]);
    expect(app.storage.primary.getString("markers")).toBe(text);
  });
});

test("a render error still offers the export", async () => {
  function AdBanner() {
    throw new Error("Simulated render error");
  }
  const app = await renderApp({ markers: MARKERS, AdBanner });
  console.error.mockClear();
  await pressControl("Export", "CSV");
  expect(readWrittenFile(app).text.match(/^[AB],/gm)).toEqual(["A,", "B,"]);
});
