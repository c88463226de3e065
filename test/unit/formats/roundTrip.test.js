import fc from "fast-check";

import { serializeMarkers } from "../../../src/formats/serializeMarkers";
import { createMarker, parseBytes } from "./support";

const OPTIONS = { seed: 2100, numRuns: 150 };

const AWKWARD_FRAGMENTS = [
  ...["=1+1", "@A1", "'x", "'=", "-", "+", "001", "]]>", "<b>", "</b>", "<!--", "&", "&amp;"],
  ...['"', '""', ",", ";", "\t", "\n", " ", "  ", "📍", "Σημείο", "lat", "37.98", "\\", "$&"],
];
const CONTROL_CHARACTERS = ["\0", "\x07", "\x1b", "\r", "\ufffe"];

function createTextArbitrary(fragments) {
  const fragment = fc.oneof(fc.constantFrom(...fragments), fc.string({ maxLength: 4 }));
  return fc.array(fragment, { maxLength: 10 }).map((parts) => parts.join("").trim());
}

function createDecimalArbitrary(min, max, decimalCount) {
  const scale = 10 ** decimalCount;
  return fc.bigInt(BigInt(min * scale), BigInt(max * scale)).map((value) => Number(value) / scale);
}

const text = createTextArbitrary(AWKWARD_FRAGMENTS);
const textFields = { title: text.filter(Boolean), note: text };
const elevationM = fc.option(createDecimalArbitrary(-400, 8000, 3), { nil: undefined });
const wgs84Fields = {
  lat: createDecimalArbitrary(-90, 90, 8),
  lon: createDecimalArbitrary(-180, 180, 8),
};
const egsa87Fields = {
  sourceEasting: createDecimalArbitrary(100_000, 900_000, 3),
  sourceNorthing: createDecimalArbitrary(3_800_000, 4_700_000, 3),
};

async function exportAndImport(records, format) {
  const { bytes } = await serializeMarkers({ markers: records.map(createMarker), format });
  return (await parseBytes(bytes)).markers;
}

function createListArbitrary(fields) {
  return fc.array(fc.record(fields, { noNullPrototype: true }), { minLength: 1, maxLength: 5 });
}

test.each([
  ["kml", { ...wgs84Fields, elevationM }],
  ["gpx", { ...wgs84Fields, elevationM }],
  ["geojson", { ...wgs84Fields, elevationM }],
  ["csv", wgs84Fields],
  ["egsa87Csv", { ...egsa87Fields, elevationM }],
])("%s gives back the same titles, notes and positions", async (format, positionFields) => {
  const lists = createListArbitrary({ ...textFields, ...positionFields });
  const property = fc.asyncProperty(lists, async (records) => {
    const markers = await exportAndImport(records, format);
    expect(markers.map((marker) => ({ elevationM: undefined, ...marker }))).toMatchObject(records);
  });
  await fc.assert(property, OPTIONS);
});

test.each(["kml", "gpx", "geojson", "csv"])(
  "%s gives back every position when text holds control characters",
  async (format) => {
    const controlText = createTextArbitrary([...AWKWARD_FRAGMENTS, ...CONTROL_CHARACTERS]);
    const lists = createListArbitrary({ title: controlText, note: controlText, ...wgs84Fields });
    const property = fc.asyncProperty(lists, async (records) => {
      const positions = records.map(({ lat, lon }) => ({ lat, lon }));
      expect(await exportAndImport(records, format)).toMatchObject(positions);
    });
    await fc.assert(property, OPTIONS);
  },
);

test("dxf has the same number of lines for any title", async () => {
  async function countLines(title) {
    const { bytes } = await serializeMarkers({ markers: [createMarker({ title })], format: "dxf" });
    return Buffer.from(bytes)
      .toString("latin1")
      .split(/[\r\n]/).length;
  }
  const expectedLineCount = await countLines("Well");
  const property = fc.asyncProperty(fc.string({ unit: "binary", minLength: 1 }), async (title) => {
    expect(await countLines(title)).toBe(expectedLineCount);
  });
  await fc.assert(property, OPTIONS);
});
