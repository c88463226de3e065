import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createEmitter } from "../../dev/fakes/createEmitter";
import { createFakeBackButton } from "../../dev/fakes/createFakeBackButton";
import { createFakeLocationSource } from "../../dev/fakes/createFakeLocationSource";
import { createFakeNetwork } from "../../dev/fakes/createFakeNetwork";
import { createPopulatedStorage } from "../../dev/fakes/createFakeStorage";
import { App } from "../../src/App";
import { StaticAdBanner } from "../../src/components/StaticAdBanner";
import { createFakeMap } from "./createFakeMap";
import { advanceTime } from "./userActions";

function createFakeServices(storage) {
  const incomingFiles = createEmitter();
  const releaseWakeLock = jest.fn();
  return {
    map: createFakeMap(),
    locationSource: createFakeLocationSource(),
    storage,
    files: {
      pickFile: jest.fn(async () => null),
      subscribeToIncomingFiles: incomingFiles.subscribe,
      emitIncomingFile: incomingFiles.emit,
      writeCacheFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
    },
    share: { shareFile: jest.fn(async () => {}), shareMessage: jest.fn(async () => {}) },
    network: createFakeNetwork(),
    clipboard: { getText: jest.fn(async () => ""), setText: jest.fn(async () => {}) },
    haptics: { playPulse: jest.fn() },
    keepAwake: { acquireLock: jest.fn(() => releaseWakeLock), releaseWakeLock },
    backButton: createFakeBackButton(),
    locale: { getLanguageCodes: () => ["en"] },
    AdBanner: StaticAdBanner,
  };
}

/**
 * Renders the whole app after its intro, with `markers` and `settings` stored. Any other option
 * replaces the service of that name. Resolves to the services and the device's actions.
 */
export async function renderApp({ markers, settings, ...serviceOverrides } = {}) {
  const storage = createPopulatedStorage({ markers, settings });
  const services = { ...createFakeServices(storage), ...serviceOverrides };
  const appStates = createEmitter();
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_, listener) => ({ remove: appStates.subscribe(listener) }));

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime();
  }

  async function runOnDevice(action) {
    await act(async () => action());
    await advanceTime();
  }

  await launchApp();
  return {
    ...services,
    emitFix: (fields) => runOnDevice(() => services.locationSource.emitFix(fields)),
    emitHeading: (fields) => runOnDevice(() => services.locationSource.emitHeading(fields)),
    pressBackButton: () => runOnDevice(services.backButton.pressButton),
    setAppState: (appState) => runOnDevice(() => appStates.emit(appState)),
    runOnDevice,
    readStoredMarkers: () => JSON.parse(services.storage.primary.getString("markers")).markers,
    async restart() {
      screen.unmount();
      await launchApp();
    },
  };
}
