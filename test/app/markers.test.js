import { screen } from "@testing-library/react-native";

import { createMarker, offsetFromAthens } from "../support/createMarker";
import { renderApp } from "../support/renderApp";
import {
  fillFields,
  getControl,
  listPinTitles,
  listRowTitles,
  longPressControl,
  pressControl,
  readWrittenFile,
} from "../support/userActions";

const PARCEL = { groupName: "Parcel" };
const GROUPED_MARKERS = [
  createMarker("K1", { ...PARCEL, ...offsetFromAthens(0, 0) }),
  createMarker("K2", { ...PARCEL, ...offsetFromAthens(20, 0) }),
  createMarker("K3", { ...PARCEL, ...offsetFromAthens(0, 20) }),
  createMarker("Well", offsetFromAthens(-20, 0)),
];

async function openList(markers = GROUPED_MARKERS, settings = {}) {
  const app = await renderApp({ markers, settings });
  await pressControl("Markers");
  return app;
}

describe("the list", () => {
  test("puts the last updated marker first", async () => {
    await openList([
      createMarker("Old"),
      createMarker("New", { updatedAt: "2026-02-01T00:00:00.000Z" }),
    ]);
    expect(listRowTitles()).toEqual(["New", "Old"]);
  });

  test("sorts titles in natural order", async () => {
    await openList(["K10", "k2", "K1"].map((title) => createMarker(title)));
    await pressControl("Sort by", "Title");
    expect(listRowTitles()).toEqual(["K1", "k2", "K10"]);
  });

  test("keeps its distance order as fixes arrive", async () => {
    const markers = [createMarker("Far", offsetFromAthens(100)), createMarker("Near")];
    const app = await openList(markers, { sortOrder: "distance" });
    await app.emitFix();
    await app.emitFix(offsetFromAthens(90));
    expect(listRowTitles()).toEqual(["Near", "Far"]);
    expect(getControl("Stake out Far")).toHaveTextContent(/10 m/);
  });

  test("searches ignoring case and Greek accents", async () => {
    await openList([createMarker("Πηγή Αγίας Άννας"), createMarker("Well")]);
    await fillFields({ "Search by title": "ΑΓΙΑΣ ανν" });
    expect(listRowTitles()).toEqual(["Πηγή Αγίας Άννας"]);
  });

  test("says when no title matches", async () => {
    await openList();
    await fillFields({ "Search by title": "gate" });
    expect(screen.getByText("No title contains “gate”.")).toBeOnTheScreen();
  });

  test("keeps the map on a marker after Go to", async () => {
    const app = await openList();
    await pressControl("Go to K2");
    await app.emitFix();
    expect(app.map.camera.region).toMatchObject(offsetFromAthens(20, 0));
  });

  test("deletes a swiped row", async () => {
    await openList();
    await pressControl("Delete K2");
    expect(listRowTitles()).toEqual(["K1", "K3", "Well"]);
  });

  test("restores a deleted row at its index on Undo", async () => {
    const app = await openList();
    await pressControl("Delete K2", "Undo");
    expect(app.readStoredMarkers()).toEqual(GROUPED_MARKERS);
  });
});

describe("a group", () => {
  async function runGroupAction(action) {
    const app = await openList();
    await pressControl("Parcel", "Group actions", action);
    return app;
  }

  test("filters the list", async () => {
    await openList();
    await pressControl("Parcel");
    expect(listRowTitles()).toEqual(["K1", "K2", "K3"]);
  });

  test("is renamed", async () => {
    await runGroupAction("Rename group");
    await fillFields({ Group: " Plot 7 " });
    await pressControl("Save");
    expect(getControl("Plot 7")).toBeChecked();
    expect(listRowTitles()).toEqual(["K1", "K2", "K3"]);
  });

  test("is hidden on the map", async () => {
    await runGroupAction("Hide on map");
    await pressControl("Map");
    expect(listPinTitles()).toEqual(["Well"]);
  });

  test("is fitted on the map", async () => {
    const app = await runGroupAction("Show on map");
    expect(app.map.camera.region.lat).toBeCloseTo(offsetFromAthens(10).lat, 7);
  });

  test("is exported alone", async () => {
    const app = await runGroupAction("Export group");
    await pressControl("CSV");
    expect(readWrittenFile(app).text.match(/^(K\d|Well)/gm)).toEqual(["K1", "K2", "K3"]);
  });

  test("does not limit the header's export", async () => {
    const app = await openList();
    await pressControl("Parcel", "Export", "CSV");
    expect(readWrittenFile(app).text.match(/^(K\d|Well)/gm)).toEqual(["K1", "K2", "K3", "Well"]);
  });

  test("is deleted with its markers", async () => {
    await runGroupAction("Delete group");
    expect(listRowTitles()).toEqual(["Well"]);
  });

  test("is restored on Undo", async () => {
    const app = await runGroupAction("Delete group");
    await pressControl("Undo");
    expect(app.readStoredMarkers()).toEqual(GROUPED_MARKERS);
  });
});

describe("a selection", () => {
  async function selectCorners() {
    const app = await openList();
    await longPressControl("Edit K1");
    await pressControl("K2", "K3");
    return app;
  }

  test("extends to all listed markers", async () => {
    await selectCorners();
    await pressControl("Select all");
    expect(screen.getByText("4 selected")).toBeOnTheScreen();
  });

  test("moves to another group", async () => {
    const app = await selectCorners();
    await pressControl("K1", "Move");
    await fillFields({ Group: "Fence" });
    await pressControl("Move");
    const groupNames = app.readStoredMarkers().map((marker) => marker.groupName);
    expect(groupNames).toEqual(["Parcel", "Fence", "Fence", undefined]);
  });

  test("is exported alone", async () => {
    const app = await selectCorners();
    await pressControl("K1", "Export", "CSV");
    expect(readWrittenFile(app).text.match(/^(K\d|Well)/gm)).toEqual(["K2", "K3"]);
  });

  test("is measured as an area on the map", async () => {
    await selectCorners();
    await pressControl("Area");
    expect(screen.getByText("200 m²")).toBeOnTheScreen();
  });

  test("is deleted", async () => {
    await selectCorners();
    await pressControl("Delete");
    expect(listRowTitles()).toEqual(["Well"]);
  });

  test("ends on the back button", async () => {
    const app = await selectCorners();
    await app.pressBackButton();
    expect(screen.queryByText("3 selected")).toBeNull();
  });
});
