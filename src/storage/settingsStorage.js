import { parseJson } from "./markerRecords";

const SETTINGS_KEY = "settings";
const SCHEMA_VERSION = 1;

export const RING_RADII_M = [5, 10, 25, 50, 100, 250, 500, 1000];

/** The first choice is the default. */
export const SETTING_CHOICES = {
  units: ["metric", "imperial"],
  mapType: ["normal", "hybrid"],
  displayCrs: ["WGS84", "EGSA87"],
  theme: ["system", "light", "dark"],
  language: ["system", "en", "el"],
  sortOrder: ["updated", "distance", "title"],
  legacyEncoding: ["windows-1253", "windows-1252"],
  lockCenter: [true, false],
  hasCompletedIntro: [false, true],
};

const SETTING_DEFINITIONS = {
  ...Object.fromEntries(
    Object.entries(SETTING_CHOICES).map(([name, choices]) => [
      name,
      { defaultValue: choices[0], isValid: (value) => choices.includes(value) },
    ]),
  ),
  rings: {
    defaultValue: [10, 25, 100],
    isValid: (value) => Array.isArray(value) && value.every((item) => RING_RADII_M.includes(item)),
  },
  speedLimitKmh: { defaultValue: 20, isValid: (value) => Number.isFinite(value) && value > 0 },
  hiddenGroupNames: { defaultValue: [], isValid: Array.isArray },
  lastGroupName: { defaultValue: "", isValid: (value) => typeof value === "string" },
};

export function createSettingsStorage({ primary }) {
  let isReadOnly = false;

  function readStoredSettings() {
    try {
      return parseJson(primary.getString(SETTINGS_KEY));
    } catch {
      return undefined;
    }
  }

  return {
    /** A missing or invalid setting takes its default and leaves the others as stored. */
    loadSettings() {
      const stored = readStoredSettings();
      isReadOnly = stored?.schemaVersion > SCHEMA_VERSION;
      return Object.fromEntries(
        Object.entries(SETTING_DEFINITIONS).map(([name, { defaultValue, isValid }]) => [
          name,
          isValid(stored?.[name]) ? stored[name] : defaultValue,
        ]),
      );
    },

    /** Returns whether the settings were written. */
    saveSettings(settings) {
      if (isReadOnly) return false;
      try {
        primary.set(SETTINGS_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...settings }));
        return true;
      } catch {
        return false;
      }
    },
  };
}
