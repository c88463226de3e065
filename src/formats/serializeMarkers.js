import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

import { hasGridPosition } from "../geodesy/egsa87";
import { writeCsv, writeEgsa87Csv } from "./export/writeCsv";
import { DXF_ENCODING, writeDxf } from "./export/writeDxf";
import { writeGeoJson } from "./export/writeGeoJson";
import { writeGpx } from "./export/writeGpx";
import { writeKml } from "./export/writeKml";
import { createScheduler } from "./scheduler";

const FORMATS = {
  kml: { write: writeKml, extension: "kml", mimeType: "application/vnd.google-earth.kml+xml" },
  csv: { write: writeCsv, extension: "csv", mimeType: "text/csv" },
  egsa87Csv: { write: writeEgsa87Csv, extension: "csv", mimeType: "text/csv", isGrid: true },
  dxf: {
    write: writeDxf,
    encode: createSinglebyteEncoder(DXF_ENCODING),
    extension: "dxf",
    mimeType: "image/vnd.dxf",
    isGrid: true,
  },
  gpx: { write: writeGpx, extension: "gpx", mimeType: "application/gpx+xml" },
  geojson: { write: writeGeoJson, extension: "geojson", mimeType: "application/geo+json" },
};

function selectWritableMarkers(markers, format) {
  return FORMATS[format].isGrid ? markers.filter(hasGridPosition) : markers;
}

/** Returns how many of `markers` an EGSA87 `format` leaves out because they are outside Greece. */
export function countOmittedMarkers({ markers, format }) {
  return markers.length - selectWritableMarkers(markers, format).length;
}

/** `format` is a key of FORMATS. Resolves to `{ bytes, extension, mimeType }`. */
export async function serializeMarkers({ markers, format }) {
  const { write, encode = utf8fromStringLoose, extension, mimeType } = FORMATS[format];
  const text = await write(selectWritableMarkers(markers, format), createScheduler());
  return { bytes: encode(text), extension, mimeType };
}
