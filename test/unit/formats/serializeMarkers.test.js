import { kml } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";

import { countOmittedMarkers, serializeMarkers } from "../../../src/formats/serializeMarkers";
import { createMarker } from "./support";

const PARIS = createMarker({ title: "Paris", lat: 48.85, lon: 2.35 });
const KASTELLORIZO = createMarker({ title: "Kastellorizo", lat: 36.15, lon: 29.59 });

async function serializeToText(format, markers) {
  const { bytes } = await serializeMarkers({ markers, format });
  const encoding = format === "dxf" ? "windows-1253" : "utf-8";
  return new TextDecoder(encoding, { ignoreBOM: true }).decode(bytes);
}

function parseXml(text) {
  return new DOMParser().parseFromString(text, "text/xml");
}

describe("CSV", () => {
  test("has exactly the columns title, lat, lon, note and created", async () => {
    expect(await serializeToText("csv", [createMarker({ note: 'a, "b"' })])).toBe(
      "title,lat,lon,note,created\r\n" +
        'Well,37.98380000,23.72750000,"a, ""b""",2026-03-03T10:00:00.000Z\r\n',
    );
  });

  test.each(["=1+1", "@A1", "+1", "-1"])("keeps %s from running as a formula", async (title) => {
    expect(await serializeToText("csv", [createMarker({ title })])).toContain(`\n'${title},`);
  });

  test("leaves a negative coordinate a number", async () => {
    expect(await serializeToText("csv", [createMarker({ lat: -33.5 })])).toContain(
      ",-33.50000000,",
    );
  });
});

describe("EGSA87 point list", () => {
  test("has a byte order mark, semicolons and decimal commas", async () => {
    expect(await serializeToText("egsa87Csv", [createMarker({ elevationM: 95.5 })])).toBe(
      "\ufefftitle;E;N;elevation;note\r\nWell;475920,265;4203764,699;95,500;\r\n",
    );
  });

  test("has E and N as they were given", async () => {
    const marker = createMarker({ sourceEasting: 475920.267, sourceNorthing: 4203764.701 });
    expect(await serializeToText("egsa87Csv", [marker])).toContain(";475920,267;4203764,701;");
  });

  test("leaves out a marker outside Greece", async () => {
    expect(await serializeToText("egsa87Csv", [PARIS])).not.toContain("Paris");
  });

  test("has a marker east of the input range", async () => {
    expect(await serializeToText("egsa87Csv", [KASTELLORIZO])).toContain("Kastellorizo;100");
  });
});

test.each([
  ["egsa87Csv", 1],
  ["dxf", 1],
  ["kml", 0],
])("countOmittedMarkers for %s counts %i", (format, expected) => {
  expect(countOmittedMarkers({ markers: [PARIS, KASTELLORIZO], format })).toBe(expected);
});

describe("DXF", () => {
  test("has the point in EGSA87 on the layer POINTS", async () => {
    expect(await serializeToText("dxf", [createMarker({ elevationM: 95.5 })])).toContain(
      "8\nPOINTS\n100\nAcDbPoint\n10\n475920.265\n20\n4203764.699\n30\n95.5\n",
    );
  });

  test("has the title in Windows-1253 on the layer LABELS", async () => {
    expect(await serializeToText("dxf", [createMarker({ title: "Πηγάδι" })])).toMatch(
      /8\nLABELS\n100\nAcDbText\n[\d.\n]+Πηγάδι\n/,
    );
  });

  test.each([
    ["a line break", "a\nb", "a b"],
    ["a letter outside the code page", "é", "\\U+00E9"],
    ["an emoji", "a📍", "a?"],
    ["a control code", "a%%d", "a% %d"],
  ])("writes a label with %s on one line", async (_, title, expected) => {
    expect(await serializeToText("dxf", [createMarker({ title })])).toContain(`\n1\n${expected}\n`);
  });
});

describe("KML", () => {
  test("is read by another library", async () => {
    const marker = createMarker({ title: "Α <&]]>\u0007", elevationM: 95.5 });
    const [feature] = kml(parseXml(await serializeToText("kml", [marker]))).features;
    expect(feature).toMatchObject({
      properties: { name: "Α <&]]>" },
      geometry: { coordinates: [23.7275, 37.9838, 95.5] },
    });
  });

  test("has one folder for each group", async () => {
    const markers = ["A", undefined, "B", "A"].map((groupName) => createMarker({ groupName }));
    const folders = parseXml(await serializeToText("kml", markers)).getElementsByTagName("Folder");
    const summaries = Array.from(folders, (folder) => [
      folder.firstChild.textContent,
      folder.getElementsByTagName("Placemark").length,
    ]);
    expect(summaries).toEqual([
      ["A", 2],
      ["B", 1],
    ]);
  });
});

test("GPX has no exponent in a small coordinate", async () => {
  expect(await serializeToText("gpx", [createMarker({ lat: 1e-7 })])).toContain('lat="0.00000010"');
});
