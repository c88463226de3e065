import { createFakeStorage } from "../../../dev/fakes/createFakeStorage";
import { createSettingsStorage } from "../../../src/storage/settingsStorage";
import V1_SETTINGS from "../../fixtures/storage/settings-v1.json";

function createStorage(settings) {
  return createSettingsStorage(
    createFakeStorage({ primary: { settings: JSON.stringify(settings) } }),
  );
}

test("opens the version 1 sample whole", () => {
  expect({ schemaVersion: 1, ...createStorage(V1_SETTINGS).loadSettings() }).toEqual(V1_SETTINGS);
});

test("replaces only an invalid setting by its default", () => {
  const settings = createStorage({ ...V1_SETTINGS, units: "furlongs" }).loadSettings();
  expect(settings).toMatchObject({ units: "metric", mapType: "hybrid" });
});

test("does not overwrite newer settings", () => {
  const storage = createStorage({ ...V1_SETTINGS, schemaVersion: 2 });
  expect(storage.saveSettings(storage.loadSettings())).toBe(false);
});
