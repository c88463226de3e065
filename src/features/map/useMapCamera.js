import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useLocationStore } from "../../context/LocationContext";
import { computeBounds } from "../../geodesy/bounds";
import { useSetting } from "../../hooks/useSettings";
import { setCameraTarget } from "../../redux/mapSlice";
import {
  CLOSE_SPAN_M,
  computeRegionSize,
  createRegion,
  fitBounds,
  GREECE_REGION,
} from "./viewport";

/** Centring on a position keeps the zoom unless the map is wider than this. */
const MAX_KEPT_SPAN_M = 1000;
const SNAPSHOT_SPAN_M = 250;
/** The part of the map that the panel, the toolbar and a bottom card leave uncovered. */
const UNCOVERED_AREA = { widthFraction: 0.6, heightFraction: 0.32 };

/** Follows the user while the lock is on, and moves to each camera target in the store. */
export function useMapCamera(mapRef, markers) {
  const dispatch = useDispatch();
  const locationStore = useLocationStore();
  const isFocused = useIsFocused();
  const isLocked = useSetting("lockCenter");
  const cameraTarget = useSelector((state) => state.map.cameraTarget);
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [initialRegion] = useState(() =>
    markers.length > 0 ? fitBounds(computeBounds(markers), size, UNCOVERED_AREA) : GREECE_REGION,
  );
  const [region, setRegion] = useState(initialRegion);
  const hasFollowedRef = useRef(false);

  const moveCamera = useEffectEvent(({ position, bounds }) => {
    if (bounds) {
      mapRef.current?.showRegion(fitBounds(bounds, size, UNCOVERED_AREA));
    } else if (computeRegionSize(region).widthM > MAX_KEPT_SPAN_M) {
      mapRef.current?.showRegion(createRegion(position, CLOSE_SPAN_M));
    } else {
      mapRef.current?.centerOn(position);
    }
  });

  useEffect(() => {
    if (!cameraTarget || !isFocused) return;
    moveCamera(cameraTarget);
    dispatch(setCameraTarget(null));
  }, [cameraTarget, dispatch, isFocused]);

  // The store is read directly, so that following the user does not render the map's children.
  useEffect(() => {
    if (!isLocked) hasFollowedRef.current = false;
    if (!isLocked || !isFocused) return undefined;
    let followedFix = null;

    function followFix() {
      const { fix } = locationStore.getState();
      if (!fix || (fix.lat === followedFix?.lat && fix.lon === followedFix?.lon)) return;
      followedFix = fix;
      // Only the first move may zoom in; after it the zoom is the user's.
      if (hasFollowedRef.current) mapRef.current?.centerOn(fix);
      else moveCamera({ position: fix });
      hasFollowedRef.current = true;
    }

    followFix();
    return locationStore.subscribe(followFix);
  }, [isFocused, isLocked, locationStore, mapRef]);

  /** Resolves to the URI of an image centred on `position`, or to undefined when that fails. */
  async function takeSnapshot(position) {
    const imageUri = await mapRef.current
      ?.takeSnapshot(createRegion(position, SNAPSHOT_SPAN_M))
      .catch(() => undefined);
    mapRef.current?.showRegion(region);
    return imageUri;
  }

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { initialRegion, viewport: { region, ...size }, setRegion, takeSnapshot, handleLayout };
}
