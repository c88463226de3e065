import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from "./expoCli.mjs";

const outputDirectory = createTemporaryDirectory();
// --no-bytecode: the Hermes compiler is not available for every CPU architecture.
await runExpo(
  [
    ...["export", "--platform", "android", "--platform", "ios"],
    ...["--no-bytecode", "--source-maps", "--output-dir", outputDirectory],
  ],
  { cwd: PROJECT_ROOT },
);

const readJson = (filePath) => JSON.parse(fs.readFileSync(path.join(outputDirectory, filePath)));

/** Returns the paths of the bundled modules. Each starts with "/", the project root. */
function readModulePaths(platform) {
  const bundlePath = readJson("metadata.json").fileMetadata[platform].bundle;
  return readJson(`${bundlePath}.map`).sources;
}

for (const platform of ["android", "ios"]) {
  const modulePaths = readModulePaths(platform);
  const findModules = (pattern) => modulePaths.filter((modulePath) => pattern.test(modulePath));

  test(`the ${platform} bundle holds the app and its native adapters`, () => {
    assert.ok(modulePaths.includes("/src/App.js"));
    assert.ok(modulePaths.includes("/src/services/index.js"));
  });

  test(`the ${platform} bundle holds nothing from dev/, test/ or bench/`, () => {
    assert.deepEqual(findModules(/^\/(dev|test|bench)\//), []);
  });

  test(`the ${platform} bundle holds none of the preview's libraries`, () => {
    assert.deepEqual(findModules(/\/node_modules\/(leaflet|react-native-web)\//), []);
  });
}
