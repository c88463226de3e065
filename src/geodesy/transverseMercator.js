// Transverse Mercator on GRS80 by Krüger's series in the third flattening n, to order n^4
// (Karney 2011, "Transverse Mercator with an accuracy of a few nanometers", equations 14, 35, 36).
// `x` and `y` are metres from the central meridian and the equator, at scale factor 1.
import { GRS80 } from "./ellipsoid";

const n = GRS80.flattening / (2 - GRS80.flattening);
const ECCENTRICITY = Math.sqrt(GRS80.eccentricitySquared);
const RECTIFYING_RADIUS_M = (GRS80.semiMajorAxisM / (1 + n)) * (1 + n ** 2 / 4 + n ** 4 / 64);

const FORWARD_COEFFICIENTS = [
  n / 2 - (2 * n ** 2) / 3 + (5 * n ** 3) / 16 + (41 * n ** 4) / 180,
  (13 * n ** 2) / 48 - (3 * n ** 3) / 5 + (557 * n ** 4) / 1440,
  (61 * n ** 3) / 240 - (103 * n ** 4) / 140,
  (49561 * n ** 4) / 161280,
];
const INVERSE_COEFFICIENTS = [
  -(n / 2 - (2 * n ** 2) / 3 + (37 * n ** 3) / 96 - n ** 4 / 360),
  -(n ** 2 / 48 + n ** 3 / 15 - (437 * n ** 4) / 1440),
  -((17 * n ** 3) / 480 - (37 * n ** 4) / 840),
  -((4397 * n ** 4) / 161280),
];
/** Series from the conformal latitude to the geodetic latitude. */
const LATITUDE_COEFFICIENTS = [
  2 * n - (2 * n ** 2) / 3 - 2 * n ** 3 + (116 * n ** 4) / 45,
  (7 * n ** 2) / 3 - (8 * n ** 3) / 5 - (227 * n ** 4) / 45,
  (56 * n ** 3) / 15 - (136 * n ** 4) / 35,
  (4279 * n ** 4) / 630,
];

/** Adds the series terms to the normalized northing `xi` and easting `eta`. */
function applySeries(coefficients, xi, eta) {
  const sum = { xi, eta };
  for (let index = 0; index < coefficients.length; index += 1) {
    const multiple = 2 * (index + 1);
    sum.xi += coefficients[index] * Math.sin(multiple * xi) * Math.cosh(multiple * eta);
    sum.eta += coefficients[index] * Math.cos(multiple * xi) * Math.sinh(multiple * eta);
  }
  return sum;
}

/** `lonRad` is measured from the central meridian. */
export function projectPosition({ latRad, lonRad }) {
  const sinLat = Math.sin(latRad);
  const tanConformalLat = Math.sinh(
    Math.atanh(sinLat) - ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLat),
  );
  const { xi, eta } = applySeries(
    FORWARD_COEFFICIENTS,
    Math.atan2(tanConformalLat, Math.cos(lonRad)),
    Math.atanh(Math.sin(lonRad) / Math.sqrt(1 + tanConformalLat * tanConformalLat)),
  );
  return { x: RECTIFYING_RADIUS_M * eta, y: RECTIFYING_RADIUS_M * xi };
}

/** The returned `lonRad` is measured from the central meridian. */
export function unprojectPosition({ x, y }) {
  const { xi, eta } = applySeries(
    INVERSE_COEFFICIENTS,
    y / RECTIFYING_RADIUS_M,
    x / RECTIFYING_RADIUS_M,
  );
  const conformalLatRad = Math.asin(Math.sin(xi) / Math.cosh(eta));
  let latRad = conformalLatRad;
  for (let index = 0; index < LATITUDE_COEFFICIENTS.length; index += 1) {
    latRad += LATITUDE_COEFFICIENTS[index] * Math.sin(2 * (index + 1) * conformalLatRad);
  }
  return { latRad, lonRad: Math.atan2(Math.sinh(eta), Math.cos(xi)) };
}
