import { normalizeBearing, normalizeSignedAngle } from "../../../src/geodesy/angles";
import {
  computeBearing,
  computeDestination,
  computeDistance,
} from "../../../src/geodesy/greatCircle";
import vectors from "../../fixtures/geodesyVectors.json";

describe.each(vectors.greatCircle)("from $from to $to", ({ from, to, distanceM, bearingDeg }) => {
  test("computes the distance within 1 mm of GeographicLib", () => {
    expect(Math.abs(computeDistance(from, to) - distanceM)).toBeLessThan(0.001);
  });

  test("computes the bearing of GeographicLib", () => {
    expect(normalizeSignedAngle(computeBearing(from, to) - bearingDeg)).toBeCloseTo(0, 4);
  });

  test("reaches the destination from the bearing and distance", () => {
    expect(computeDistance(computeDestination(from, bearingDeg, distanceM), to)).toBeLessThan(0.1);
  });
});

test("normalizes a negative bearing", () => {
  expect(normalizeBearing(-10)).toBe(350);
});

test("returns the shorter turn across north", () => {
  expect(normalizeSignedAngle(10 - 350)).toBe(20);
});
