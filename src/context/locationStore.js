const STALE_FIX_TIMEOUT_MS = 5000;
/** The compass level must stay "unreliable" this long before the calibration hint shows. */
const CALIBRATION_HINT_DELAY_MS = 2000;

const NO_READINGS = { fix: null, isStale: false, heading: null, needsCalibration: false };

/**
 * Holds the one subscription to position and heading, outside Redux because of its update rate.
 * `access` is null until the first check completes.
 */
export function createLocationStore(locationSource) {
  const listeners = new Set();
  let state = { access: null, ...NO_READINGS };
  let isStarted = false;
  let stopFunctions = [];
  let staleTimer;
  let calibrationTimer;

  function setState(changes) {
    if (Object.keys(changes).every((key) => state[key] === changes[key])) return;
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** Also polls access while no fix arrives, because Android has no services-off event. */
  function restartStaleTimer() {
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => {
      setState({ isStale: state.fix !== null });
      restartStaleTimer();
      refreshAccess();
    }, STALE_FIX_TIMEOUT_MS);
  }

  function receiveFix(fix) {
    setState({ fix, isStale: false });
    restartStaleTimer();
  }

  function receiveHeading(heading) {
    if (heading.accuracyLevel !== "unreliable") {
      clearCalibrationTimer();
      setState({ heading, needsCalibration: false });
      return;
    }
    calibrationTimer ??= setTimeout(
      () => setState({ needsCalibration: true }),
      CALIBRATION_HINT_DELAY_MS,
    );
    setState({ heading });
  }

  function clearCalibrationTimer() {
    clearTimeout(calibrationTimer);
    calibrationTimer = undefined;
  }

  function stopWatching() {
    stopFunctions.forEach((stopWatch) => stopWatch());
    stopFunctions = [];
    clearCalibrationTimer();
  }

  function applyAccess(access) {
    if (access !== state.access) stopWatching();
    const isAllowed = access === "granted" || access === "approximate";
    setState(isAllowed ? { access } : { access, ...NO_READINGS });
    if (isAllowed && isStarted && stopFunctions.length === 0) {
      stopFunctions = [
        locationSource.watchPosition(receiveFix),
        locationSource.watchHeading(receiveHeading),
      ];
    }
  }

  /** A failed check keeps the last known access until the next poll. */
  function refreshAccess() {
    return locationSource.getAccess().then(applyAccess, () => {});
  }

  function requestAccess() {
    return locationSource.requestAccess().then(applyAccess, refreshAccess);
  }

  return {
    getState: () => state,
    requestAccess,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start() {
      isStarted = true;
      restartStaleTimer();
      refreshAccess();
    },

    stop() {
      isStarted = false;
      clearTimeout(staleTimer);
      stopWatching();
      setState({ ...NO_READINGS, fix: state.fix, isStale: state.fix !== null });
    },

    /** Opens the prompt or the system screen that can improve the current access. */
    resolveAccess() {
      return locationSource.openSettings(state.access).then(refreshAccess, refreshAccess);
    },
  };
}
