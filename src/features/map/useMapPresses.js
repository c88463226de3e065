import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useStore } from "react-redux";

import { roundDegrees } from "../../formats/limits";
import { computeBounds } from "../../geodesy/bounds";
import {
  addMeasurementPoint,
  closeCallout,
  openCallout,
  setCameraTarget,
} from "../../redux/mapSlice";
import { selectMapMarkers } from "../../redux/markersSlice";
import { changeSettings } from "../../redux/settingsSlice";
import { computeRegionSize, findNearbyPositions } from "./viewport";

/** Pins closer than this cover each other, so a tap offers all of them. */
const PIN_OVERLAP_RADIUS_DP = 10;
/** No zoom level separates the markers of a cluster smaller than this. */
const MIN_SEPARABLE_CLUSTER_SIZE_M = 12;

function roundPosition({ lat, lon }) {
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/**
 * Returns the map's gesture handlers. They read the store when called, so their identity is stable
 * and no marker view renders because of them.
 */
export function useMapPresses(metersPerDp) {
  const navigation = useNavigation();
  const store = useStore();
  const metersPerDpRef = useRef(metersPerDp);

  useEffect(() => {
    metersPerDpRef.current = metersPerDp;
  }, [metersPerDp]);

  const releaseLock = useCallback(() => {
    if (store.getState().settings.lockCenter) store.dispatch(changeSettings({ lockCenter: false }));
  }, [store]);

  /** Uses the first marker's exact position while measuring; otherwise opens the callout. */
  const pickMarkers = useCallback(
    (markers) => {
      const isMeasuring = store.getState().map.measurement !== null;
      store.dispatch(
        isMeasuring ? addMeasurementPoint(markers[0]) : openCallout(markers.map(({ id }) => id)),
      );
    },
    [store],
  );

  const handleMapPress = useCallback(
    (position) => {
      const isMeasuring = store.getState().map.measurement !== null;
      store.dispatch(isMeasuring ? addMeasurementPoint(roundPosition(position)) : closeCallout());
    },
    [store],
  );

  const handleMarkerPress = useCallback(
    (marker) => {
      const nearbyMarkers = findNearbyPositions(
        selectMapMarkers(store.getState()),
        marker,
        PIN_OVERLAP_RADIUS_DP,
        metersPerDpRef.current,
      );
      pickMarkers([marker, ...nearbyMarkers.filter(({ id }) => id !== marker.id)]);
    },
    [pickMarkers, store],
  );

  const handleClusterPress = useCallback(
    (markers) => {
      const bounds = computeBounds(markers);
      const { widthM, heightM } = computeRegionSize(bounds);
      if (Math.max(widthM, heightM) < MIN_SEPARABLE_CLUSTER_SIZE_M) {
        pickMarkers(markers);
        return;
      }
      releaseLock();
      store.dispatch(setCameraTarget({ bounds }));
    },
    [pickMarkers, releaseLock, store],
  );

  function handleLongPress(position) {
    navigation.navigate("Editor", { position });
  }

  return { releaseLock, handleMapPress, handleMarkerPress, handleClusterPress, handleLongPress };
}
