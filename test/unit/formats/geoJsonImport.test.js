import { parseText } from "./support";

function createFeature(type, coordinates, properties) {
  return { type: "Feature", properties, geometry: { type, coordinates } };
}

function parseFeatures(features, { crsName, overrides } = {}) {
  const crs = crsName && { type: "name", properties: { name: crsName } };
  return parseText(JSON.stringify({ type: "FeatureCollection", crs, features }), { overrides });
}

test("reads the title, note and elevation", async () => {
  const feature = createFeature("Point", [23.7, 37.9, 95], { NAME: 7, description: "<b>Dry</b>" });
  expect((await parseFeatures([feature])).markers).toEqual([
    { title: "7", note: "Dry", lat: 37.9, lon: 23.7, elevationM: 95, sourceCrs: "WGS84" },
  ]);
});

test("makes a marker of each position of a MultiPoint", async () => {
  const { markers } = await parseFeatures([
    createFeature("MultiPoint", [
      [1, 2],
      [3, 4],
    ]),
  ]);
  expect(markers).toMatchObject([{ lon: 1 }, { lon: 3 }]);
});

test("does not turn a null coordinate into 0", async () => {
  const { skipped } = await parseFeatures([createFeature("Point", [23.7, null])]);
  expect(skipped).toMatchObject([{ code: "LAT_MISSING" }]);
});

test("gives the line of a skipped feature", async () => {
  const features = [createFeature("Point", [1, 2]), createFeature("Polygon", [])];
  const featureLines = features.map((feature) => JSON.stringify(feature)).join(",\n");
  const { skipped } = await parseText(
    `{"type":"FeatureCollection","features":[\n${featureLines}]}`,
  );
  expect(skipped).toMatchObject([{ line: 3, reason: "Not a point (Polygon)" }]);
});

test("skips positions in another system even when they are in range", async () => {
  const result = await parseFeatures([createFeature("Point", [23.7, 37.9])], {
    crsName: "EPSG:4121",
  });
  expect(result.skipped).toMatchObject([{ code: "UNSUPPORTED_CRS", value: "EPSG:4121" }]);
});

test("reads unlabelled metres as EGSA87 when crs is overridden", async () => {
  const { markers } = await parseFeatures([createFeature("Point", [476000, 4202000])], {
    overrides: { crs: "EGSA87" },
  });
  expect(markers).toMatchObject([{ sourceEasting: 476000, sourceNorthing: 4202000 }]);
});
