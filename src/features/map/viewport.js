// A viewport is `{ region, width, height }`: what the map shows, and its size in dp.
import { convertToRadians, normalizeSignedAngle } from "../../geodesy/angles";
import { EARTH_RADIUS_M } from "../../geodesy/greatCircle";

const METERS_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_M;
const MAX_MAP_LAT = 85;
const MAX_LON_DELTA = 340;
const MIN_FIT_METERS_PER_DP = 0.08;

export const CLOSE_SPAN_M = 70;
export const GREECE_REGION = { lat: 38.3, lon: 24, latDelta: 8, lonDelta: 10 };

function computeMetersPerLonDegree(lat) {
  return METERS_PER_DEGREE * Math.cos(convertToRadians(Math.min(Math.abs(lat), MAX_MAP_LAT)));
}

export function computeMetersPerDp({ region, width }) {
  return (region.lonDelta * computeMetersPerLonDegree(region.lat)) / width;
}

/** Returns the width and height of a region in metres. */
export function computeRegionSize({ lat, latDelta, lonDelta }) {
  return {
    widthM: lonDelta * computeMetersPerLonDegree(lat),
    heightM: latDelta * METERS_PER_DEGREE,
  };
}

/** The result is clamped to what a Mercator map can show, because MapKit rejects anything else. */
export function createRegion({ lat, lon }, widthM, heightM = widthM) {
  const latDelta = Math.min(heightM / METERS_PER_DEGREE, 2 * MAX_MAP_LAT);
  const maxCenterLat = MAX_MAP_LAT - latDelta / 2;
  return {
    lat: Math.max(-maxCenterLat, Math.min(maxCenterLat, lat)),
    lon,
    latDelta,
    lonDelta: Math.min(widthM / computeMetersPerLonDegree(lat), MAX_LON_DELTA),
  };
}

/** Returns the region in which `bounds` fills the given fractions of the map's width and height. */
export function fitBounds(bounds, { width, height }, { widthFraction, heightFraction }) {
  const { widthM, heightM } = computeRegionSize(bounds);
  const isSinglePosition = widthM === 0 && heightM === 0;
  const metersPerDp = Math.max(
    widthM / (width * widthFraction),
    heightM / (height * heightFraction),
    isSinglePosition ? CLOSE_SPAN_M / width : MIN_FIT_METERS_PER_DP,
  );
  return createRegion(bounds, width * metersPerDp, height * metersPerDp);
}

/** Returns the positions within `radiusDp` of `center` along both screen axes. */
export function findNearbyPositions(positions, center, radiusDp, metersPerDp) {
  const maxLatDelta = (radiusDp * metersPerDp) / METERS_PER_DEGREE;
  const maxLonDelta = (radiusDp * metersPerDp) / computeMetersPerLonDegree(center.lat);
  return positions.filter(
    ({ lat, lon }) =>
      Math.abs(lat - center.lat) <= maxLatDelta &&
      Math.abs(normalizeSignedAngle(lon - center.lon)) <= maxLonDelta,
  );
}
