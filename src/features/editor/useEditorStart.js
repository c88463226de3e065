import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useLocationStore } from "../../context/LocationContext";
import { selectValidFix } from "../../context/locationSelectors";
import { findMarker, selectGroupNames, selectMarkers } from "../../redux/markersSlice";
import { createFormValues } from "./markerForm";
import { createPosition } from "./positionFields";
import { proposeTitle } from "./proposeTitle";

function createEditorStart(t, params, state, locationState) {
  const { displayCrs, lastGroupName } = state.settings;
  const markers = selectMarkers(state);
  const marker = findMarker(markers, params.markerId);
  if (marker) {
    return { marker, initialValues: createFormValues(marker, createPosition(marker), displayCrs) };
  }

  const offsetOrigin = findMarker(markers, params.offsetOriginId);
  const fix = params.isAtUserPosition ? locationState.fix : null;
  const position = fix ?? params.position;
  const lastUsedGroupName = selectGroupNames(state).find((name) => name === lastGroupName);
  const groupName = offsetOrigin ? offsetOrigin.groupName : lastUsedGroupName;
  const groupMarkers = markers.filter((member) => member.groupName === groupName);
  const draft = {
    title: fix || offsetOrigin ? proposeTitle(groupMarkers, t("editor.defaultTitle")) : "",
    groupName,
    hasInvalidFix: fix !== null && selectValidFix(locationState) === null,
  };
  return {
    offsetOrigin,
    initialValues: createFormValues(draft, position && createPosition(position), displayCrs),
  };
}

/**
 * Returns `{ marker?, offsetOrigin?, initialValues }` as they were when the editor opened. `params`
 * has at most one of `markerId`, `position`, `isAtUserPosition` and `offsetOriginId`.
 */
export function useEditorStart(params) {
  const { t } = useTranslation();
  const store = useStore();
  const locationStore = useLocationStore();
  const [start] = useState(() =>
    createEditorStart(t, params, store.getState(), locationStore.getState()),
  );
  return start;
}
