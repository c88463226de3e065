import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parseMarkerFile } from "../../../src/formats/parseMarkerFile";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../fixtures/import");

export const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter(
  (fileName) => !fileName.endsWith(".expected.json"),
);

export function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
}

export function parseBytes(bytes, options) {
  return parseMarkerFile({ fileName: "points", bytes: new Uint8Array(bytes), ...options });
}

export function parseText(text, options) {
  return parseBytes(Buffer.from(text), options);
}

export function createKml(placemarks) {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks}</Document></kml>`;
}

export function createPlacemark(children, coordinates = "23.7275,37.9838") {
  return `<Placemark>${children}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;
}

export function createMarker(fields) {
  return {
    id: "marker-1",
    title: "Well",
    note: "",
    lat: 37.9838,
    lon: 23.7275,
    sourceCrs: "WGS84",
    createdAt: "2026-03-03T10:00:00.000Z",
    updatedAt: "2026-03-03T10:00:00.000Z",
    origin: "manual",
    ...fields,
  };
}
