// Usage: npm run screenshots [-- PATTERN]. Writes screenshots/<variant>/<state>.png.
import fs from "node:fs";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

import { buildSync } from "esbuild";

import { startPreviewBrowser } from "../browser/previewBrowser.mjs";
import { createDriver } from "./driver.mjs";
import { FILE_STATES } from "./fileStates.mjs";
import { MAP_STATES } from "./mapStates.mjs";
import { MARKER_STATES } from "./markerStates.mjs";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../screenshots", import.meta.url));
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const VARIANTS = {
  light: { ...LARGE_PHONE, colorScheme: "light", locale: "en" },
  dark: { ...LARGE_PHONE, colorScheme: "dark", locale: "en" },
  greek: { ...SMALL_PHONE, colorScheme: "light", locale: "el" },
};

/** Bundles the app's catalogues for Node, so that a step finds its control in any language. */
function loadCreateI18n() {
  const outfile = `${OUTPUT_DIRECTORY}/.i18n.cjs`;
  const entryPoint = fileURLToPath(new URL("../../src/i18n/createI18n.js", import.meta.url));
  buildSync({ entryPoints: [entryPoint], outfile, bundle: true, format: "cjs" });
  const { createI18n } = createRequire(import.meta.url)(outfile);
  fs.rmSync(outfile);
  return createI18n;
}

async function captureState(preview, variantName, t, [stateName, [scenario, runSteps]]) {
  const { insets, ...contextOptions } = VARIANTS[variantName];
  const { page, errors } = await preview.openPage(scenario, {
    ...contextOptions,
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
  });
  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.reload();
    const driver = createDriver(page, t);
    await driver.wait(900);
    await runSteps?.(driver);
    await page.mouse.move(0, 0);
    await driver.wait(600);
    if (errors.length > 0 && !scenario.includes("renderError"))
      throw new Error(errors[0].split("\n")[0]);
  } catch (error) {
    console.error(`${variantName}/${stateName}: ${error.message}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png` });
  await page.context().close();
}

const statePattern = new RegExp(process.argv[2] ?? "");
const states = Object.entries({ ...MAP_STATES, ...MARKER_STATES, ...FILE_STATES }).filter(
  ([stateName]) => statePattern.test(stateName),
);
const createI18n = loadCreateI18n();
const preview = await startPreviewBrowser();
await Promise.all(
  Object.entries(VARIANTS).map(async ([variantName, { locale }]) => {
    const { t } = createI18n(locale);
    for (const state of states) await captureState(preview, variantName, t, state);
  }),
);
await preview.close();
console.log(`Wrote ${states.length} states per variant to ${OUTPUT_DIRECTORY}`);
