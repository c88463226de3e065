import { convertDescriptionToNote } from "../description";
import { createCodedError } from "../codedError";
import { parseDecimal } from "../parseNumbers";
import { findAttributeFields } from "./fieldNames";
import { createLineCounter } from "./lineCounter";

const GEOMETRY_TYPE_PATTERN = /^(?:(?:Multi)?(?:Point|LineString|Polygon)|GeometryCollection)$/;
const EGSA87_NAME_PATTERN = /\b2100$/;
/** WGS84, and ETRS89, NAD83 and GDA94, which agree with it within about 2 m. */
const WGS84_NAME_PATTERN = /(?:CRS:?84h?|\b(?:4326|4979|4258|4269|4283))$/i;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createCodedError("MALFORMED_FILE", `JSON error: ${error.message}`);
  }
}

function convertToText(value) {
  return typeof value === "string" || typeof value === "number" ? String(value) : "";
}

function listFeatures(root) {
  if (root.type === "FeatureCollection" && Array.isArray(root.features)) return root.features;
  if (root.type === "Feature") return [root];
  if (GEOMETRY_TYPE_PATTERN.test(convertToText(root.type))) return [{ geometry: root }];
  if (Array.isArray(root) && root[0]?.type === "Feature") return root;
  throw createCodedError("UNSUPPORTED_FORMAT", "JSON root is not a GeoJSON object");
}

/** Returns `{ crs }`, with `unsupportedCrsName` when the `crs` member names another system. */
function identifyCrs(root) {
  const name = convertToText(root.crs?.properties?.name ?? root.crs?.properties?.code ?? root.crs);
  if (EGSA87_NAME_PATTERN.test(name)) return { crs: "EGSA87" };
  if (name === "" || WGS84_NAME_PATTERN.test(name)) return { crs: "WGS84" };
  return { crs: "WGS84", unsupportedCrsName: name };
}

function listPositions(rootGeometry) {
  const positions = [];
  const geometries = [rootGeometry];
  for (const geometry of geometries) {
    const { type, coordinates, geometries: members } = geometry ?? {};
    if (type === "Point") positions.push(coordinates);
    if (type === "MultiPoint" && Array.isArray(coordinates)) {
      for (const position of coordinates) positions.push(position);
    }
    if (Array.isArray(members)) for (const member of members) geometries.push(member);
  }
  return positions;
}

/** Returns a function from a feature's properties to its title, note and elevation text. */
function createPropertyReader() {
  const fieldsByKeys = new Map();
  return function readProperties(properties) {
    const keys = Object.keys(properties);
    const cacheKey = JSON.stringify(keys);
    if (!fieldsByKeys.has(cacheKey)) fieldsByKeys.set(cacheKey, findAttributeFields(keys));
    const { title, note, elevation } = fieldsByKeys.get(cacheKey);
    const noteText = convertToText(properties[keys[note]]);
    return {
      title: convertToText(properties[keys[title]]),
      // Converters from KML and GPX copy the HTML of a description into this property.
      note: /^desc/i.test(keys[note]) ? convertDescriptionToNote(noteText) : noteText,
      elevationText: convertToText(properties[keys[elevation]]),
    };
  };
}

/** `JSON.parse` keeps no offsets, so the nth feature is located by the nth `"Feature"` string. */
function createFeatureLocator(text) {
  const getLine = createLineCounter(text);
  let offset = 0;
  return function findNextLine() {
    if (offset !== -1) offset = text.indexOf('"Feature"', offset + 1);
    return getLine(offset);
  };
}

export async function readGeoJson(text, { collector, overrides, scheduler }) {
  const root = parseJson(text);
  await scheduler.yieldIfDue();
  const { crs, unsupportedCrsName } = overrides.crs ? { crs: overrides.crs } : identifyCrs(root);
  const readProperties = createPropertyReader();
  const findNextLine = createFeatureLocator(text);

  function readFeature(feature) {
    const line = findNextLine();
    const positions = listPositions(feature?.geometry);
    if (positions.length === 0) {
      const type = convertToText(feature?.geometry?.type);
      collector.addSkipped(
        line,
        type && type !== "MultiPoint" ? "NOT_A_POINT" : "NO_GEOMETRY",
        type,
      );
      return;
    }
    const { title, note, elevationText } = readProperties(feature.properties ?? {});
    for (const position of positions) {
      const values = Array.isArray(position) ? position.map(convertToText) : [];
      const [x = "", y = "", z] = values;
      const elevationM = parseDecimal(z || elevationText);
      if (values.length === 0) collector.addSkipped(line, "NO_GEOMETRY");
      else if (unsupportedCrsName)
        collector.addSkipped(line, "UNSUPPORTED_CRS", unsupportedCrsName);
      else collector.addPoint({ line, title, note, crs, x, y, elevationM });
    }
  }

  await scheduler.mapItems(listFeatures(root), readFeature);
  return { format: "geojson", crs };
}
