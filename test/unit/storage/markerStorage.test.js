import fs from "node:fs";
import path from "node:path";

import fc from "fast-check";

import { createFakeStorage } from "../../../dev/fakes/createFakeStorage";
import { createMarkerStorage } from "../../../src/storage/markerStorage";

const V1_TEXT = fs
  .readFileSync(path.join(__dirname, "../../fixtures/storage/markers-v1.json"), "utf8")
  .trim();
const V1_MARKERS = JSON.parse(V1_TEXT).markers;
const NEWER_TEXT = V1_TEXT.replace('"schemaVersion":1', '"schemaVersion":2');

function loadStorage(primaryText, backupText) {
  const stores = createFakeStorage({
    primary: { markers: primaryText },
    backup: { markers: backupText },
  });
  const storage = createMarkerStorage(stores);
  return { stores, storage, ...storage.loadMarkers() };
}

test("opens the version 1 sample whole", () => {
  expect(loadStorage(V1_TEXT)).toMatchObject({ markers: V1_MARKERS, issue: null });
});

test("starts empty, without an issue, on a fresh install", () => {
  expect(loadStorage()).toMatchObject({ markers: [], issue: null });
});

test("does not restore the backup after the user deleted every marker", () => {
  expect(loadStorage('{"schemaVersion":1,"markers":[]}', V1_TEXT).markers).toEqual([]);
});

test("restores the backup when the primary store was discarded", () => {
  expect(loadStorage(undefined, V1_TEXT)).toMatchObject({
    markers: V1_MARKERS,
    issue: "recovered",
  });
});

test("keeps every complete record of a value truncated anywhere", () => {
  const recordEnds = V1_MARKERS.map((marker) => {
    const recordText = JSON.stringify(marker);
    return V1_TEXT.indexOf(recordText) + recordText.length;
  });
  for (let length = 0; length < V1_TEXT.length; length += 1) {
    const expected = V1_MARKERS.filter((_, index) => recordEnds[index] <= length);
    expect(loadStorage(V1_TEXT.slice(0, length)).markers).toEqual(expected);
  }
});

test("loses no marker to an overwritten range when a backup exists", () => {
  fc.assert(
    fc.property(fc.nat(V1_TEXT.length - 1), fc.integer({ min: 1, max: 200 }), (start, length) => {
      const text = V1_TEXT.slice(0, start) + "\0".repeat(length) + V1_TEXT.slice(start + length);
      expect(new Set(loadStorage(text, V1_TEXT).markers)).toEqual(new Set(V1_MARKERS));
    }),
    { seed: 87 },
  );
});

test("keeps the other records beside an invalid one", () => {
  const { markers } = loadStorage(V1_TEXT.replace('"lat":37.9838', '"lat":95'));
  expect(markers).toEqual(V1_MARKERS.slice(1));
});

test("preserves each unreadable value across recoveries", () => {
  const { stores } = loadStorage("first");
  stores.primary.set("markers", "second");
  const storage = createMarkerStorage(stores);
  storage.loadMarkers();
  expect(storage.readUnreadableTexts()).toEqual(["first", "second"]);
});

test("preserves an unreadable value before the first save that succeeds", () => {
  const stores = createFakeStorage({ primary: { markers: "unreadable" } });
  const storage = createMarkerStorage(stores);
  stores.primary.isFailing = true;
  storage.loadMarkers();
  stores.primary.isFailing = false;
  storage.saveMarkers([]);
  expect(stores.primary.getString("markers.recovery.0")).toBe("unreadable");
});

test("does not refresh the backup from a failed load", () => {
  const { stores, storage } = loadStorage("unreadable", V1_TEXT);
  stores.backup.set = jest.fn();
  storage.refreshBackup();
  expect(stores.backup.set).not.toHaveBeenCalled();
});

test("refreshes the backup with the last save", () => {
  const { stores, storage } = loadStorage();
  storage.saveMarkers(V1_MARKERS);
  storage.refreshBackup();
  expect(stores.backup.getString("markers")).toBe(V1_TEXT);
});

test.each([
  ["a newer value", NEWER_TEXT, undefined],
  ["a truncated newer value", NEWER_TEXT.slice(0, -20), undefined],
  ["a newer backup", undefined, NEWER_TEXT],
])("refuses to save over %s", (_, primaryText, backupText) => {
  const { storage } = loadStorage(primaryText, backupText);
  expect(() => storage.saveMarkers([])).toThrow(
    expect.objectContaining({ code: "STORAGE_READ_ONLY" }),
  );
});

test("refuses to save when the primary store cannot be read", () => {
  const stores = createFakeStorage();
  stores.primary.getString = () => {
    throw new Error("I/O error");
  };
  const storage = createMarkerStorage(stores);
  storage.loadMarkers();
  expect(() => storage.saveMarkers([])).toThrow(
    expect.objectContaining({ code: "STORAGE_READ_ONLY" }),
  );
});
