const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 16_000;

/**
 * Keeps an expo-location watch running, and returns the function that stops it.
 *
 * `startWatch(onValue, onError)` resolves to a subscription. It is called again, with exponential
 * backoff, after a rejection or an error: iOS ends a stream on its first error. It is also called
 * again after `silenceTimeoutMs` without a value, when that is given.
 *
 * `onValue(value, isFirstValue)` learns whether the value is the first of its native watch.
 */
export function startRestartingWatch({ startWatch, onValue, silenceTimeoutMs }) {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let restartTimer;
  let stopNativeWatch;

  function scheduleRestart(delayMs) {
    clearTimeout(restartTimer);
    if (delayMs !== undefined) {
      restartTimer = setTimeout(() => {
        stopNativeWatch();
        startNativeWatch();
      }, delayMs);
    }
  }

  function startNativeWatch() {
    let isActive = true;
    let valueCount = 0;

    function handleValue(value) {
      if (isActive) {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        scheduleRestart(silenceTimeoutMs);
        valueCount += 1;
        onValue(value, valueCount === 1);
      }
    }

    function handleError() {
      if (isActive) {
        scheduleRestart(retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }

    scheduleRestart(silenceTimeoutMs);
    const subscriptionPromise = startWatch(handleValue, handleError).catch(handleError);
    stopNativeWatch = () => {
      isActive = false;
      subscriptionPromise.then((subscription) => subscription?.remove());
    };
  }

  startNativeWatch();
  return () => {
    clearTimeout(restartTimer);
    stopNativeWatch();
  };
}
