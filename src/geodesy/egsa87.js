// The Greek grid EGSA87 (EPSG:2100): the GGRS87 datum in a transverse Mercator projection.
import { convertToDegrees, convertToRadians } from "./angles";
import {
  convertGeocentricToGeodetic,
  convertGeodeticToGeocentric,
  GRS80,
  WGS84,
} from "./ellipsoid";
import { projectPosition, unprojectPosition } from "./transverseMercator";

/** EPSG:1272 defines this shift from GGRS87 to WGS84. The opposite direction subtracts it. */
const GGRS87_TO_WGS84_SHIFT_M = { x: -199.87, y: 74.79, z: 246.62 };
const CENTRAL_MERIDIAN_RAD = convertToRadians(24);
const SCALE_FACTOR = 0.9996;
const FALSE_EASTING_M = 500_000;

function applyDatumShift({ x, y, z }, sign) {
  return {
    x: x + sign * GGRS87_TO_WGS84_SHIFT_M.x,
    y: y + sign * GGRS87_TO_WGS84_SHIFT_M.y,
    z: z + sign * GGRS87_TO_WGS84_SHIFT_M.z,
  };
}

export function convertWgs84ToEgsa87({ lat, lon }) {
  const geocentric = convertGeodeticToGeocentric(
    { latRad: convertToRadians(lat), lonRad: convertToRadians(lon) },
    WGS84,
  );
  const { latRad, lonRad } = convertGeocentricToGeodetic(applyDatumShift(geocentric, -1), GRS80);
  const { x, y } = projectPosition({ latRad, lonRad: lonRad - CENTRAL_MERIDIAN_RAD });
  return { easting: FALSE_EASTING_M + SCALE_FACTOR * x, northing: SCALE_FACTOR * y };
}

export function convertEgsa87ToWgs84({ easting, northing }) {
  const unprojected = unprojectPosition({
    x: (easting - FALSE_EASTING_M) / SCALE_FACTOR,
    y: northing / SCALE_FACTOR,
  });
  const geocentric = convertGeodeticToGeocentric(
    { latRad: unprojected.latRad, lonRad: unprojected.lonRad + CENTRAL_MERIDIAN_RAD },
    GRS80,
  );
  const { latRad, lonRad } = convertGeocentricToGeodetic(applyDatumShift(geocentric, 1), WGS84);
  return { lat: convertToDegrees(latRad), lon: convertToDegrees(lonRad) };
}

/** Whether the position lies in the area where the app shows EGSA87 coordinates. */
export function isInEgsa87Area({ lat, lon }) {
  return lat >= 34 && lat <= 42 && lon >= 19 && lon <= 30;
}

/** Whether a position or marker has a meaningful easting and northing. */
export function hasGridPosition(position) {
  return position.sourceEasting !== undefined || isInEgsa87Area(position);
}

/**
 * Returns the easting and northing of a position or marker. Values that were typed or imported
 * take precedence, because a round trip through latitude and longitude moves them by about 2 mm.
 */
export function resolveGridPosition(position) {
  return position.sourceEasting === undefined
    ? convertWgs84ToEgsa87(position)
    : { easting: position.sourceEasting, northing: position.sourceNorthing };
}

/** Returns the grid offset in metres from `from` to `to`. */
export function computeGridOffset(from, to) {
  const start = resolveGridPosition(from);
  const end = resolveGridPosition(to);
  return { eastM: end.easting - start.easting, northM: end.northing - start.northing };
}

export function computeGridDistance(from, to) {
  const { eastM, northM } = computeGridOffset(from, to);
  return Math.hypot(eastM, northM);
}
