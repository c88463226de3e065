// Selectors for `useLocation`. Each returns a primitive or an object held by the store.

const MAX_VALID_ACCURACY_M = 20;
const COURSE_MIN_SPEED_MS = 2;

export function selectFix(state) {
  return state.fix;
}

export function selectHasFix(state) {
  return state.fix !== null;
}

export function selectIsStale(state) {
  return state.isStale;
}

export function selectHeading(state) {
  return state.heading;
}

export function selectIsLocationOff({ access }) {
  return access === "undetermined" || access === "denied" || access === "servicesOff";
}

function isAccurate(fix) {
  return fix.accuracyM !== null && fix.accuracyM <= MAX_VALID_ACCURACY_M;
}

/** Returns "gps" or "network". The platforms report no provider, so accuracy decides. */
export function inferFixSource(fix) {
  if (fix.provider !== "unknown") return fix.provider;
  return isAccurate(fix) ? "gps" : "network";
}

/** Returns the fix when it is recent, accurate to 20 m and not from the network; else null. */
export function selectValidFix({ fix, isStale }) {
  return fix !== null && !isStale && fix.provider !== "network" && isAccurate(fix) ? fix : null;
}

/** Returns the course above 2 m/s, otherwise the compass heading, or null without either. */
export function selectDirectionDeg({ fix, isStale, heading }) {
  const isMoving = fix !== null && !isStale && fix.speedMs > COURSE_MIN_SPEED_MS;
  return isMoving && fix.courseDeg !== null ? fix.courseDeg : (heading?.headingDeg ?? null);
}
