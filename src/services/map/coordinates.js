import { normalizeSignedAngle } from "../../geodesy/angles";

// MapKit raises an exception above a span of 180°; Google Maps wraps a span of 360° to 0°.
const MAX_LAT_DELTA_DEG = 170;
const MAX_LON_DELTA_DEG = 350;

export function convertToCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function convertToPosition({ latitude, longitude }) {
  return { lat: latitude, lon: normalizeSignedAngle(longitude) };
}

export function convertToNativeRegion(region) {
  return {
    ...convertToCoordinate(region),
    latitudeDelta: Math.min(region.latDelta, MAX_LAT_DELTA_DEG),
    longitudeDelta: Math.min(region.lonDelta, MAX_LON_DELTA_DEG),
  };
}

/** East minus west is negative when the view crosses the antimeridian. */
function unwrapLonDelta(lonDeltaDeg) {
  return lonDeltaDeg < 0 ? lonDeltaDeg + 360 : lonDeltaDeg;
}

export function convertToRegion(nativeRegion) {
  return {
    ...convertToPosition(nativeRegion),
    latDelta: nativeRegion.latitudeDelta,
    lonDelta: unwrapLonDelta(nativeRegion.longitudeDelta),
  };
}

export function convertBoundsToRegion({ northEast, southWest }) {
  const latDelta = northEast.latitude - southWest.latitude;
  const lonDelta = unwrapLonDelta(northEast.longitude - southWest.longitude);
  return {
    lat: southWest.latitude + latDelta / 2,
    lon: normalizeSignedAngle(southWest.longitude + lonDelta / 2),
    latDelta,
    lonDelta,
  };
}
