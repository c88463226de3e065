import { createFakeLocationSource } from "../../../dev/fakes/createFakeLocationSource";
import { selectValidFix } from "../../../src/context/locationSelectors";
import { createLocationStore } from "../../../src/context/locationStore";

let source;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  source = createFakeLocationSource();
  store = createLocationStore(source);
  store.start();
  await jest.advanceTimersByTimeAsync(0);
});

test.each([
  [{ accuracyM: 20 }, 0, true],
  [{ accuracyM: 20.1 }, 0, false],
  [{ accuracyM: null }, 0, false],
  [{ provider: "network" }, 0, false],
  [{}, 4999, true],
  [{}, 5000, false],
])("classifies the fix %j at age %i ms as valid: %s", (fields, ageMs, expected) => {
  source.emitFix(fields);
  jest.advanceTimersByTime(ageMs);
  expect(selectValidFix(store.getState()) !== null).toBe(expected);
});

test("keeps the last position while it is stale", () => {
  source.emitFix({ lat: 38 });
  jest.advanceTimersByTime(60_000);
  expect(store.getState().fix.lat).toBe(38);
});

test("detects that location services were turned off", async () => {
  source.emitFix();
  source.setAccess("servicesOff");
  await jest.advanceTimersByTimeAsync(5000);
  expect(store.getState()).toMatchObject({ access: "servicesOff", fix: null });
});

test("resumes watching when location services are turned on again", async () => {
  source.setAccess("servicesOff");
  await jest.advanceTimersByTimeAsync(5000);
  source.setAccess("granted");
  await jest.advanceTimersByTimeAsync(5000);
  expect(source.countWatchers()).toBe(2);
});

test("does not subscribe twice when started twice", async () => {
  store.start();
  await jest.advanceTimersByTimeAsync(0);
  expect(source.countWatchers()).toBe(2);
});

test("shows no calibration hint for a brief unreliable level", () => {
  source.emitHeading({ accuracyLevel: "unreliable" });
  jest.advanceTimersByTime(1000);
  source.emitHeading({ accuracyLevel: "high" });
  jest.advanceTimersByTime(2000);
  expect(store.getState().needsCalibration).toBe(false);
});
