import {
  formatAccuracy,
  formatBearing,
  formatDistance,
  formatFineDistance,
} from "../../../src/i18n/formatQuantities";

const withNoBreakSpace = (text) => text.replace(" ", "\u00a0");

test.each([
  [0, "metric", "0 m"],
  [999.4, "metric", "999 m"],
  [999.6, "metric", "1.00 km"],
  [1234, "metric", "1.23 km"],
  [5, "imperial", "16 ft"],
  [1000, "imperial", "3281 ft"],
  [1609.1, "imperial", "5279 ft"],
  [1609.3, "imperial", "1.00 mi"],
])("formats %d m in %s units as %s", (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(withNoBreakSpace(expected));
});

test.each([
  [20.84, "20.8 m"],
  [99.96, "100 m"],
])("formats the stake-out distance %d m as %s", (distanceM, expected) => {
  expect(formatFineDistance(distanceM, "metric")).toBe(withNoBreakSpace(expected));
});

test("rounds an accuracy up", () => {
  expect(formatAccuracy(3.2, "metric")).toBe(withNoBreakSpace("±4 m"));
});

test("formats a bearing that rounds to 360° as 000°", () => {
  expect(formatBearing(359.7)).toBe("000°");
});
