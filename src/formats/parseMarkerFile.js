import { createCodedError } from "./codedError";
import { decodeText } from "./import/decodeText";
import { createMarkerCollector } from "./import/markerCollector";
import { readGeoJson } from "./import/readGeoJson";
import { isZipArchive, readKmz } from "./import/readKmz";
import { readXml } from "./import/readXml";
import { readTable } from "./import/table/readTable";
import { MAX_FILE_BYTES } from "./limits";
import { createScheduler } from "./scheduler";

const XML_START_PATTERN = /^\s*<(?:[?!]|[a-z][\w:.-]*(?:\s|\/?>\s*(?:<|$)))/i;
const JSON_START_PATTERN = /^\s*(?:\{\s*["}]|\[\s*[{\]])/;

/** Each reader adds to `context.collector` and returns `{ format, crs?, table? }`. */
async function readContent(bytes, context) {
  if (isZipArchive(bytes)) return readKmz(bytes, context);
  const text = await decodeText(bytes, context);
  if (XML_START_PATTERN.test(text)) return readXml(text, context);
  if (JSON_START_PATTERN.test(text)) return readGeoJson(text, context);
  return readTable(text, context);
}

/**
 * Reads a KML, KMZ, GPX, GeoJSON or text file, detected by content. docs/file-formats.md describes
 * the options, the result and the error codes.
 */
export async function parseMarkerFile({
  fileName,
  bytes,
  encoding,
  overrides = {},
  formatDefaultTitle = (number) => `Imported ${number}`,
  onProgress,
  signal,
}) {
  if (bytes.length > MAX_FILE_BYTES) {
    throw createCodedError(
      "FILE_TOO_LARGE",
      `${fileName} has ${bytes.length} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }
  const scheduler = createScheduler({ onProgress, signal });
  const collector = createMarkerCollector({ formatDefaultTitle, swapAxes: overrides.swapAxes });
  const reading = await readContent(bytes, { encoding, overrides, scheduler, collector });
  onProgress?.(1);
  return { crs: "WGS84", table: null, ...reading, ...collector.getResult() };
}
