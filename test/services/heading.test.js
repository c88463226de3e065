import { activeWatches, emitError, emitValue } from "expo-location";

import { locationSource } from "../../src/services/location";
import { testOnAndroid, testOnIos } from "./platform";

jest.mock("expo-location", () => require("./mocks/expoLocation"));

const onHeading = jest.fn();
let stopWatch;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getLastHeading = () => onHeading.mock.lastCall[0];
const getAllHeadingsDeg = () => onHeading.mock.calls.map(([heading]) => heading.headingDeg);

/** Emits one compass reading, then lets `durationMs` pass. */
async function emitReading(reading, durationMs = 2000) {
  emitValue({ trueHeading: 45, magHeading: 40, accuracy: 3, ...reading });
  await advanceTime(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  activeWatches.clear();
  stopWatch = locationSource.watchHeading(onHeading);
});
afterEach(() => stopWatch());

describe("conversion", () => {
  test("reports the true heading", async () => {
    await emitReading({ trueHeading: 45 });
    expect(getLastHeading()).toMatchObject({ headingDeg: 45, isTrueNorth: true });
  });

  test("falls back to the magnetic heading, and says so", async () => {
    await emitReading({ trueHeading: -1, magHeading: 40 });
    expect(getLastHeading()).toMatchObject({ headingDeg: 40, isTrueNorth: false });
  });

  testOnAndroid("normalizes a negative true heading under westerly declination", async () => {
    await emitReading({ trueHeading: -8, magHeading: 2 });
    expect(getLastHeading()).toMatchObject({ headingDeg: 352, isTrueNorth: true });
  });

  testOnIos("treats any negative true heading as missing", async () => {
    await emitReading({ trueHeading: -8, magHeading: 2 });
    expect(getLastHeading()).toMatchObject({ headingDeg: 2, isTrueNorth: false });
  });

  testOnIos("drops a reading with a negative magnetic heading", async () => {
    await emitReading({ trueHeading: -1, magHeading: -1 });
    expect(onHeading).not.toHaveBeenCalled();
  });

  test.each([
    [-1, "unreliable"],
    [0, "unreliable"],
    [1, "low"],
    [2, "medium"],
    [3, "high"],
  ])("reports accuracy %i as %s", async (accuracy, accuracyLevel) => {
    await emitReading({ accuracy });
    expect(getLastHeading().accuracyLevel).toBe(accuracyLevel);
  });
});

describe("smoothing", () => {
  test("does not smooth the first reading", async () => {
    await emitReading({ trueHeading: 180 });
    expect(getAllHeadingsDeg()).toEqual([180]);
  });

  test("damps jitter of ±5° to less than ±2°", async () => {
    await emitReading({ trueHeading: 90 });
    for (const trueHeading of [95, 85, 95, 85, 95, 85]) {
      await emitReading({ trueHeading }, 50);
    }
    const deviationsDeg = getAllHeadingsDeg().map((headingDeg) => Math.abs(headingDeg - 90));
    expect(Math.max(...deviationsDeg)).toBeLessThan(2);
  });

  test("reaches the last reading without further events", async () => {
    await emitReading({ trueHeading: 10 });
    await emitReading({ trueHeading: 170 });
    expect(getLastHeading().headingDeg).toBe(170);
  });

  test("turns through north, not through south", async () => {
    await emitReading({ trueHeading: 350 });
    await emitReading({ trueHeading: 10 });
    const isNearNorth = (deg) => (deg >= 350 && deg < 360) || (deg >= 0 && deg <= 10);
    expect(getAllHeadingsDeg().filter((headingDeg) => !isNearNorth(headingDeg))).toEqual([]);
  });

  test("never blends a magnetic heading into a true one", async () => {
    await emitReading({ trueHeading: -1, magHeading: 40 });
    await emitReading({ trueHeading: 45 });
    expect(getAllHeadingsDeg()).toEqual([40, 45]);
  });

  test("emits at most 20 headings a second", async () => {
    for (let readingIndex = 0; readingIndex < 100; readingIndex += 1) {
      await emitReading({ trueHeading: readingIndex }, 10);
    }
    expect(onHeading).toHaveBeenCalledTimes(20);
  });

  test("stops its timer at rest", async () => {
    await emitReading({ trueHeading: 10 });
    await emitReading({ trueHeading: 170 });
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("subscription", () => {
  test("emits nothing without a compass", async () => {
    await advanceTime(60_000);
    expect(onHeading).not.toHaveBeenCalled();
  });

  test("delivers headings again after a stream error", async () => {
    emitError();
    await advanceTime(1000);
    await emitReading({ trueHeading: 45 });
    expect(getAllHeadingsDeg()).toEqual([45]);
  });

  test("shares one native watch between listeners", () => {
    const stopSecondWatch = locationSource.watchHeading(jest.fn());
    const watchCount = activeWatches.size;
    stopSecondWatch();
    expect(watchCount).toBe(1);
  });

  test("keeps serving one listener after another leaves", async () => {
    locationSource.watchHeading(jest.fn())();
    await emitReading({ trueHeading: 45 });
    expect(getAllHeadingsDeg()).toEqual([45]);
  });

  test("removes the native watch with the last listener", async () => {
    stopWatch();
    await advanceTime(0);
    expect(activeWatches.size).toBe(0);
  });

  test("stops its timer with the last listener", async () => {
    await emitReading({ trueHeading: 45 }, 0);
    stopWatch();
    expect(jest.getTimerCount()).toBe(0);
  });
});
