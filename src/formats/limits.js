// The limits that the editor, the importer and storage share.

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_GROUP_NAME_LENGTH = 80;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_MARKERS_PER_FILE = 5000;
export const MAX_STORED_MARKERS = 50_000;
export const DEGREE_DECIMALS = 8;

/** In every file reader, x is the longitude or easting, and y the latitude or northing. */
export const CRS_AXES = {
  WGS84: { x: "lon", y: "lat" },
  EGSA87: { x: "easting", y: "northing" },
};

export const AXIS_RANGES = {
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  easting: { min: 100_000, max: 900_000 },
  northing: { min: 3_800_000, max: 4_700_000 },
};

/** `axis` is a key of AXIS_RANGES. NaN is never in range. */
export function isInAxisRange(value, axis) {
  return value >= AXIS_RANGES[axis].min && value <= AXIS_RANGES[axis].max;
}

const DEGREE_SCALE = 10 ** DEGREE_DECIMALS;

/** Rounds a latitude or longitude to DEGREE_DECIMALS. Adding 0 turns -0 into 0. */
export function roundDegrees(valueDeg) {
  return Math.round(valueDeg * DEGREE_SCALE) / DEGREE_SCALE + 0;
}
