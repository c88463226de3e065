// Each state is [scenario, steps]. The steps receive the driver of driver.mjs.

function measure(mode, titles) {
  return async (driver) => {
    await driver.press("map.measure");
    await driver.press(`measure.mode.${mode}`);
    for (const title of titles) await driver.pressPin(title);
  };
}

async function openStakeout(driver) {
  await driver.openMarkers();
  await driver.press("stakeout.title", { title: "K3" });
}

export const MAP_STATES = {
  intro: ["saved"],
  "intro-pending": ["saved,slowDevice", (driver) => driver.press("intro.continue")],
  "map-valid-fix": ["sample"],
  "map-hybrid-wgs84": [
    "sample",
    async (driver) => {
      await driver.changeSetting("crs.WGS84");
      await driver.press("map.hybrid");
    },
  ],
  "map-searching": ["empty,searching"],
  "map-poor-fix": ["sample,poor"],
  "map-stale-fix": ["sample,stale", (driver) => driver.wait(6500)],
  "map-denied-offline": ["sample,denied,offline"],
  "map-services-off": ["sample,servicesOff", (driver) => driver.pressDisabled("map.addHere")],
  "map-tooltip": ["sample,denied", (driver) => driver.pressDisabled("map.share")],
  "map-approximate": ["sample,approximate"],
  "map-no-key": ["sample,noMapsKey"],
  "map-no-compass": ["sample,noCompass"],
  "map-calibration": ["sample,unreliable", (driver) => driver.wait(2000)],
  "map-speed-warning": ["sample,driving"],
  "map-outside-greece": ["sample,outside"],
  "map-callout": ["sample", (driver) => driver.pressPin("K3")],
  "map-callout-long-note": ["sample", (driver) => driver.pressPin("Well")],
  "map-clusters": ["large,searching"],
  "map-sharing": ["sample", (driver) => driver.press("map.share")],
  "measure-from-me-empty": ["sample", measure("fromMe", [])],
  "measure-from-me": ["sample", measure("fromMe", ["K3"])],
  "measure-two-points-empty": ["sample,denied", measure("twoPoints", [])],
  "measure-two-points": ["sample", measure("twoPoints", ["K2", "K3"])],
  "measure-area-empty": ["sample", measure("area", [])],
  "measure-area": ["sample", measure("area", ["K1", "K2", "K3", "K4"])],
  "measure-area-crossed": ["sample", measure("area", ["K1", "K3", "K2", "K4"])],
  "stakeout-far": ["sample", openStakeout],
  "stakeout-near": ["sample,near", openStakeout],
  "stakeout-arrived": ["sample,arrived", openStakeout],
  "stakeout-no-fix": ["sample,poor", openStakeout],
  "stakeout-no-compass": ["sample,noCompass", openStakeout],
  "stakeout-all-found": [
    "sample",
    async (driver) => {
      await openStakeout(driver);
      await driver.press("stakeout.markFound");
      await driver.press("stakeout.continue");
      await driver.press("stakeout.markFound");
    },
  ],
  settings: ["sample", (driver) => driver.press("tabs.settings")],
  "settings-notes": [
    "damaged",
    async (driver) => {
      await driver.press("tabs.settings");
      await driver.scrollTo("recovery.shareCaption");
    },
  ],
  "render-error": ["sample,renderError"],
};
