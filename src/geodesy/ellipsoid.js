function defineEllipsoid(semiMajorAxisM, inverseFlattening) {
  const flattening = 1 / inverseFlattening;
  return { semiMajorAxisM, flattening, eccentricitySquared: flattening * (2 - flattening) };
}

export const WGS84 = defineEllipsoid(6378137, 298.257223563);
export const GRS80 = defineEllipsoid(6378137, 298.257222101);

/** Converts a point on the surface of `ellipsoid` (height 0) to earth-centred X, Y, Z in metres. */
export function convertGeodeticToGeocentric({ latRad, lonRad }, ellipsoid) {
  const { semiMajorAxisM, eccentricitySquared } = ellipsoid;
  const sinLat = Math.sin(latRad);
  const primeVerticalRadiusM =
    semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * sinLat * sinLat);
  const axisDistanceM = primeVerticalRadiusM * Math.cos(latRad);
  return {
    x: axisDistanceM * Math.cos(lonRad),
    y: axisDistanceM * Math.sin(lonRad),
    z: primeVerticalRadiusM * (1 - eccentricitySquared) * sinLat,
  };
}

/** Converts X, Y, Z to latitude and longitude by Bowring's formula (1976); drops the height. */
export function convertGeocentricToGeodetic({ x, y, z }, ellipsoid) {
  const { semiMajorAxisM, flattening, eccentricitySquared } = ellipsoid;
  const axisRatio = 1 - flattening;
  const axisDistanceM = Math.sqrt(x * x + y * y);
  const parametricLatRad = Math.atan2(z, axisDistanceM * axisRatio);
  const focalTermM = eccentricitySquared * semiMajorAxisM;
  return {
    latRad: Math.atan2(
      z + (focalTermM / axisRatio) * Math.sin(parametricLatRad) ** 3,
      axisDistanceM - focalTermM * Math.cos(parametricLatRad) ** 3,
    ),
    lonRad: Math.atan2(y, x),
  };
}
