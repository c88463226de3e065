import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { useLocation, useLocationStore } from "../../context/LocationContext";
import { selectHasFix } from "../../context/locationSelectors";
import { useSetting } from "../../hooks/useSettings";
import { selectMarkers } from "../../redux/markersSlice";
import { createTitleSearch } from "./createTitleSearch";
import { sortMarkers } from "./sortMarkers";

/** Returns the markers, as they were on losing focus: a hidden list is not sorted again. */
function useFocusedMarkers() {
  const isFocused = useIsFocused();
  const markers = useSelector(selectMarkers);
  const [focusedMarkers, setFocusedMarkers] = useState(markers);
  if (isFocused && markers !== focusedMarkers) setFocusedMarkers(markers);
  return focusedMarkers;
}

/**
 * Returns the fix to sort by. It is sampled when the tab gains focus, at the first fix and on
 * `resample`, so that rows do not move under the finger as fixes arrive.
 */
function useSortOrigin() {
  const locationStore = useLocationStore();
  const hasFix = useLocation(selectHasFix);
  const [origin, setOrigin] = useState(() => locationStore.getState().fix);
  const resample = useCallback(() => {
    if (hasFix) setOrigin(locationStore.getState().fix);
  }, [hasFix, locationStore]);
  useFocusEffect(resample);
  return [origin, resample];
}

/**
 * Returns the list's content. `groupFilter` is null for all markers, "" for those without a group,
 * or a group name; a filter that matches no marker counts as null.
 */
export function useMarkerList(requestedGroupFilter, query) {
  const markers = useFocusedMarkers();
  const sortOrder = useSetting("sortOrder");
  const [sampledFix, resampleOrigin] = useSortOrigin();
  const origin = sortOrder === "distance" ? sampledFix : null;
  const deferredQuery = useDeferredValue(query);

  const members = useMemo(
    () => markers.filter(({ groupName = "" }) => groupName === requestedGroupFilter),
    [markers, requestedGroupFilter],
  );
  const groupMarkers = members.length > 0 ? members : markers;
  const searchTitles = useMemo(
    () => createTitleSearch(sortMarkers(groupMarkers, sortOrder, origin)),
    [groupMarkers, sortOrder, origin],
  );
  const listedMarkers = useMemo(() => searchTitles(deferredQuery), [searchTitles, deferredQuery]);

  return {
    markers,
    groupFilter: members.length > 0 ? requestedGroupFilter : null,
    groupMarkers,
    listedMarkers,
    resampleOrigin,
  };
}
