/** About 0.1 m, which absorbs the rounding of an exported and reimported point. */
const TOLERANCE_DEG = 1e-6;

function computeLatBucket(lat) {
  return Math.round(lat / TOLERANCE_DEG);
}

/** Returns how many of `importedMarkers` lie at the position of one of `storedMarkers`. */
export function countStoredMarkers(importedMarkers, storedMarkers) {
  const lonsByLatBucket = new Map();
  for (const { lat, lon } of storedMarkers) {
    const bucket = computeLatBucket(lat);
    if (!lonsByLatBucket.has(bucket)) lonsByLatBucket.set(bucket, []);
    lonsByLatBucket.get(bucket).push(lon);
  }
  const isStored = ({ lat, lon }) =>
    [-1, 0, 1].some((offset) =>
      lonsByLatBucket
        .get(computeLatBucket(lat) + offset)
        ?.some((storedLon) => Math.abs(storedLon - lon) <= TOLERANCE_DEG),
    );
  return importedMarkers.filter(isStored).length;
}
