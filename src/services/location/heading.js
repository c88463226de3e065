import * as Location from "expo-location";
import { Platform } from "react-native";

import { normalizeBearing } from "../../geodesy/angles";
import { createHeadingSmoother } from "./headingSmoother";
import { startRestartingWatch } from "./restartingWatch";

const ACCURACY_LEVELS = ["unreliable", "low", "medium", "high"];

function convertToHeading({ trueHeading, magHeading, accuracy }) {
  // On Android only -1 means "missing": a westerly declination gives valid negative values.
  const isTrueNorth = Platform.OS === "android" ? trueHeading !== -1 : trueHeading >= 0;
  return {
    headingDeg: normalizeBearing(isTrueNorth ? trueHeading : magHeading),
    isTrueNorth,
    // Android's "no contact" status is -1.
    accuracyLevel: ACCURACY_LEVELS[accuracy] ?? "unreliable",
  };
}

function startSmoothedWatch(onHeading) {
  const smoother = createHeadingSmoother(onHeading);
  const stopWatch = startRestartingWatch({
    startWatch: Location.watchHeadingAsync,
    onValue(reading) {
      // iOS marks an invalid reading with a negative magHeading.
      if (reading.magHeading >= 0) {
        smoother.setTarget(convertToHeading(reading));
      }
    },
  });
  return () => {
    stopWatch();
    smoother.stop();
  };
}

// All listeners share one native watch: on Android, a second watch replaces the first.
const listeners = new Set();
let stopSharedWatch;

export function watchHeading(onHeading) {
  if (listeners.size === 0) {
    stopSharedWatch = startSmoothedWatch((heading) =>
      listeners.forEach((listener) => listener(heading)),
    );
  }
  listeners.add(onHeading);
  return () => {
    listeners.delete(onHeading);
    if (listeners.size === 0) {
      stopSharedWatch();
    }
  };
}
