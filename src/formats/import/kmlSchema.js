import { convertDescriptionToNote } from "../description";
import { parseDecimal } from "../parseNumbers";

const RECORD_NAMES = new Set(["placemark"]);
const TEXT_NAMES = new Set(["name", "description", "coordinates", "altitudemode"]);
const OTHER_GEOMETRY_PATTERN = /(?:linestring|linearring|polygon|track|model)$/i;

/** Parses "lon,lat[,alt]" or "lon lat [alt]". Returns null for anything but one position. */
function parsePosition(coordinates) {
  const valueTexts = coordinates.split(coordinates.includes(",") ? "," : /\s+/, 5);
  if (valueTexts[valueTexts.length - 1] === "") valueTexts.pop();
  const values = valueTexts.map(parseDecimal);
  if (values.length < 2 || values.length > 4 || values.includes(null)) return null;
  // Four values are a position with an extra value, unless they come from two decimal commas.
  return values.length === 4 && !valueTexts[0].includes(".") ? null : values;
}

/** Programs write altitude 0 for "none", and a height above the ground is not an elevation. */
function readElevation(altitudeM, altitudeMode = "") {
  if (altitudeMode.includes("relative")) return undefined;
  return altitudeM === 0 && !altitudeMode.includes("absolute") ? undefined : altitudeM;
}

function readPlacemark({ line, childTexts, elements }, collector) {
  const points = elements.filter((element) => element.name === "point");
  if (points.length === 0) {
    const geometry = elements.find((element) => OTHER_GEOMETRY_PATTERN.test(element.name));
    collector.addSkipped(line, geometry ? "NOT_A_POINT" : "NO_GEOMETRY", geometry?.tagName);
    return;
  }

  const title = childTexts.name ?? "";
  const note = convertDescriptionToNote(childTexts.description ?? "");
  for (const point of points) {
    const coordinates = point.childTexts?.coordinates?.trim() ?? "";
    const values = parsePosition(coordinates);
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
      collector.addSkipped(line, coordinates ? "INVALID_POSITION" : "NO_GEOMETRY", coordinates);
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
