// The editor's position is `{ crs, first, second, basePosition }`: two text fields in one system,
// and the exact position that they were last filled from. While the texts are unedited, that
// position is saved as it is, without conversion or validation.
import { DEGREE_DECIMALS, isInAxisRange, roundDegrees } from "../../formats/limits";
import { parseCoordinateValue } from "../../formats/parseCoordinates";
import { convertEgsa87ToWgs84, hasGridPosition, resolveGridPosition } from "../../geodesy/egsa87";

const GRID_DECIMALS = 3;

/** The axes of the `first` and `second` field. */
export const FIELD_AXES = { WGS84: ["lat", "lon"], EGSA87: ["easting", "northing"] };
export const EMPTY_TEXTS = { first: "", second: "" };

/** Lists every position field of a marker, so that saving one also clears its predecessor's. */
export function createPosition({ lat, lon, sourceCrs = "WGS84", ...details }) {
  const { sourceEasting, sourceNorthing, accuracyM, sampleCount } = details;
  return {
    lat: roundDegrees(lat),
    lon: roundDegrees(lon),
    sourceCrs,
    sourceEasting,
    sourceNorthing,
    accuracyM: accuracyM == null ? undefined : Number(accuracyM.toFixed(2)),
    sampleCount,
  };
}

/** Formats `coordinates`, which has the two axes of `crs`, without trailing zeros. */
export function formatFieldTexts(coordinates, crs) {
  const decimalCount = crs === "EGSA87" ? GRID_DECIMALS : DEGREE_DECIMALS;
  const [first, second] = FIELD_AXES[crs].map((axis) =>
    coordinates[axis].toFixed(decimalCount).replace(/\.?0+$/, ""),
  );
  return { first, second };
}

/** Returns empty texts when the position is outside the EGSA87 input range. */
function formatPositionTexts(position, crs) {
  if (crs === "WGS84") return formatFieldTexts(position, crs);
  const grid = resolveGridPosition(position);
  const isInRange =
    hasGridPosition(position) && FIELD_AXES.EGSA87.every((axis) => isInAxisRange(grid[axis], axis));
  return isInRange ? formatFieldTexts(grid, crs) : EMPTY_TEXTS;
}

/** Fills the fields in `preferredCrs`, or in WGS84 when EGSA87 cannot hold the position. */
export function createPositionFields(basePosition, preferredCrs) {
  const crs =
    formatPositionTexts(basePosition, preferredCrs) === EMPTY_TEXTS ? "WGS84" : preferredCrs;
  return { crs, ...formatPositionTexts(basePosition, crs), basePosition };
}

export function isBasePositionShown({ crs, first, second, basePosition }) {
  if (!basePosition || first === "") return false;
  const baseTexts = formatPositionTexts(basePosition, crs);
  return first === baseTexts.first && second === baseTexts.second;
}

/** Returns the position to save, or null while a field is invalid. */
export function resolvePosition(fields) {
  if (isBasePositionShown(fields)) return fields.basePosition;
  const axes = FIELD_AXES[fields.crs];
  const values = [fields.first, fields.second].map((text, index) =>
    parseCoordinateValue(text, axes[index]),
  );
  if (values.some((value, index) => value === null || !isInAxisRange(value, axes[index]))) {
    return null;
  }
  if (fields.crs === "WGS84") return createPosition({ lat: values[0], lon: values[1] });
  const [easting, northing] = values;
  return createPosition({
    ...convertEgsa87ToWgs84({ easting, northing }),
    sourceCrs: "EGSA87",
    sourceEasting: easting,
    sourceNorthing: northing,
  });
}

/** Converts a valid position to `crs`. Invalid text stays, since it may be meant for `crs`. */
export function switchCrs(fields, crs) {
  const { first, second } = fields;
  const basePosition =
    first === "" && second === "" ? fields.basePosition : resolvePosition(fields);
  return basePosition
    ? { crs, ...formatPositionTexts(basePosition, crs), basePosition }
    : { crs, first, second, basePosition: fields.basePosition };
}
