import { createEmitter } from "./createEmitter";

export const ATHENS = { lat: 37.9838, lon: 23.7275 };

/** The `locationSource` service, with functions that script its access, fixes and headings. */
export function createFakeLocationSource({ access = "granted", requestResult = "granted" } = {}) {
  const fixes = createEmitter();
  const headings = createEmitter();
  let currentAccess = access;

  return {
    getAccess: async () => currentAccess,
    async requestAccess() {
      currentAccess = requestResult;
      return currentAccess;
    },
    /** Acts as a user who turns location on in the system settings. */
    async openSettings() {
      currentAccess = "granted";
    },
    watchPosition: fixes.subscribe,
    watchHeading: headings.subscribe,

    setAccess(nextAccess) {
      currentAccess = nextAccess;
    },
    countWatchers: () => fixes.countListeners() + headings.countListeners(),
    emitFix: (fields) =>
      fixes.emit({
        ...ATHENS,
        accuracyM: 3,
        altitudeM: null,
        speedMs: 0,
        courseDeg: null,
        provider: "unknown",
        satellitesUsed: null,
        timestamp: Date.now(),
        ...fields,
      }),
    emitHeading: (fields) =>
      headings.emit({ headingDeg: 42, isTrueNorth: true, accuracyLevel: "high", ...fields }),
  };
}
