import { normalizeSignedAngle } from "./angles";

/**
 * Returns the centre and span, `{ lat, lon, latDelta, lonDelta }`, of one or more positions.
 * Longitudes are taken relative to the first position, so a set across ±180° stays narrow.
 */
export function computeBounds(positions) {
  const referenceLon = positions[0].lon;
  let south = Infinity;
  let north = -Infinity;
  let westOffsetDeg = 0;
  let eastOffsetDeg = 0;
  for (const { lat, lon } of positions) {
    const offsetDeg = normalizeSignedAngle(lon - referenceLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    westOffsetDeg = Math.min(westOffsetDeg, offsetDeg);
    eastOffsetDeg = Math.max(eastOffsetDeg, offsetDeg);
  }
  return {
    lat: (south + north) / 2,
    lon: normalizeSignedAngle(referenceLon + (westOffsetDeg + eastOffsetDeg) / 2),
    latDelta: north - south,
    lonDelta: eastOffsetDeg - westOffsetDeg,
  };
}
