import { computeGridOffset } from "../../geodesy/egsa87";
import { computeBearing, computeDistance, computeLocalOffset } from "../../geodesy/greatCircle";
import { resolveCrs } from "../../i18n/formatCoordinates";

const MIN_NEAR_RADIUS_M = 10;
const NEAR_ACCURACY_FACTOR = 3;
/** A phase is left only this far beyond the radius at which it was entered. */
const HYSTERESIS_FACTOR = 1.5;

/** Returns "far", "near" or "arrived", given the previous phase. */
export function resolvePhase(previousPhase, distanceM, accuracyM) {
  const arrivalRadiusM = accuracyM * (previousPhase === "arrived" ? HYSTERESIS_FACTOR : 1);
  const nearRadiusM =
    Math.max(MIN_NEAR_RADIUS_M, NEAR_ACCURACY_FACTOR * accuracyM) *
    (previousPhase === "far" ? 1 : HYSTERESIS_FACTOR);
  if (distanceM <= arrivalRadiusM) return "arrived";
  return distanceM <= nearRadiusM ? "near" : "far";
}

/** Returns the way from `fix` to `target`. `offset` is on the grid when EGSA87 is displayed. */
export function computeGuidance(fix, target, displayCrs) {
  const isGrid = resolveCrs(displayCrs, [fix, target]) === "EGSA87";
  const localOffset = computeLocalOffset(fix, target);
  return {
    distanceM: computeDistance(fix, target),
    bearingDeg: computeBearing(fix, target),
    accuracyM: fix.accuracyM,
    localOffset,
    offset: isGrid ? computeGridOffset(fix, target) : localOffset,
    isGrid,
  };
}
