import { DOMParser } from "@xmldom/xmldom";
import fs from "node:fs";
import path from "node:path";

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from "./expoCli.mjs";

/** Generates the native projects in a temporary copy, and resolves to its directory. */
export async function generateNativeProjects({ mapsKey, platform }) {
  const directory = createTemporaryDirectory();
  for (const name of ["app.config.js", "package.json", "assets"]) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  const modulesPath = path.join(PROJECT_ROOT, "node_modules");
  fs.symlinkSync(modulesPath, path.join(directory, "node_modules"), "junction");
  await runExpo(["prebuild", "--no-install", "--platform", platform], { cwd: directory, mapsKey });
  return directory;
}

export function readXml(filePath) {
  return new DOMParser().parseFromString(fs.readFileSync(filePath, "utf8"), "text/xml");
}

export function findElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

function parsePlistValue(element) {
  const children = Array.from(element.childNodes).filter((node) => node.tagName !== undefined);
  switch (element.tagName) {
    case "dict":
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.tagName === "key"
            ? [[child.textContent, parsePlistValue(children[index + 1])]]
            : [],
        ),
      );
    case "array":
      return children.map(parsePlistValue);
    case "true":
    case "false":
      return element.tagName === "true";
    default:
      return element.textContent;
  }
}

export function readPlist(filePath) {
  return parsePlistValue(findElements(readXml(filePath), "dict")[0]);
}

/** Returns the release manifests of the installed packages, which Gradle merges into the app's. */
export function readLibraryManifests() {
  const lockFile = JSON.parse(fs.readFileSync(path.join(PROJECT_ROOT, "package-lock.json")));
  return Object.keys(lockFile.packages)
    .flatMap((packagePath) =>
      ["android", "ReactAndroid"].map((androidDirectory) =>
        path.join(PROJECT_ROOT, packagePath, androidDirectory, "src/main/AndroidManifest.xml"),
      ),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map(readXml);
}
