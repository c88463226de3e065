import { AXIS_RANGES, isInAxisRange } from "./limits";
import { parseDegrees, parseGridMeters } from "./parseNumbers";

export { parseDecimal } from "./parseNumbers";

const MAX_PAIR_LENGTH = 120;
const GEO_LINK_PATTERN = /^geo:([-+\d.]+),([-+\d.]+)(?:,[-+\d.]+)?(;[^?]*)?(?:\?(.*))?$/i;
const GEO_QUERY_PATTERN = /(?:^|&)q=([-+\d.]+)(?:,|%2C)(?: |%20)?([-+\d.]+)(?:$|[ (&%])/i;
const SEPARATOR_PATTERN = /\s*[,;·/]\s*|\s+|(?<=["″'′°][NS])(?=\d)/g;
const GRID_LABEL_PATTERN = /^[ENXYΕΝΧΥΨ]\s*[:=]?|[ENΕΝ]$/i;
const LAT_LABEL_PATTERN = /^(?:φ|lat(?:itude)?)\s*[:=]?/i;
const LON_LABEL_PATTERN = /^(?:λ|lng|lon(?:g|gitude)?)\s*[:=]?/i;
const NUMBERS_ONLY_PATTERN = /^[-+−\d.,;\s]+$/;

/**
 * Parses one coordinate, without a range check or rounding. `axis` is "lat", "lon", "easting" or
 * "northing". Returns null unless the whole text is a value of that axis.
 */
export function parseCoordinateValue(text, axis) {
  return axis === "lat" || axis === "lon" ? parseDegrees(text, axis) : parseGridMeters(text);
}

/** The easting may exceed its range, so that the caller can name the problem. */
function isGridPosition(easting, northing) {
  return (
    isInAxisRange(northing, "northing") &&
    easting >= AXIS_RANGES.easting.min &&
    easting < AXIS_RANGES.northing.min
  );
}

/** The latitude may exceed its range, so that the caller can name the problem. */
function parseDegreePosition(latText, lonText) {
  const lat = parseDegrees(latText, "lat");
  const lon = lat === null ? null : parseDegrees(lonText, "lon");
  return lon !== null && isInAxisRange(lat, "lon") && isInAxisRange(lon, "lon")
    ? { lat, lon }
    : null;
}

/**
 * Interprets two values of unknown system and order. Magnitude orders an easting and a northing.
 * Degrees are latitude first, unless hemisphere letters say otherwise.
 * Returns `{ position, isXFirst }`, where x is the longitude or easting, or null.
 */
export function identifyPosition(firstText, secondText) {
  const first = parseGridMeters(firstText);
  const second = parseGridMeters(secondText);
  if (isGridPosition(first, second)) {
    return { position: { crs: "EGSA87", easting: first, northing: second }, isXFirst: true };
  }
  if (isGridPosition(second, first)) {
    return { position: { crs: "EGSA87", easting: second, northing: first }, isXFirst: false };
  }
  const latFirstPosition = parseDegreePosition(firstText, secondText);
  const position = latFirstPosition ?? parseDegreePosition(secondText, firstText);
  return position && { position: { crs: "WGS84", ...position }, isXFirst: !latFirstPosition };
}

function parseGeoLink([, latText, lonText, parameters = "", query = ""]) {
  if (/;crs=(?!wgs84)/i.test(parameters)) return null;
  const queryMatch = GEO_QUERY_PATTERN.exec(query);
  const position = queryMatch
    ? parseDegreePosition(queryMatch[1], queryMatch[2])
    : parseDegreePosition(latText, lonText);
  // In "geo:0,0?q=Athens" the position is a placeholder.
  const isPlaceholder = !queryMatch && /(^|&)q=/.test(query) && !position?.lat && !position?.lon;
  return position && !isPlaceholder ? { crs: "WGS84", ...position } : null;
}

/** Rejects "37.98,23,95" and "37.98 23 43", whose third number is more likely an elevation. */
function hasSameNotation(firstText, secondText) {
  const text = firstText + secondText;
  if (text.includes(".") && text.includes(",")) return false;
  const hasSameComponentCount = firstText.split(/\s+/).length === secondText.split(/\s+/).length;
  return hasSameComponentCount || !NUMBERS_ONLY_PATTERN.test(text);
}

function parseSplitPair(firstText, secondText) {
  const gridPosition = identifyPosition(
    firstText.replace(GRID_LABEL_PATTERN, ""),
    secondText.replace(GRID_LABEL_PATTERN, ""),
  )?.position;
  if (gridPosition?.crs === "EGSA87") return gridPosition;
  if (!hasSameNotation(firstText, secondText)) return null;
  const latText = firstText.replace(LAT_LABEL_PATTERN, "");
  return identifyPosition(latText, secondText.replace(LON_LABEL_PATTERN, ""))?.position ?? null;
}

/**
 * Parses text that holds both coordinates. Returns `{ crs: "WGS84", lat, lon }`,
 * `{ crs: "EGSA87", easting, northing }`, or null when the text is a single value or can be split
 * in more than one way. The caller checks the ranges.
 */
export function parseCoordinatePair(text) {
  const geoLinkMatch = GEO_LINK_PATTERN.exec(text.trim());
  if (geoLinkMatch) return parseGeoLink(geoLinkMatch);
  if (text.length > MAX_PAIR_LENGTH) return null;

  const pairText = text.trim().replace(/^\((.*)\)$/, "$1");
  const isSingleValue = Object.keys(AXIS_RANGES).some(
    (axis) => parseCoordinateValue(pairText, axis) !== null,
  );
  if (isSingleValue) return null;

  // In "1 40,33 27,19" the commas are decimal marks.
  const hasDecimalCommas = NUMBERS_ONLY_PATTERN.test(pairText) && /\s/.test(pairText);
  const positions = Array.from(pairText.matchAll(SEPARATOR_PATTERN))
    .filter(([separator]) => separator !== "," || !hasDecimalCommas)
    .map(({ 0: separator, index }) =>
      parseSplitPair(pairText.slice(0, index), pairText.slice(index + separator.length)),
    )
    .filter(Boolean);
  return positions.length === 1 ? positions[0] : null;
}
