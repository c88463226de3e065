// A preview URL lists scenario names, at most one of each kind: ?scenario=walking,sample,offline
import { computeDestination } from "../../src/geodesy/greatCircle";
import { createRandom } from "../createRandom";
import { ATHENS } from "../fakes/createFakeLocationSource";
import { createPopulatedStorage } from "../fakes/createFakeStorage";
import { generateMarkers, SAMPLE_MARKERS } from "../sampleMarkers";
import { addNoise, createApproachFixes } from "../scriptedWalks";

const TARGET = SAMPLE_MARKERS.find((marker) => marker.title === "K3");
const APPROACH_FIXES = createApproachFixes(TARGET);
const random = createRandom(1987);

function createMovingScenario(label, speedMs, courseDeg) {
  return {
    label,
    getFix: (elapsedS) => ({
      ...computeDestination(ATHENS, courseDeg, speedMs * elapsedS),
      speedMs,
      courseDeg,
    }),
    getHeading: (elapsedS) => ({ headingDeg: courseDeg + 8 * Math.sin(elapsedS) }),
  };
}

/** `getFix` and `getHeading` return the fields that differ from standing in Athens, or null. */
export const LOCATION_SCENARIOS = {
  standing: { label: "Standing in Athens" },
  noisy: { label: "Standing, noisy fixes", getFix: () => addNoise(ATHENS, 1.2, random) },
  walking: createMovingScenario("Walking", 1.4, 42),
  driving: createMovingScenario("Driving at 30 km/h", 30 / 3.6, 120),
  approach: {
    label: "Approaching K3 from 80 m",
    getFix: (elapsedS) => APPROACH_FIXES[Math.min(elapsedS, APPROACH_FIXES.length - 1)],
  },
  near: { label: "7 m from K3", getFix: () => computeDestination(TARGET, 200, 7) },
  arrived: { label: "At K3", getFix: () => computeDestination(TARGET, 200, 2) },
  searching: { label: "Searching for a fix", getFix: () => null },
  poor: { label: "Poor fix", getFix: () => ({ accuracyM: 38 }) },
  stale: { label: "Stale fix", getFix: (elapsedS) => (elapsedS < 2 ? {} : null) },
  unreliable: { label: "Unreliable compass", getHeading: () => ({ accuracyLevel: "unreliable" }) },
  noCompass: { label: "No compass", getHeading: () => null },
  outside: { label: "Outside Greece", getFix: () => ({ lat: 48.8584, lon: 2.2945 }) },
  denied: { label: "Permission denied", access: "denied" },
  servicesOff: { label: "Location services off", access: "servicesOff" },
  approximate: {
    label: "Approximate permission",
    access: "approximate",
    getFix: () => ({ accuracyM: 2000 }),
  },
};

function createSampleStorage(markers = SAMPLE_MARKERS) {
  return createPopulatedStorage({ markers, settings: { displayCrs: "EGSA87" } });
}

function createDamagedStorage() {
  const storage = createSampleStorage();
  storage.primary.set("markers", storage.primary.getString("markers").slice(0, -40));
  return storage;
}

/** These live in memory, so they never replace what is saved in the browser. */
export const DATA_SCENARIOS = {
  saved: { label: "Saved in this browser" },
  empty: { label: "No markers", createStorage: () => createPopulatedStorage() },
  sample: { label: "Sample markers", createStorage: () => createSampleStorage() },
  large: {
    label: "5,000 markers",
    createStorage: () => createSampleStorage(generateMarkers(5000)),
  },
  full: {
    label: "50,000 markers",
    createStorage: () => createSampleStorage(generateMarkers(50_000)),
  },
  damaged: { label: "Damaged storage", createStorage: createDamagedStorage },
};

export const FAULT_SCENARIOS = {
  none: { label: "None" },
  offline: { label: "Offline" },
  noMapsKey: { label: "No Maps key" },
  diskFull: { label: "Disk full" },
  noSharing: { label: "Sharing unavailable" },
  slowDevice: { label: "Slow prompts and files" },
  renderError: { label: "Render error" },
};

/** Returns the name of `scenarios` that `scenarioNames` lists, or its first name. */
export function selectScenarioName(scenarios, scenarioNames) {
  return scenarioNames.find((name) => name in scenarios) ?? Object.keys(scenarios)[0];
}
