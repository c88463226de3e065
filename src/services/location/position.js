import * as Location from "expo-location";
import { Platform } from "react-native";

import { startRestartingWatch } from "./restartingWatch";

const WATCH_OPTIONS = {
  // Accuracy.Highest would filter out movements below 25 m on Android.
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining Android's network-location dialog would reject the watch, although GPS works.
  mayShowUserSettingsDialog: false,
};
/** iOS may pause the updates of a stationary phone. */
const IOS_SILENCE_TIMEOUT_MS = 10_000;
const MAX_FIRST_FIX_AGE_MS = 3000;

/** A missing value is 0 on Android and negative on iOS. */
function convertToFix(coords) {
  const hasCourse = Platform.OS === "android" ? coords.heading > 0 : coords.heading >= 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    altitudeM: coords.altitudeAccuracy > 0 ? coords.altitude : null,
    speedMs: coords.speed >= 0 ? coords.speed : null,
    courseDeg: hasCourse ? coords.heading : null,
    provider: "unknown",
    satellitesUsed: null,
    // The time of receipt: the fix's own time may be satellite time, and the phone's clock wrong.
    timestamp: Date.now(),
  };
}

export function watchPosition(onFix) {
  let previousTimestamp = null;

  function handleLocation({ coords, timestamp }, isFirstValue) {
    // A new watch starts with the system's cached fix, which must not pass for a measurement.
    const isCached = isFirstValue && Date.now() - timestamp > MAX_FIRST_FIX_AGE_MS;
    const isRepeated = timestamp === previousTimestamp;
    // iOS marks invalid coordinates with a negative accuracy.
    const isInvalid = coords.accuracy < 0;
    previousTimestamp = timestamp;
    if (!isCached && !isRepeated && !isInvalid) {
      onFix(convertToFix(coords));
    }
  }

  return startRestartingWatch({
    startWatch: (onValue, onError) => Location.watchPositionAsync(WATCH_OPTIONS, onValue, onError),
    onValue: handleLocation,
    silenceTimeoutMs: Platform.OS === "ios" ? IOS_SILENCE_TIMEOUT_MS : undefined,
  });
}
