import { applyLocalOffset, computeLocalOffset } from "./greatCircle";

/** For normal errors, three median distances are 3.5 standard deviations. */
const OUTLIER_MEDIAN_FACTOR = 3;
const DEPARTURE_FIX_COUNT = 3;
const MIN_DEPARTURE_DISTANCE_M = 5;

function computeMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Weights each sample by 1 / accuracyM². */
function computeWeightedMean(samples, getValue) {
  let weightedSum = 0;
  let weightSum = 0;
  for (const sample of samples) {
    weightedSum += getValue(sample) / sample.accuracyM ** 2;
    weightSum += 1 / sample.accuracyM ** 2;
  }
  return weightedSum / weightSum;
}

function computePlaneDistance(from, to) {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

/** Measures from the median position, which outliers do not move. */
function flagOutliers(samples) {
  const center = {
    eastM: computeMedian(samples.map((sample) => sample.eastM)),
    northM: computeMedian(samples.map((sample) => sample.northM)),
  };
  const distancesM = samples.map((sample) => computePlaneDistance(center, sample));
  const limitM = Math.max(
    OUTLIER_MEDIAN_FACTOR * computeMedian(distancesM),
    computeMedian(samples.map((sample) => sample.accuracyM)),
  );
  return samples.map((sample, index) => ({ ...sample, isOutlier: distancesM[index] > limitM }));
}

/**
 * Averages one or more fixes, `{ lat, lon, accuracyM }`. Consecutive fixes share most of their
 * error, so the resulting `accuracyM` is never divided by the square root of their count: it is the
 * larger of the scatter and the median reported accuracy. `samples` are relative to the result.
 */
export function averageFixes(fixes) {
  const samples = flagOutliers(
    fixes.map((fix) => ({ ...computeLocalOffset(fixes[0], fix), accuracyM: fix.accuracyM })),
  );
  const inliers = samples.filter((sample) => !sample.isOutlier);
  const mean = {
    eastM: computeWeightedMean(inliers, (sample) => sample.eastM),
    northM: computeWeightedMean(inliers, (sample) => sample.northM),
  };
  const scatterM = Math.sqrt(
    computeWeightedMean(inliers, (sample) => computePlaneDistance(mean, sample) ** 2),
  );
  const medianAccuracyM = computeMedian(inliers.map((sample) => sample.accuracyM));
  const departureDistanceM = Math.max(MIN_DEPARTURE_DISTANCE_M, 2 * medianAccuracyM);

  return {
    ...applyLocalOffset(fixes[0], mean),
    accuracyM: Math.max(scatterM, medianAccuracyM),
    scatterM,
    sampleCount: inliers.length,
    hasDeparted:
      samples.length > DEPARTURE_FIX_COUNT &&
      samples
        .slice(-DEPARTURE_FIX_COUNT)
        .every((sample) => computePlaneDistance(mean, sample) > departureDistanceM),
    samples: samples.map(({ eastM, northM, isOutlier }) => ({
      eastM: eastM - mean.eastM,
      northM: northM - mean.northM,
      isOutlier,
    })),
  };
}
