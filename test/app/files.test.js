import { screen } from "@testing-library/react-native";

import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { createMarker } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import {
  createSourceFile,
  getControl,
  listRowTitles,
  pickImportFile,
  pressControl,
} from "../support/userActions";

const GRID_LIST = "Point;E;N\nK1;476000.123;4202000.456\nK2;476010;420377.5\n";
/** "Σ1,37.98,23.72" in Windows-1253, which Windows-1252 reads as "Ó1". */
const LEGACY_LIST = Uint8Array.from([0xd3, ...Buffer.from("1,37.98,23.72\n")]);

async function openPreview(content, options) {
  const app = await renderApp(options);
  await pickImportFile(app, "Parcel 7.txt", content);
  return app;
}

describe("the import preview", () => {
  test("says how the file was read", async () => {
    await openPreview(GRID_LIST);
    expect(screen.getByText("Text read as EGSA87 · Title, E, N")).toBeOnTheScreen();
  });

  test("lists a skipped row with its line and value", async () => {
    await openPreview(GRID_LIST);
    expect(screen.getByText("Line 3")).toBeOnTheScreen();
    expect(screen.getByText(/N must be between .* but is 420377\.5/)).toBeOnTheScreen();
  });

  test("follows swapped axes", async () => {
    await openPreview("A,23.72,37.98\n");
    await pressControl("Change", "Swap the two coordinates");
    expect(screen.getByText("37.980000, 23.720000")).toBeOnTheScreen();
  });

  test("follows a reassigned column", async () => {
    const app = await openPreview("A,37.98,23.72,Gate\n");
    await pressControl("Change", "Column 4: Note", "Title", "Add 1 marker");
    expect(app.readStoredMarkers()).toMatchObject([{ title: "Gate", note: "A" }]);
  });

  test("offers both legacy encodings with samples", async () => {
    await openPreview(LEGACY_LIST);
    expect(getControl("Greek")).toHaveTextContent(/Σ1/);
    expect(getControl("Western")).toHaveTextContent(/Ó1/);
  });

  test("imports in the chosen encoding", async () => {
    await openPreview(LEGACY_LIST);
    await pressControl("Western", "Add 1 marker");
    expect(listRowTitles()).toEqual(["Ó1"]);
  });

  test("notes stored points and still adds them", async () => {
    await openPreview("A,37.9838,23.7275\n", { markers: [createMarker("A")] });
    expect(screen.getByText(/1 of these points is already stored/)).toBeOnTheScreen();
    await pressControl("Add 1 marker", "All");
    expect(listRowTitles()).toEqual(["A", "A"]);
  });

  test("names the limit of a file with too many points", async () => {
    await openPreview("P,37.9,23.7\n".repeat(5001));
    expect(await screen.findByText(/more than 5000 points/)).toBeOnTheScreen();
  });
});

describe("an import", () => {
  test("stores source coordinates, in a group named after the file", async () => {
    const app = await openPreview(GRID_LIST);
    await pressControl("Add 1 marker");
    expect(app.readStoredMarkers()).toMatchObject([
      {
        sourceEasting: 476000.123,
        sourceNorthing: 4202000.456,
        groupName: "Parcel 7",
        origin: "import",
      },
    ]);
  });

  test("is undone as a whole", async () => {
    const app = await openPreview("A,38,23\nB,38,24\n", { markers: [createMarker("Well")] });
    await pressControl("Add 2 markers", "Undo");
    expect(app.readStoredMarkers()).toEqual([createMarker("Well")]);
  });

  test("starts from pasted text", async () => {
    const app = await renderApp();
    app.clipboard.getText.mockResolvedValue("K1 476000 4202000");
    await pressControl("Markers", "Import", "Paste text", "Add 1 marker");
    expect(listRowTitles()).toEqual(["K1"]);
  });

  test("starts from a file that another app sent during the intro", async () => {
    const app = await renderApp({ storage: createFakeStorage() });
    await app.runOnDevice(() => app.files.emitIncomingFile(createSourceFile("a.csv", GRID_LIST)));
    await pressControl("Continue", "Add 1 marker");
    expect(listRowTitles()).toEqual(["K1"]);
  });

  test("can be cancelled while the file is read", async () => {
    const app = await renderApp({ markers: [createMarker("Well")] });
    app.files.pickFile.mockResolvedValue({
      fileName: "a.kml",
      readBytes: () => new Promise(() => {}),
    });
    await pressControl("Markers", "Import", "Choose a file", "Cancel");
    expect(listRowTitles()).toEqual(["Well"]);
  });

  test("reports a file that cannot be read", async () => {
    const app = await renderApp();
    const readBytes = () => Promise.reject(new Error("EACCES"));
    app.files.pickFile.mockResolvedValue({ fileName: "a.kml", readBytes });
    await pressControl("Markers", "Import", "Choose a file");
    expect(screen.getByText(/^Could not read the file/)).toBeOnTheScreen();
  });
});

describe("an export", () => {
  async function openExport(markers) {
    const app = await renderApp({ markers });
    await pressControl("Markers", "Export");
    return app;
  }

  test("is refused for an empty list", async () => {
    await openExport([]);
    expect(screen.getByText("Nothing to export")).toBeOnTheScreen();
  });

  test("counts the markers outside Greece before writing", async () => {
    await openExport([createMarker("A"), createMarker("Paris", { lat: 48.86, lon: 2.29 })]);
    expect(screen.getByText(/^1 marker is outside Greece/)).toBeOnTheScreen();
  });

  test("reports a failed write", async () => {
    const app = await openExport([createMarker("A")]);
    app.files.writeCacheFile.mockRejectedValue(new Error("ENOSPC"));
    await pressControl("KML");
    expect(screen.getByText(/^Could not write the file/)).toBeOnTheScreen();
  });

  test("reports that sharing is unavailable", async () => {
    const app = await openExport([createMarker("A")]);
    app.share.shareFile.mockRejectedValue({ code: "SHARING_UNAVAILABLE" });
    await pressControl("KML");
    expect(screen.getByText("Sharing is not available on this phone")).toBeOnTheScreen();
  });
});
