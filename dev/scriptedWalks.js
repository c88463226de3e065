import { applyLocalOffset, computeDestination } from "../src/geodesy/greatCircle";
import { createRandom, drawNormal } from "./createRandom";

const WALKING_SPEED_MS = 1.4;
const APPROACH_DISTANCE_M = 80;
const APPROACH_COURSE_DEG = 59;
const STANDING_FIX_COUNT = 30;

/** Moves `position` by a normal error of `sigmaM` on each axis. */
export function addNoise(position, sigmaM, random) {
  const offset = { eastM: sigmaM * drawNormal(random), northM: sigmaM * drawNormal(random) };
  return applyLocalOffset(position, offset);
}

/** Returns one noisy fix per second of a walk from 80 m away to `target`, then of standing on it. */
export function createApproachFixes(target) {
  const random = createRandom(87);
  const fixCount = Math.ceil(APPROACH_DISTANCE_M / WALKING_SPEED_MS) + STANDING_FIX_COUNT;
  return Array.from({ length: fixCount }, (_, elapsedS) => {
    const distanceM = Math.max(0, APPROACH_DISTANCE_M - WALKING_SPEED_MS * elapsedS);
    const truePosition = computeDestination(target, APPROACH_COURSE_DEG + 180, distanceM);
    return {
      ...addNoise(truePosition, 1.2, random),
      speedMs: distanceM > 0 ? WALKING_SPEED_MS : 0,
      courseDeg: APPROACH_COURSE_DEG,
    };
  });
}
