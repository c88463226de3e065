import { convertDescriptionToNote } from "../description";
import { parseDecimal } from "../parseNumbers";

const RECORD_NAMES = new Set(["placemark"]);
const TEXT_NAMES = new Set(["name", "description", "coordinates", "altitudemode"]);
const OTHER_GEOMETRY_PATTERN = /(?:linestring|linearring|polygon|track|model)$/i;

/** Splits "lon,lat[,alt]" or "lon lat [alt]". Returns null for anything but one position. */
function splitPosition(coordinates) {
  const values = coordinates.split(coordinates.includes(",") ? "," : /\s+/);
  if (values.length < 2 || values.length > 4) return null;
  if (values.some((value) => value.trim() && parseDecimal(value) === null)) return null;
  // Four values are a position with an extra value, unless they come from two decimal commas.
  if (values.length === 4 && !values[0].includes(".")) return null;
  return values;
}

/** Programs write altitude 0 for "none", and a height above the ground is not an elevation. */
function readElevation(altitudeText = "", altitudeMode = "") {
  const altitudeM = parseDecimal(altitudeText);
  if (altitudeMode.includes("relative")) return null;
  return altitudeM === 0 && !altitudeMode.includes("absolute") ? null : altitudeM;
}

function readPlacemark({ line, childTexts, elements }, collector) {
  const points = elements.filter((element) => element.name === "point");
  if (points.length === 0) {
    const geometry = elements.find((element) => OTHER_GEOMETRY_PATTERN.test(element.name));
    collector.skip(line, geometry ? "NOT_A_POINT" : "NO_GEOMETRY", geometry?.tagName);
    return;
  }

  const title = childTexts.name ?? "";
  const note = convertDescriptionToNote(childTexts.description ?? "");
  for (const point of points) {
    const coordinates = point.childTexts?.coordinates?.trim() ?? "";
    const values = splitPosition(coordinates);
    if (values) {
      const elevationM = readElevation(values[2], point.childTexts.altitudemode);
      collector.addPoint({
        line,
        title,
        note,
        crs: "WGS84",
        x: values[0],
        y: values[1],
        elevationM,
      });
    } else {
      collector.skip(line, coordinates ? "INVALID_POSITION" : "NO_GEOMETRY", coordinates);
    }
  }
}

export function createKmlSchema(collector) {
  return {
    recordNames: RECORD_NAMES,
    textNames: TEXT_NAMES,
    onRecord: (placemark) => readPlacemark(placemark, collector),
  };
}
