import { unzipSync } from "fflate";

import { createCodedError } from "../codedError";
import { MAX_FILE_BYTES } from "../limits";
import { decodeText } from "./decodeText";
import { readXml } from "./readXml";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** macOS adds a metadata entry called "._name.kml" beside each file. */
const KML_ENTRY_PATTERN = /(?:^|\/)(?!\._)[^/]*\.kml$/i;

export function isZipArchive(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function extractKmlEntries(bytes) {
  let inflatedByteCount = 0;
  function selectEntry({ name, size, originalSize }) {
    if (!KML_ENTRY_PATTERN.test(name)) return false;
    inflatedByteCount += Math.max(size, originalSize);
    return inflatedByteCount <= MAX_FILE_BYTES;
  }

  let entries;
  try {
    entries = unzipSync(bytes, { filter: selectEntry });
  } catch (error) {
    throw createCodedError("MALFORMED_FILE", `ZIP error: ${error.message}`);
  }
  if (inflatedByteCount > MAX_FILE_BYTES) {
    throw createCodedError(
      "FILE_TOO_LARGE",
      `KML entries inflate to ${inflatedByteCount} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }
  return Object.values(entries);
}

export async function readKmz(bytes, context) {
  const entries = extractKmlEntries(bytes);
  if (entries.length === 0) {
    throw createCodedError("UNSUPPORTED_FORMAT", "ZIP archive has no .kml entry");
  }
  for (const entryBytes of entries) {
    await context.scheduler.yieldIfDue();
    await readXml(await decodeText(entryBytes, context), context);
  }
  return { format: "kmz" };
}
