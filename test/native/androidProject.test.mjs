import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";

import { runExpo } from "./expoCli.mjs";
import {
  findElements,
  generateNativeProjects,
  readLibraryManifests,
  readXml,
} from "./nativeProject.mjs";

const MAPS_KEY = "test-maps-key";

const [directoryWithKey, directoryWithoutKey] = await Promise.all([
  generateNativeProjects({ platform: "android", mapsKey: MAPS_KEY }),
  generateNativeProjects({ platform: "android" }),
]);

const getName = (element) => element.getAttribute("android:name");

function readManifest(directory) {
  return readXml(path.join(directory, "android/app/src/main/AndroidManifest.xml"));
}

function readManifestMapsKey(directory) {
  return findElements(readManifest(directory), "meta-data")
    .find((element) => getName(element) === "com.google.android.geo.API_KEY")
    ?.getAttribute("android:value");
}

/** Evaluates app.config.js as Gradle does when it embeds the config in the app. */
async function readMapsKeyFlag(directory, mapsKey) {
  const json = await runExpo(["config", "--type", "public", "--json"], { cwd: directory, mapsKey });
  return JSON.parse(json).extra.hasAndroidMapsKey;
}

function readIntentFilters() {
  return findElements(readManifest(directoryWithKey), "intent-filter").map((filter) => {
    const getDataValues = (attribute) =>
      findElements(filter, "data").flatMap((data) => data.getAttribute(attribute) ?? []);
    return {
      actions: findElements(filter, "action").map(getName),
      categories: findElements(filter, "category").map(getName),
      schemes: getDataValues("android:scheme"),
      mimeTypes: getDataValues("android:mimeType"),
    };
  });
}

test("the merged manifest has no dangerous permission but foreground location", () => {
  const elements = [readManifest(directoryWithKey), ...readLibraryManifests()].flatMap((manifest) =>
    findElements(manifest, "uses-permission"),
  );
  const removedNames = elements
    .filter((element) => element.getAttribute("tools:node") === "remove")
    .map(getName);
  const names = new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));
  assert.deepEqual([...names].sort(), [
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
});

test("the manifest holds the key from GOOGLE_MAPS_API_KEY", () => {
  assert.equal(readManifestMapsKey(directoryWithKey), MAPS_KEY);
});

test("the manifest holds no key without GOOGLE_MAPS_API_KEY", () => {
  assert.equal(readManifestMapsKey(directoryWithoutKey), undefined);
});

test("the map is available when only prebuild had the key", async () => {
  assert.equal(await readMapsKeyFlag(directoryWithKey, ""), true);
});

test("the map is unavailable when the key was set only after prebuild", async () => {
  assert.equal(await readMapsKeyFlag(directoryWithoutKey, MAPS_KEY), false);
});

for (const mimeType of [
  "application/vnd.google-earth.kml+xml",
  "application/vnd.google-earth.kmz",
  "application/gpx+xml",
  "application/geo+json",
  "text/csv",
  "text/plain",
  "application/octet-stream",
]) {
  test(`the app opens content of type ${mimeType}`, () => {
    const filter = readIntentFilters().find(({ mimeTypes }) => mimeTypes.includes(mimeType));
    assert.deepEqual(filter.actions, ["android.intent.action.VIEW"]);
    assert.ok(filter.categories.includes("android.intent.category.DEFAULT"));
    assert.ok(filter.schemes.includes("content"));
  });
}

test("the development client's scheme has a filter without a MIME type", () => {
  const linkFilters = readIntentFilters().filter(({ mimeTypes }) => mimeTypes.length === 0);
  assert.ok(linkFilters.some(({ schemes }) => schemes.includes("exp+orosimo")));
});

test("the activity is locked to portrait", () => {
  const [activity] = findElements(readManifest(directoryWithKey), "activity");
  assert.equal(activity.getAttribute("android:screenOrientation"), "portrait");
});
