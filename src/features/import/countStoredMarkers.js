import { groupByKey } from "../../formats/groupByKey";

/** About 0.1 m, which absorbs the rounding of an exported and reimported point. */
const TOLERANCE_DEG = 1e-6;

function computeLatBucket(lat) {
  return Math.round(lat / TOLERANCE_DEG);
}

/** Returns how many of `importedMarkers` lie at the position of one of `storedMarkers`. */
export function countStoredMarkers(importedMarkers, storedMarkers) {
  const markersByLatBucket = groupByKey(storedMarkers, ({ lat }) => computeLatBucket(lat));
  const isStored = ({ lat, lon }) =>
    [-1, 0, 1].some((offset) =>
      markersByLatBucket
        .get(computeLatBucket(lat) + offset)
        ?.some((stored) => Math.abs(stored.lon - lon) <= TOLERANCE_DEG),
    );
  return importedMarkers.filter(isStored).length;
}
