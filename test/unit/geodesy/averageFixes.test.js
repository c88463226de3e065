import { createRandom } from "../../../dev/createRandom";
import { ATHENS } from "../../../dev/fakes/createFakeLocationSource";
import { addNoise } from "../../../dev/scriptedWalks";
import { averageFixes } from "../../../src/geodesy/averageFixes";
import { computeDestination, computeDistance } from "../../../src/geodesy/greatCircle";
import { offsetFromAthens } from "../../support/createMarker";

function createFix(northM, accuracyM = 3) {
  return { ...offsetFromAthens(northM), accuracyM };
}

/** Returns 100 fixes around Athens, every 20th of them reflected 50 m to the north-east. */
function createFixesWithOutliers(seed) {
  const random = createRandom(seed);
  return Array.from({ length: 100 }, (_, index) => ({
    ...(index % 20 === 0
      ? computeDestination(ATHENS, 90 * random(), 50)
      : addNoise(ATHENS, 2, random)),
    accuracyM: 3 + 2 * random(),
  }));
}

test.each([11, 22, 33, 44, 55])(
  "is closer than the unweighted mean with 5%% outliers (seed %i)",
  (seed) => {
    const fixes = createFixesWithOutliers(seed);
    const computeMean = (axis) => fixes.reduce((sum, fix) => sum + fix[axis], 0) / fixes.length;
    const meanErrorM = computeDistance(
      { lat: computeMean("lat"), lon: computeMean("lon") },
      ATHENS,
    );
    expect(computeDistance(averageFixes(fixes), ATHENS)).toBeLessThan(meanErrorM);
  },
);

test("weights each fix by 1 / accuracy²", () => {
  const average = averageFixes([createFix(0, 2), createFix(5, 4)]);
  expect(computeDistance(average, offsetFromAthens(1))).toBeLessThan(0.001);
});

test("does not count an outlier", () => {
  expect(averageFixes([0, 1, -1, 50].map((northM) => createFix(northM))).sampleCount).toBe(3);
});

test("does not improve the accuracy with the number of fixes", () => {
  expect(averageFixes(Array(100).fill(createFix(0, 4))).accuracyM).toBe(4);
});

test("reports the scatter when it exceeds the median accuracy", () => {
  expect(averageFixes([createFix(-6), createFix(6)]).accuracyM).toBeCloseTo(6, 3);
});

test("averages longitudes across ±180°", () => {
  const fixes = [179.99999, -179.99999].map((lon) => ({ lat: 10, lon, accuracyM: 3 }));
  expect(Math.abs(averageFixes(fixes).lon)).toBeCloseTo(180, 7);
});

test("does not take one outlier for a departure", () => {
  expect(averageFixes([0, 0, 0, 0, 50].map((northM) => createFix(northM))).hasDeparted).toBe(false);
});
