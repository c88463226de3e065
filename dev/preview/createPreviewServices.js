import { StaticAdBanner } from "../../src/components/StaticAdBanner";
import { createFakeBackButton } from "../fakes/createFakeBackButton";
import { createFakeLocationSource } from "../fakes/createFakeLocationSource";
import { createFakeNetwork } from "../fakes/createFakeNetwork";
import {
  BROWSER_CLIPBOARD,
  BROWSER_FILES,
  BROWSER_LOCALE,
  BROWSER_SHARE,
  createBrowserStorage,
} from "./browserServices";
import { LEAFLET_MAP } from "./leafletMap";
import {
  DATA_SCENARIOS,
  FAULT_SCENARIOS,
  LOCATION_SCENARIOS,
  selectScenarioName,
} from "./scenarios";

const TICKS_PER_SECOND = 10;
const SLOW_DEVICE_DELAY_MS = 4000;

function startLocationScenario({
  access = "granted",
  getFix = () => ({}),
  getHeading = () => ({}),
}) {
  const locationSource = createFakeLocationSource({ access, requestResult: access });
  let tickCount = 0;
  setInterval(() => {
    if (locationSource.countWatchers() === 0) return;
    const elapsedS = tickCount / TICKS_PER_SECOND;
    tickCount += 1;
    const fix = Number.isInteger(elapsedS) ? getFix(elapsedS) : null;
    const heading = getHeading(elapsedS);
    if (fix) locationSource.emitFix(fix);
    if (heading) locationSource.emitHeading(heading);
  }, 1000 / TICKS_PER_SECOND);
  return locationSource;
}

/** The Escape key is Android's back button. */
function createEscapeBackButton() {
  const backButton = createFakeBackButton();

  window.addEventListener("keydown", ({ key }) => key === "Escape" && backButton.pressButton());
  return backButton;
}

function addDelay(asyncFunction) {
  return () =>
    new Promise((resolve) => setTimeout(resolve, SLOW_DEVICE_DELAY_MS)).then(asyncFunction);
}

function createRejection(code) {
  return () => Promise.reject(Object.assign(new Error(`Simulated failure ${code}`), { code }));
}

/** Each entry returns the services that a fault scenario replaces. */
const FAULT_OVERRIDES = {
  offline: () => ({ network: createFakeNetwork({ isOnline: false }) }),
  noMapsKey: () => ({ map: { isAvailable: false } }),
  diskFull({ storage, files }) {
    const failWrite = () => {
      throw new Error("Simulated full disk");
    };
    return {
      storage: { ...storage, primary: { ...storage.primary, set: failWrite } },
      files: { ...files, writeCacheFile: createRejection("ENOSPC") },
    };
  },
  noSharing() {
    const rejectSharing = createRejection("SHARING_UNAVAILABLE");
    return { share: { shareFile: rejectSharing, shareMessage: rejectSharing } };
  },
  slowDevice: ({ locationSource, files }) => ({
    locationSource: { ...locationSource, requestAccess: addDelay(locationSource.requestAccess) },
    files: {
      ...files,
      pickFile: () =>
        files.pickFile().then((file) => file && { ...file, readBytes: addDelay(file.readBytes) }),
    },
  }),
  renderError: () => ({
    AdBanner() {
      throw new Error("Simulated render error");
    },
  }),
};

export function createPreviewServices(scenarioNames) {
  const location = LOCATION_SCENARIOS[selectScenarioName(LOCATION_SCENARIOS, scenarioNames)];
  const data = DATA_SCENARIOS[selectScenarioName(DATA_SCENARIOS, scenarioNames)];
  const services = {
    map: LEAFLET_MAP,
    locationSource: startLocationScenario(location),
    storage: (data.createStorage ?? createBrowserStorage)(),
    files: BROWSER_FILES,
    share: BROWSER_SHARE,
    network: createFakeNetwork(),
    clipboard: BROWSER_CLIPBOARD,
    haptics: { playPulse: () => console.info("Haptic pulse") },
    keepAwake: { acquireLock: () => () => {} },
    backButton: createEscapeBackButton(),
    locale: BROWSER_LOCALE,
    AdBanner: StaticAdBanner,
  };
  const createOverrides = FAULT_OVERRIDES[selectScenarioName(FAULT_SCENARIOS, scenarioNames)];
  return { ...services, ...createOverrides?.(services) };
}
