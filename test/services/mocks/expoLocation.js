// expo-location, with the watches that are running exposed to the test.

export const Accuracy = { Highest: 5, BestForNavigation: 6 };

export const getForegroundPermissionsAsync = jest.fn();
export const requestForegroundPermissionsAsync = jest.fn();
export const hasServicesEnabledAsync = jest.fn();
export const enableNetworkProviderAsync = jest.fn();

export const activeWatches = new Set();

async function startWatch(onValue, onError) {
  const watch = { onValue, onError, hasEnded: false };
  activeWatches.add(watch);
  return { remove: () => activeWatches.delete(watch) };
}

export const watchPositionAsync = jest.fn((options, onValue, onError) =>
  startWatch(onValue, onError),
);
export const watchHeadingAsync = jest.fn(startWatch);

export function emitValue(value) {
  [...activeWatches].filter((watch) => !watch.hasEnded).forEach((watch) => watch.onValue(value));
}

/** As on iOS: the error is a string, and the stream delivers nothing after it. */
export function emitError() {
  for (const watch of activeWatches) {
    watch.hasEnded = true;
    watch.onError("Location is unavailable");
  }
}
