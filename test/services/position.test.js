import { Accuracy, activeWatches, emitError, emitValue, watchPositionAsync } from "expo-location";
import { Platform } from "react-native";

import { locationSource } from "../../src/services/location";
import { testOnAndroid, testOnIos } from "./platform";

jest.mock("expo-location", () => require("./mocks/expoLocation"));

const START_TIME_MS = 1_800_000_000_000;
const COORDS = {
  latitude: 37.9838,
  longitude: 23.7275,
  accuracy: 3.5,
  altitude: 120,
  altitudeAccuracy: 6,
  speed: 1.5,
  heading: 42,
};
const MISSING_VALUE = Platform.select({ android: 0, ios: -1 });

const onFix = jest.fn();
let stopWatch;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getWatchCount = () => watchPositionAsync.mock.calls.length;
const getLastFix = () => onFix.mock.lastCall[0];

function emitLocation({ ageMs = 0, ...coords } = {}) {
  emitValue({ coords: { ...COORDS, ...coords }, timestamp: Date.now() - ageMs });
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS });
  jest.clearAllMocks();
  activeWatches.clear();
  stopWatch = locationSource.watchPosition(onFix);
});
afterEach(() => stopWatch());

test("requests a fix every second, without a distance filter or a dialog", () => {
  expect(watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

describe("conversion", () => {
  test("converts a complete location", () => {
    emitLocation();
    expect(getLastFix()).toEqual({
      lat: 37.9838,
      lon: 23.7275,
      accuracyM: 3.5,
      altitudeM: 120,
      speedMs: 1.5,
      courseDeg: 42,
      provider: "unknown",
      satellitesUsed: null,
      timestamp: START_TIME_MS,
    });
  });

  test("reports an accuracy of 0 as null", () => {
    emitLocation({ accuracy: 0 });
    expect(getLastFix().accuracyM).toBeNull();
  });

  test("reports an altitude without accuracy as null", () => {
    emitLocation({ altitude: 0, altitudeAccuracy: MISSING_VALUE });
    expect(getLastFix().altitudeM).toBeNull();
  });

  test("reports a missing course as null", () => {
    emitLocation({ heading: MISSING_VALUE });
    expect(getLastFix().courseDeg).toBeNull();
  });

  testOnIos("keeps a course of due north", () => {
    emitLocation({ heading: 0 });
    expect(getLastFix().courseDeg).toBe(0);
  });

  testOnIos("reports a negative speed as null", () => {
    emitLocation({ speed: -1 });
    expect(getLastFix().speedMs).toBeNull();
  });

  test("keeps a speed of 0", () => {
    emitLocation({ speed: 0 });
    expect(getLastFix().speedMs).toBe(0);
  });
});

describe("filtering", () => {
  test("drops an old first fix", () => {
    emitLocation({ ageMs: 60_000 });
    expect(onFix).not.toHaveBeenCalled();
  });

  test("stamps later fixes with the time of receipt when the phone's clock is wrong", async () => {
    emitLocation({ ageMs: 60_000 });
    await advanceTime(1000);
    emitLocation({ ageMs: 60_000 });
    expect(getLastFix().timestamp).toBe(START_TIME_MS + 1000);
  });

  test("drops a repeated fix", async () => {
    emitLocation();
    await advanceTime(1000);
    emitLocation({ ageMs: 1000 });
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  testOnIos("drops a fix with a negative accuracy", () => {
    emitLocation({ accuracy: -1 });
    expect(onFix).not.toHaveBeenCalled();
  });
});

describe("recovery", () => {
  test("delivers fixes again after a stream error", async () => {
    emitError();
    await advanceTime(1000);
    emitLocation();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test("removes the failed watch", async () => {
    emitError();
    await advanceTime(1000);
    expect(activeWatches.size).toBe(1);
  });

  test("retries a rejected watch", async () => {
    watchPositionAsync.mockRejectedValueOnce(new Error("Location request rejected"));
    emitError();
    await advanceTime(3000);
    emitLocation();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test("waits longer after a second error in a row", async () => {
    emitError();
    await advanceTime(1000);
    emitError();
    await advanceTime(1999);
    expect(getWatchCount()).toBe(2);
  });

  test("resets the backoff after a fix", async () => {
    emitError();
    await advanceTime(1000);
    emitLocation();
    emitError();
    await advanceTime(1000);
    expect(getWatchCount()).toBe(3);
  });

  test("does not restart while fixes arrive", async () => {
    for (let fixIndex = 0; fixIndex < 30; fixIndex += 1) {
      emitLocation();
      await advanceTime(1000);
    }
    expect(getWatchCount()).toBe(1);
  });

  testOnIos("restarts after 10 s without a fix", async () => {
    await advanceTime(10_000);
    expect(getWatchCount()).toBe(2);
  });

  testOnAndroid("does not interrupt a long satellite search", async () => {
    await advanceTime(120_000);
    expect(getWatchCount()).toBe(1);
  });
});

describe("unsubscribing", () => {
  test("removes a watch that has not finished starting", async () => {
    stopWatch();
    await advanceTime(0);
    expect(activeWatches.size).toBe(0);
  });

  test("delivers nothing from that moment on", () => {
    stopWatch();
    emitLocation();
    expect(onFix).not.toHaveBeenCalled();
  });

  test("cancels a pending restart", async () => {
    emitError();
    stopWatch();
    await advanceTime(60_000);
    expect(getWatchCount()).toBe(1);
  });
});
