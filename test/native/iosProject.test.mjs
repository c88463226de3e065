import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { generateNativeProjects, readPlist } from "./nativeProject.mjs";

const MAPS_KEY = "test-maps-key";
const USAGE_KEYS = [
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
];

const directory = await generateNativeProjects({ platform: "ios", mapsKey: MAPS_KEY });
const appDirectory = path.join(directory, "ios/Orosimo");
const infoPlist = readPlist(path.join(appDirectory, "Info.plist"));
const openedUtis = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);

function readLocalizedText(languageCode, key) {
  const filePath = path.join(appDirectory, `Supporting/${languageCode}.lproj/InfoPlist.strings`);
  return fs.readFileSync(filePath, "utf8").match(new RegExp(`^${key} = "(.+)";$`, "m"))?.[1];
}

test("location is requested only while the app is in use", () => {
  const locationKeys = Object.keys(infoPlist).filter((key) => key.startsWith("NSLocation"));
  assert.deepEqual(locationKeys, ["NSLocationWhenInUseUsageDescription"]);
});

test("the app has no background mode", () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

for (const key of USAGE_KEYS) {
  test(`${key} is the app's own English text`, () => {
    assert.match(infoPlist[key], /^Orosimo /);
    assert.equal(readLocalizedText("en", key), infoPlist[key]);
  });

  test(`${key} has a Greek text`, () => {
    assert.match(readLocalizedText("el", key), /\p{Script=Greek}/u);
  });
}

for (const extension of ["kml", "kmz", "gpx", "geojson"]) {
  test(`the app declares and opens .${extension} files`, () => {
    const declaration = infoPlist.UTImportedTypeDeclarations.find((type) =>
      type.UTTypeTagSpecification["public.filename-extension"].includes(extension),
    );
    assert.ok(openedUtis.includes(declaration.UTTypeIdentifier));
  });
}

for (const uti of ["public.comma-separated-values-text", "public.plain-text"]) {
  test(`the app opens ${uti}`, () => {
    assert.ok(openedUtis.includes(uti));
  });
}

test("an opened file arrives as a copy", () => {
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
});

test("Info.plist does not hold the Android Maps key", () => {
  assert.doesNotMatch(JSON.stringify(infoPlist), new RegExp(MAPS_KEY));
});

test("the appearance follows the system", () => {
  assert.equal(infoPlist.UIUserInterfaceStyle, "Automatic");
});

test("no device rotates to landscape", () => {
  const orientations = Object.entries(infoPlist)
    .filter(([key]) => key.startsWith("UISupportedInterfaceOrientations"))
    .flatMap(([, values]) => values);
  assert.doesNotMatch(orientations.join(), /Landscape/);
});
