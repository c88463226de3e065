import { parseMarkerFile } from "../../formats/parseMarkerFile";
import { SETTING_CHOICES } from "../../storage/settingsStorage";

const NON_ASCII_PATTERN = /[^\0-\x7f]/;
const SAMPLE_TEXT_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

/** Returns some titles, notes or headers that differ between the legacy encodings. */
function extractSample({ markers, table }) {
  const texts = [
    ...markers.map((marker) => marker.title),
    ...markers.map((marker) => marker.note),
    ...(table?.columns ?? []).flatMap((column) => [column.name, column.sample]),
  ];
  const distinctTexts = new Set(texts.filter((text) => NON_ASCII_PATTERN.test(text)));
  return [...distinctTexts].slice(0, SAMPLE_TEXT_COUNT).join(", ").slice(0, MAX_SAMPLE_LENGTH);
}

async function parseLegacyFile(options, legacyEncoding) {
  const outcomes = {};
  const encodingSamples = {};
  for (const encoding of SETTING_CHOICES.legacyEncoding) {
    outcomes[encoding] = await settleParse({ ...options, encoding });
    encodingSamples[encoding] = outcomes[encoding].result
      ? extractSample(outcomes[encoding].result)
      : "";
  }
  const isEncodingRelevant = Object.values(outcomes).some((outcome) => outcome.result);
  return { ...outcomes[legacyEncoding], ...(isEncodingRelevant && { encodingSamples }) };
}

function settleParse(options) {
  return parseMarkerFile(options).then(
    (result) => ({ result }),
    (error) => ({ error }),
  );
}

/**
 * Reads and parses `source`. Resolves to `{ result }` or `{ error }`, with `encodingSamples` when
 * the file is in a legacy code page and was read as `legacyEncoding`.
 */
export async function loadPreview(source, legacyEncoding, parseOptions) {
  let bytes;
  try {
    bytes = await source.readBytes();
  } catch (error) {
    return { error };
  }
  const options = { ...parseOptions, fileName: source.fileName, bytes };
  const outcome = await settleParse(options);
  return outcome.error?.code === "ENCODING_REQUIRED"
    ? parseLegacyFile(options, legacyEncoding)
    : outcome;
}
