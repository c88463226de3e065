import { resolvePhase } from "../../../src/features/stakeout/guidance";

test.each([
  ["far", 10.1, 3, "far"],
  ["far", 10, 3, "near"],
  ["far", 24, 8, "near"],
  ["near", 15, 3, "near"],
  ["near", 15.1, 3, "far"],
  ["near", 3.1, 3, "near"],
  ["near", 3, 3, "arrived"],
  ["arrived", 4.5, 3, "arrived"],
  ["arrived", 4.6, 3, "near"],
])(
  "from %s at %d m with accuracy %d m, the phase is %s",
  (phase, distanceM, accuracyM, expected) => {
    expect(resolvePhase(phase, distanceM, accuracyM)).toBe(expected);
  },
);
