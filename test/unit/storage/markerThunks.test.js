import fc from "fast-check";

import { createPopulatedStorage } from "../../../dev/fakes/createFakeStorage";
import { selectMapMarkers, selectMarkers } from "../../../src/redux/markersSlice";
import {
  addMarkers,
  deleteMarkers,
  renameGroup,
  restoreMarkers,
} from "../../../src/redux/markerThunks";
import { createAppStore } from "../../../src/redux/store";
import { createMarker } from "../../support/createMarker";

const DRAFT = { title: "New", note: "", lat: 38, lon: 23, sourceCrs: "WGS84" };

function createMarkers(count, fields) {
  return Array.from({ length: count }, (_, index) => createMarker(`P${index}`, fields));
}

function createStore(markers, settings) {
  return createAppStore(createPopulatedStorage({ markers, settings }));
}

test("leaves the store unchanged when the write fails", () => {
  const storage = createPopulatedStorage();
  const store = createAppStore(storage);
  storage.primary.isFailing = true;
  expect(() => store.dispatch(addMarkers([DRAFT], { origin: "manual" }))).toThrow("No space");
  expect(selectMarkers(store.getState())).toEqual([]);
});

test("accepts the 50,000th marker", () => {
  const store = createStore(createMarkers(49_999));
  store.dispatch(addMarkers([DRAFT], { origin: "manual" }));
  expect(selectMarkers(store.getState())).toHaveLength(50_000);
});

test("refuses an import that would exceed 50,000 markers", () => {
  const store = createStore(createMarkers(49_999));
  expect(() => store.dispatch(addMarkers([DRAFT, DRAFT], { origin: "import" }))).toThrow(
    expect.objectContaining({ code: "STORAGE_FULL" }),
  );
});

test("restores any deletion to the original list", () => {
  const markers = createMarkers(12);
  fc.assert(
    fc.property(fc.subarray(markers.map((marker) => marker.id)), (markerIds) => {
      const store = createStore(markers);
      store.dispatch(restoreMarkers(store.dispatch(deleteMarkers(markerIds))));
      expect(selectMarkers(store.getState())).toEqual(markers);
    }),
    { seed: 87 },
  );
});

test("keeps a renamed group hidden", () => {
  const store = createStore(createMarkers(1, { groupName: "Old" }), { hiddenGroupNames: ["Old"] });
  store.dispatch(renameGroup("Old", "New"));
  expect(selectMapMarkers(store.getState())).toEqual([]);
});

test("shows a hidden group when a marker is added to it", () => {
  const store = createStore([], { hiddenGroupNames: ["Job"] });
  store.dispatch(addMarkers([DRAFT], { origin: "manual", groupName: "Job" }));
  expect(selectMapMarkers(store.getState())).toHaveLength(1);
});
