import { convertEgsa87ToWgs84 } from "../../geodesy/egsa87";
import { createCodedError } from "../codedError";
import {
  CRS_AXES,
  isInAxisRange,
  MAX_MARKERS_PER_FILE,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  roundDegrees,
} from "../limits";
import { parseCoordinateValue } from "../parseCoordinates";
import { SKIP_REASON_TEMPLATES } from "../skipReasons";

/** Bounds the memory that the list of skipped rows takes. */
const MAX_SKIPPED_COUNT = 50_000;
const MAX_VALUE_LENGTH = 40;

function shortenText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}

/** Validates points and gathers the result of one import. Every reader goes through it. */
export function createMarkerCollector({ formatDefaultTitle, swapAxes }) {
  const markers = [];
  const skipped = [];
  let shortenedCount = 0;

  /** `code` is a key of SKIP_REASON_TEMPLATES. */
  function addSkipped(line, code, offendingValue = "") {
    if (skipped.length === MAX_SKIPPED_COUNT) {
      throw createCodedError("TOO_MANY_MARKERS", `more than ${MAX_SKIPPED_COUNT} rows skipped`);
    }
    const value = shortenText(String(offendingValue).trim(), MAX_VALUE_LENGTH).replace(/\s/g, " ");
    const reason = SKIP_REASON_TEMPLATES[code].replace("{{value}}", () => value);
    skipped.push({ line, code, value, reason });
  }

  /** Returns the validated number, or null after recording why the point is skipped. */
  function readCoordinate(line, source, axis) {
    const value = typeof source === "number" ? source : parseCoordinateValue(source, axis);
    if (value !== null && isInAxisRange(value, axis)) return value;
    if (value !== null) addSkipped(line, `${axis.toUpperCase()}_OUT_OF_RANGE`, source);
    else addSkipped(line, `${axis.toUpperCase()}_${source.trim() ? "INVALID" : "MISSING"}`, source);
    return null;
  }

  function createMarker(point, x, y) {
    const title = point.title.trim() || formatDefaultTitle(markers.length + 1);
    const note = point.note.trim();
    if (title.length > MAX_TITLE_LENGTH || note.length > MAX_NOTE_LENGTH) shortenedCount += 1;

    const isGrid = point.crs === "EGSA87";
    const position = isGrid
      ? convertEgsa87ToWgs84({ easting: x, northing: y })
      : { lat: y, lon: x };
    const marker = {
      title: shortenText(title, MAX_TITLE_LENGTH),
      note: shortenText(note, MAX_NOTE_LENGTH),
      lat: roundDegrees(position.lat),
      lon: roundDegrees(position.lon),
      sourceCrs: point.crs,
    };
    if (Number.isFinite(point.elevationM)) marker.elevationM = point.elevationM;
    if (isGrid) {
      marker.sourceEasting = x;
      marker.sourceNorthing = y;
    }
    return marker;
  }

  /**
   * Adds `{ line, title, note, crs, x, y, elevationM? }` as a marker, or skips it with a reason.
   * `x` and `y` are numbers, or text to parse.
   */
  function addPoint(point) {
    const axes = CRS_AXES[point.crs];
    const y = readCoordinate(point.line, swapAxes ? point.x : point.y, axes.y);
    if (y === null) return;
    const x = readCoordinate(point.line, swapAxes ? point.y : point.x, axes.x);
    if (x === null) return;
    if (markers.length === MAX_MARKERS_PER_FILE) {
      throw createCodedError("TOO_MANY_MARKERS", `more than ${MAX_MARKERS_PER_FILE} markers`);
    }
    markers.push(createMarker(point, x, y));
  }

  return { addPoint, addSkipped, getResult: () => ({ markers, skipped, shortenedCount }) };
}
