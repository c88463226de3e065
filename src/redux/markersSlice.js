import { createSelector, createSlice } from "@reduxjs/toolkit";

const markersSlice = createSlice({
  name: "markers",
  initialState: { items: [], storageIssue: null },
  reducers: {
    replaceMarkers(state, { payload }) {
      state.items = payload;
    },
    dismissStorageIssue(state) {
      state.storageIssue = null;
    },
  },
});

export const markersReducer = markersSlice.reducer;
export const { replaceMarkers, dismissStorageIssue } = markersSlice.actions;

/** Returns every marker, oldest first. */
export function selectMarkers(state) {
  return state.markers.items;
}

export function selectStorageIssue(state) {
  return state.markers.storageIssue;
}

export function findMarker(markers, markerId) {
  return markerId === undefined ? undefined : markers.find((marker) => marker.id === markerId);
}

/** Returns the group names, the group with the newest first marker first. */
export const selectGroupNames = createSelector([selectMarkers], (markers) => {
  const names = new Set(markers.map((marker) => marker.groupName));
  names.delete(undefined);
  return [...names].reverse();
});

export const selectMapMarkers = createSelector(
  [selectMarkers, (state) => state.settings.hiddenGroupNames],
  (markers, hiddenGroupNames) =>
    markers.filter((marker) => !hiddenGroupNames.includes(marker.groupName)),
);
