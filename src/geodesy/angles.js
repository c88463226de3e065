export function convertToRadians(angleDeg) {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad) {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearing(angleDeg) {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180): a longitude, or the shortest turn. */
export function normalizeSignedAngle(angleDeg) {
  return angleDeg >= -180 && angleDeg < 180 ? angleDeg : normalizeBearing(angleDeg + 180) - 180;
}
