import { isInAxisRange } from "../formats/limits";

const SCHEMA_VERSION = 1;

/** Starts every serialized record. JSON escapes quotes, so it cannot occur inside a string. */
const RECORD_PREFIX = '{"id":';

/** A record is flat, so it ends at the first closing brace outside a string. */
const RECORD_REST_PATTERN = /^(?:"(?:[^"\\]|\\.)*"|[^"}])*\}/;
const VERSION_PATTERN = /^\{"schemaVersion":(\d+)/;

function isOptional(value, type) {
  return value === undefined || typeof value === type;
}

function isValidMarker(record) {
  return (
    typeof record?.id === "string" &&
    typeof record.title === "string" &&
    typeof record.note === "string" &&
    typeof record.createdAt === "string" &&
    typeof record.updatedAt === "string" &&
    typeof record.lat === "number" &&
    typeof record.lon === "number" &&
    isInAxisRange(record.lat, "lat") &&
    isInAxisRange(record.lon, "lon") &&
    isOptional(record.groupName, "string") &&
    isOptional(record.foundAt, "string") &&
    isOptional(record.elevationM, "number") &&
    isOptional(record.accuracyM, "number") &&
    isOptional(record.sourceEasting, "number") &&
    typeof record.sourceNorthing === typeof record.sourceEasting
  );
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the records that are still complete in truncated or otherwise invalid JSON. */
function extractCompleteRecords(text) {
  return text
    .split(RECORD_PREFIX)
    .slice(1)
    .map((fragment) => parseJson(RECORD_PREFIX + (RECORD_REST_PATTERN.exec(fragment)?.[0] ?? "")));
}

export function serializeMarkerRecords(markers) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, markers });
}

/**
 * Returns the valid markers of a stored value, and its `status`: "absent", "intact", "corrupt"
 * (some or all of it is unreadable) or "newer" (written by a later release).
 */
export function parseMarkerRecords(text) {
  if (text === undefined) return { status: "absent", markers: [] };
  const value = parseJson(text);
  const hasRecords = Array.isArray(value?.markers);
  const records = hasRecords ? value.markers : extractCompleteRecords(text);
  const markers = records.filter(isValidMarker);
  const version = value?.schemaVersion ?? Number(VERSION_PATTERN.exec(text)?.[1]);
  if (version > SCHEMA_VERSION) return { status: "newer", markers };
  const isIntact = hasRecords && version === SCHEMA_VERSION && markers.length === records.length;
  return { status: isIntact ? "intact" : "corrupt", markers };
}
