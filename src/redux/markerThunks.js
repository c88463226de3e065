// Every change is written to storage first. A thunk throws when the write fails, and the store
// then keeps its previous list.
import uuid from "react-native-uuid";

import { createCodedError } from "../formats/codedError";
import { MAX_STORED_MARKERS } from "../formats/limits";
import { replaceMarkers, selectMarkers } from "./markersSlice";
import { changeSettings, setGroupHidden } from "./settingsSlice";

function commitMarkers(markers) {
  return (dispatch, getState, { markerStorage }) => {
    if (markers.length > Math.max(MAX_STORED_MARKERS, selectMarkers(getState()).length)) {
      throw createCodedError(
        "STORAGE_FULL",
        `${markers.length} markers exceed the limit ${MAX_STORED_MARKERS}`,
      );
    }
    markerStorage.saveMarkers(markers);
    // Immer does not traverse a frozen value, which saves one pass over every marker.
    dispatch(replaceMarkers(Object.freeze(markers)));
  };
}

/** Makes `groupName` the editor's next proposal, and visible, so that a new marker is not hidden. */
function activateGroup(groupName) {
  return (dispatch) => {
    dispatch(changeSettings({ lastGroupName: groupName ?? "" }));
    dispatch(setGroupHidden(groupName, false));
  };
}

/** Adds all of `drafts` or none. Returns the new markers. */
export function addMarkers(drafts, { origin, groupName }) {
  return (dispatch, getState) => {
    const createdAt = new Date().toISOString();
    // `id` comes first: storage recovery finds the start of a record by it.
    const markers = drafts.map((draft) => ({
      id: uuid.v4(),
      ...draft,
      groupName,
      origin,
      createdAt,
      updatedAt: createdAt,
    }));
    dispatch(commitMarkers(selectMarkers(getState()).concat(markers)));
    dispatch(activateGroup(groupName));
    return markers;
  };
}

/** Merges `changes` into each listed marker. An undefined value removes its field. */
export function updateMarkers(markerIds, changes) {
  return (dispatch, getState) => {
    const ids = new Set(markerIds);
    const markers = selectMarkers(getState()).map((marker) =>
      ids.has(marker.id) ? { ...marker, ...changes } : marker,
    );
    dispatch(commitMarkers(markers));
  };
}

/** Saves the editor's changes. Only this thunk advances `updatedAt`, which orders the list. */
export function editMarker(marker, changes) {
  return (dispatch) => {
    dispatch(updateMarkers([marker.id], { ...changes, updatedAt: new Date().toISOString() }));
    if (changes.groupName !== marker.groupName) dispatch(activateGroup(changes.groupName));
  };
}

export function moveMarkers(markerIds, groupName) {
  return (dispatch) => {
    dispatch(updateMarkers(markerIds, { groupName }));
    dispatch(activateGroup(groupName));
  };
}

export function renameGroup(oldName, newName) {
  return (dispatch, getState) => {
    const { hiddenGroupNames, lastGroupName } = getState().settings;
    const members = selectMarkers(getState()).filter((marker) => marker.groupName === oldName);
    const memberIds = members.map((marker) => marker.id);
    dispatch(updateMarkers(memberIds, { groupName: newName }));
    dispatch(setGroupHidden(oldName, false));
    dispatch(setGroupHidden(newName, hiddenGroupNames.includes(oldName)));
    if (lastGroupName === oldName) dispatch(changeSettings({ lastGroupName: newName }));
  };
}

/** Returns the deleted markers with their indexes, as `restoreMarkers` takes them. */
export function deleteMarkers(markerIds) {
  return (dispatch, getState) => {
    const ids = new Set(markerIds);
    const remainingMarkers = [];
    const deletions = [];
    selectMarkers(getState()).forEach((marker, index) => {
      if (ids.has(marker.id)) deletions.push({ marker, index });
      else remainingMarkers.push(marker);
    });
    dispatch(commitMarkers(remainingMarkers));
    return deletions;
  };
}

/** Reinserts each deleted marker at its former index. */
export function restoreMarkers(deletions) {
  return (dispatch, getState) => {
    const currentMarkers = selectMarkers(getState());
    const markers = [];
    let currentIndex = 0;
    for (const { marker, index } of deletions) {
      while (markers.length < index && currentIndex < currentMarkers.length) {
        markers.push(currentMarkers[currentIndex]);
        currentIndex += 1;
      }
      markers.push(marker);
    }
    dispatch(commitMarkers(markers.concat(currentMarkers.slice(currentIndex))));
  };
}

export function refreshBackup() {
  return (dispatch, getState, { markerStorage }) => markerStorage.refreshBackup();
}

export function readUnreadableTexts() {
  return (dispatch, getState, { markerStorage }) => markerStorage.readUnreadableTexts();
}
