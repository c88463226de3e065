import {
  convertToDegrees,
  convertToRadians,
  normalizeBearing,
  normalizeSignedAngle,
} from "./angles";

export const EARTH_RADIUS_M = 6371008.8;

/** Returns the haversine distance in metres. */
export function computeDistance(from, to) {
  const sinHalfLatDelta = Math.sin(convertToRadians(to.lat - from.lat) / 2);
  const sinHalfLonDelta = Math.sin(convertToRadians(to.lon - from.lon) / 2);
  const cosLatProduct = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine =
    sinHalfLatDelta * sinHalfLatDelta + cosLatProduct * sinHalfLonDelta * sinHalfLonDelta;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing in degrees clockwise from true north, in [0, 360). */
export function computeBearing(from, to) {
  const fromLatRad = convertToRadians(from.lat);
  const toLatRad = convertToRadians(to.lat);
  const lonDeltaRad = convertToRadians(to.lon - from.lon);
  const bearingRad = Math.atan2(
    Math.sin(lonDeltaRad) * Math.cos(toLatRad),
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
      Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDeltaRad),
  );
  return normalizeBearing(convertToDegrees(bearingRad));
}

/** Returns the position `distanceM` from `from` along the initial bearing `bearingDeg`. */
export function computeDestination(from, bearingDeg, distanceM) {
  const latRad = convertToRadians(from.lat);
  const bearingRad = convertToRadians(bearingDeg);
  const arcRad = distanceM / EARTH_RADIUS_M;
  const sinDestinationLat =
    Math.sin(latRad) * Math.cos(arcRad) +
    Math.cos(latRad) * Math.sin(arcRad) * Math.cos(bearingRad);
  const lonDeltaRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(arcRad) * Math.cos(latRad),
    Math.cos(arcRad) - Math.sin(latRad) * sinDestinationLat,
  );
  return {
    lat: convertToDegrees(Math.asin(Math.max(-1, Math.min(1, sinDestinationLat)))),
    lon: normalizeSignedAngle(from.lon + convertToDegrees(lonDeltaRad)),
  };
}

export function computeMidpoint(from, to) {
  return computeDestination(from, computeBearing(from, to), computeDistance(from, to) / 2);
}

/** Returns `to` on the plane centred on `from` whose north axis is true north, in metres. */
export function computeLocalOffset(from, to) {
  const distanceM = computeDistance(from, to);
  const bearingRad = convertToRadians(computeBearing(from, to));
  return { eastM: distanceM * Math.sin(bearingRad), northM: distanceM * Math.cos(bearingRad) };
}

/** The inverse of `computeLocalOffset`. */
export function applyLocalOffset(from, { eastM, northM }) {
  const bearingDeg = convertToDegrees(Math.atan2(eastM, northM));
  return computeDestination(from, bearingDeg, Math.hypot(eastM, northM));
}
