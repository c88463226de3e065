// A cell that holds a whole position: well-known text (WKT), or a pair such as "37.98, 23.72".
import { isInAxisRange } from "../../limits";
import { parseCoordinatePair } from "../../parseCoordinates";
import { parseDecimal } from "../../parseNumbers";

const WKT_PATTERN =
  /^(?:SRID=(\d+);)?((?:MULTI)?(?:POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION) ?(ZM|Z|M)? *(?=\(|EMPTY$)/i;
const LON_FIRST_NAME_PATTERN = /(?:lon[a-z]{0,6}|lng)[^a-z]{0,3}lat|\bx[^a-z]{0,3}y\b/i;
const SUPPORTED_SRIDS = ["4326", "2100"];

function parseWktPosition(positionText, dimensions) {
  const values = positionText.trim().split(/\s+/).map(parseDecimal);
  if (values.length < 2 || values.length > 4 || values.includes(null)) return null;
  const [x, y, z] = values;
  const crs = isInAxisRange(x, "lon") ? "WGS84" : "EGSA87";
  return { crs, x, y, elevationM: dimensions === "M" ? undefined : z };
}

function parseWkt(text, [prefix, srid, type, dimensions]) {
  if (!/POINT$/i.test(type)) return { skipCode: "NOT_A_POINT", value: type };
  if (srid && !SUPPORTED_SRIDS.includes(srid)) {
    return { skipCode: "UNSUPPORTED_CRS", value: `EPSG:${srid}` };
  }
  const positionTexts = text.slice(prefix.length).replace(/[()]/g, "").split(",");
  const points = positionTexts.map((position) => parseWktPosition(position, dimensions));
  const hasValidCount = points.length === 1 || /^MULTI/i.test(type);
  return text.endsWith(")") && hasValidCount && !points.includes(null)
    ? { points }
    : { skipCode: "INVALID_POSITION", value: text };
}

export function isWktCell(cell) {
  return WKT_PATTERN.test(cell.trim()) && cell.trim().endsWith(")");
}

/**
 * Returns `{ points: [{ crs, x, y, elevationM? }] }` or `{ skipCode, value }`. A pair of degrees is
 * latitude first, unless `columnName` gives the other order.
 */
export function parsePositionCell(cell, columnName = "") {
  const text = cell.trim();
  if (text === "") return { skipCode: "NO_COORDINATES" };
  const wktMatch = WKT_PATTERN.exec(text);
  if (wktMatch) return parseWkt(text, wktMatch);
  const pair = parseCoordinatePair(text);
  if (!pair) return { skipCode: "INVALID_POSITION", value: text };
  const { crs, lat, lon, easting, northing } = pair;
  if (crs === "EGSA87") return { points: [{ crs, x: easting, y: northing }] };
  const isLonFirst = LON_FIRST_NAME_PATTERN.test(columnName) && !/[NS]/i.test(text);
  return { points: [isLonFirst ? { crs, x: lat, y: lon } : { crs, x: lon, y: lat }] };
}
