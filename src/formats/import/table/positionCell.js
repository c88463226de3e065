// A cell that holds a whole position: well-known text (WKT), or a pair such as "37.98, 23.72".
import { isInAxisRange } from "../../limits";
import { parseCoordinatePair } from "../../parseCoordinates";
import { parseDecimal } from "../../parseNumbers";

const WKT_PATTERN =
  /^(?:SRID=(\d+);)?((?:MULTI)?(?:POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION) ?(ZM|Z|M)? *(?=\(|EMPTY$)/i;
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
  return WKT_PATTERN.test(cell.trim());
}

/** Returns `{ points: [{ crs, x, y, elevationM? }] }` or `{ skipCode, value }`. */
export function parsePositionCell(cell) {
  const text = cell.trim();
  if (text === "") return { skipCode: "NO_COORDINATES" };
  const wktMatch = WKT_PATTERN.exec(text);
  if (wktMatch) return parseWkt(text, wktMatch);
  const pair = parseCoordinatePair(text);
  if (!pair) return { skipCode: "INVALID_POSITION", value: text };
  return { points: [{ crs: pair.crs, x: pair.lon ?? pair.easting, y: pair.lat ?? pair.northing }] };
}
