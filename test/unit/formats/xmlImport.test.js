import { strToU8, zipSync } from "fflate";

import { createKml, createPlacemark, parseBytes, parseText } from "./support";

const LINE_PLACEMARK = "<Placemark><LineString><coordinates/></LineString></Placemark>";

async function parsePlacemark(children, coordinates) {
  return (await parseText(createKml(createPlacemark(children, coordinates)))).markers[0];
}

describe("KML", () => {
  test("gives the line and type of a placemark that is not a point", async () => {
    const text = createKml(`\n<!-- <Placemark> -->\n${createPlacemark("")}\r\n${LINE_PLACEMARK}`);
    const { skipped } = await parseText(text);
    expect(skipped).toMatchObject([{ line: 4, reason: "Not a point (LineString)" }]);
  });

  test("gives the line of a syntax error far into the file", async () => {
    const text = createKml(`${`${createPlacemark("")}\n`.repeat(1000)}<name></nome>`);
    await expect(parseText(text)).rejects.toMatchObject({ code: "MALFORMED_FILE", line: 1001 });
  });

  test("reads elements with a namespace prefix", async () => {
    const text = createKml(createPlacemark("<name>A</name>")).replace(/<(\/?)/g, "<$1k:");
    expect((await parseText(text)).markers).toMatchObject([{ title: "A", lat: 37.9838 }]);
  });

  test("ignores the name of an extension", async () => {
    expect((await parsePlacemark("<mwm:name>B</mwm:name><name>A</name>")).title).toBe("A");
  });

  test("makes a marker of each point in a MultiGeometry", async () => {
    const point = "<Point><coordinates>1,2</coordinates></Point>";
    const text = createKml(
      `<Placemark><MultiGeometry>${point}${point}</MultiGeometry></Placemark>`,
    );
    expect((await parseText(text)).markers).toHaveLength(2);
  });

  test.each([
    ["a table", "<![CDATA[<table><tr><td>a</td><td>1</td></tr><tr><td>b</td></tr>]]>", "a 1\nb"],
    ["markup without CDATA", "a<br/><b>b &lt;c&gt;</b>", "a\nb <c>"],
    ["a style sheet", "<![CDATA[<style>p {}</style><P>a</P>]]>", "a"],
    ["plain text with a less-than sign", "depth &lt; 5\nwet", "depth < 5\nwet"],
  ])("turns a description with %s into text", async (_, description, expected) => {
    expect((await parsePlacemark(`<description>${description}</description>`)).note).toBe(expected);
  });

  test("keeps an altitude as the elevation", async () => {
    expect((await parsePlacemark("", "23.7,37.9,95.5")).elevationM).toBe(95.5);
  });

  test("takes altitude 0 for no elevation", async () => {
    expect(await parsePlacemark("", "23.7,37.9,0")).not.toHaveProperty("elevationM");
  });

  test("takes a height above the ground for no elevation", async () => {
    const text = createKml(createPlacemark("", "23.7,37.9,50")).replace(
      "<Point>",
      "<Point><altitudeMode>relativeToGround</altitudeMode>",
    );
    expect((await parseText(text)).markers[0]).not.toHaveProperty("elevationM");
  });

  test.each(["23,72 37,98", "23,72,37,98", "23.7,37.9 23.8,38.0", ",37.9"])(
    "skips the coordinates %j",
    async (coordinates) => {
      const { skipped } = await parseText(createKml(createPlacemark("", coordinates)));
      expect(skipped).toMatchObject([{ code: "INVALID_POSITION", value: coordinates }]);
    },
  );

  test("does not expand an entity from a DTD", async () => {
    const text = `<!DOCTYPE kml [<!ENTITY a "x">]>${createKml(createPlacemark("<name>&a;</name>"))}`;
    expect((await parseText(text)).markers[0].title).toBe("&a;");
  });
});

describe("GPX", () => {
  test("skips a route and a track once each", async () => {
    const text = '<gpx><rte><rtept lat="1" lon="2"/></rte>\n<trk><trkseg/></trk></gpx>';
    expect((await parseText(text)).skipped).toMatchObject([
      { line: 1, code: "NOT_A_POINT" },
      { line: 2, code: "NOT_A_POINT" },
    ]);
  });

  test("skips a waypoint without a latitude", async () => {
    const { skipped } = await parseText('<gpx><wpt lon="23.7"/></gpx>');
    expect(skipped).toMatchObject([{ code: "LAT_MISSING" }]);
  });

  test("uses the comment when there is no description", async () => {
    const { markers } = await parseText('<gpx><wpt lat="1" lon="2"><cmt>Dry</cmt></wpt></gpx>');
    expect(markers[0].note).toBe("Dry");
  });
});

describe("KMZ", () => {
  const kmlBytes = strToU8(createKml(createPlacemark("")));

  test("ignores the metadata entries of macOS", async () => {
    const bytes = zipSync({ "doc.kml": kmlBytes, "__MACOSX/._doc.kml": new Uint8Array(30) });
    expect(await parseBytes(bytes)).toMatchObject({ format: "kmz", markers: [{ lat: 37.9838 }] });
  });

  test("rejects a truncated archive", async () => {
    const bytes = zipSync({ "doc.kml": kmlBytes }).slice(0, -30);
    await expect(parseBytes(bytes)).rejects.toMatchObject({ code: "MALFORMED_FILE" });
  });
});
