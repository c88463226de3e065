import fs from "node:fs";
import path from "node:path";

import el from "../../../src/i18n/el";
import en from "../../../src/i18n/en";

const SOURCE_DIRECTORY = path.join(__dirname, "../../../src");
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function flattenCatalogue(catalogue, prefix = "") {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(catalogue) {
  return Object.fromEntries(
    flattenCatalogue(catalogue).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

/** Returns a pattern for the key of each `t()` call; an interpolated part matches any segment. */
function listKeyPatterns() {
  const source = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js"))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
    .join("\n");
  return Array.from(
    source.matchAll(/\bt\(\s*(?:"([^"]+)"|`([^`]+)`)/g),
    (match) => new RegExp(`^${(match[1] ?? match[2]).replace(/\$\{[^}]+\}/g, "[^.]+")}$`),
  );
}

const keys = flattenCatalogue(en).map(([key]) => key.replace(PLURAL_SUFFIX, ""));
const keyPatterns = listKeyPatterns();

test("Greek has the same keys and placeholders as English", () => {
  expect(listPlaceholders(el)).toEqual(listPlaceholders(en));
});

test("every key is used", () => {
  expect(keys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test("every used key exists", () => {
  expect(keyPatterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
});
