import { writeCacheFile } from "../files/cacheFiles";
import { convertToCoordinate, convertToNativeRegion } from "./coordinates";

const ANIMATION_DURATION_MS = 300;
/** MapKit ignores the requested duration, so this exceeds ANIMATION_DURATION_MS. */
const MAX_ZOOM_DURATION_MS = 700;
/** Neither map reports that the tiles of a new region are drawn. */
const SNAPSHOT_DELAY_MS = 1200;
const SNAPSHOT_TIMEOUT_MS = 6000;

function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Resolves to base64: for a file result, iOS would write into the backed-up Documents. */
function captureBase64Png(nativeMap, region) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`takeSnapshot timed out after ${SNAPSHOT_TIMEOUT_MS} ms`)),
      SNAPSHOT_TIMEOUT_MS,
    );
    // iOS needs `region`. Android ignores it, and would stretch the image to a given size.
    nativeMap
      .takeSnapshot({ region: convertToNativeRegion(region), format: "png", result: "base64" })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Creates the camera commands of one map. They take effect from `attachMap` on. */
export function createCamera(initialRegion) {
  let nativeMap = null;
  let targetRegion = initialRegion;
  let zoomEndTimeMs = 0;

  function attachMap(readyMap) {
    const hasQueuedCommand = nativeMap === null && targetRegion !== initialRegion;
    nativeMap = readyMap;
    if (hasQueuedCommand) {
      showRegion(targetRegion);
    }
  }

  function showRegion(region) {
    targetRegion = region;
    if (nativeMap !== null) {
      nativeMap.animateToRegion(convertToNativeRegion(region), ANIMATION_DURATION_MS);
      zoomEndTimeMs = Date.now() + MAX_ZOOM_DURATION_MS;
    }
  }

  function centerOn({ lat, lon }) {
    // animateCamera keeps the current zoom, so it would stop an unfinished zoom halfway.
    if (nativeMap === null || Date.now() < zoomEndTimeMs) {
      showRegion({ ...targetRegion, lat, lon });
    } else {
      const center = convertToCoordinate({ lat, lon });
      nativeMap.animateCamera({ center }, { duration: ANIMATION_DURATION_MS });
    }
  }

  async function takeSnapshot(region) {
    if (nativeMap === null) {
      throw new Error("takeSnapshot was called before the map was ready");
    }
    showRegion(region);
    await waitForDuration(SNAPSHOT_DELAY_MS);
    const content = await captureBase64Png(nativeMap, region);
    return writeCacheFile("map.png", content, { encoding: "base64" });
  }

  return { attachMap, commands: { centerOn, showRegion, takeSnapshot } };
}
