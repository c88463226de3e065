import { normalizeBearing, normalizeSignedAngle } from "../../geodesy/angles";

const STEP_INTERVAL_MS = 50;
/** The fraction of the remaining turn that one step covers. */
const STEP_FRACTION = 0.25;
const CONVERGENCE_THRESHOLD_DEG = 0.2;

/**
 * Low-pass filters headings along the shortest turn. It steps on a timer, not on readings:
 * a phone at rest sends none, and the output must still reach the last one.
 */
export function createHeadingSmoother(onHeading) {
  let target = null;
  let current = null;
  let stepTimer = null;

  function runStep() {
    // Magnetic and true headings differ by the declination, so they are never blended.
    const isSameNorth = current?.isTrueNorth === target.isTrueNorth;
    const turnDeg = isSameNorth ? normalizeSignedAngle(target.headingDeg - current.headingDeg) : 0;
    current =
      Math.abs(turnDeg) < CONVERGENCE_THRESHOLD_DEG
        ? target
        : { ...target, headingDeg: normalizeBearing(current.headingDeg + turnDeg * STEP_FRACTION) };
    if (current === target) {
      stop();
    }
    onHeading(current);
  }

  function setTarget(heading) {
    target = heading;
    stepTimer ??= setInterval(runStep, STEP_INTERVAL_MS);
  }

  function stop() {
    clearInterval(stepTimer);
    stepTimer = null;
  }

  return { setTarget, stop };
}
