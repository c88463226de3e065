import { parseText } from "./support";

const WELL = { lat: 37.9838, lon: 23.7275, sourceCrs: "WGS84" };
const CORNER = { sourceEasting: 475884.31, sourceNorthing: 4203728.04, sourceCrs: "EGSA87" };

test.each([
  ["a pasted pair", "37.9838, 23.7275", { title: "Imported 1" }],
  ["a pasted pair with decimal commas", "37,9838 23,7275", {}],
  ["a pasted geo: link", "geo:37.9838,23.7275", {}],
  ["a numeric title", "1.01,37.9838,23.7275", { title: "1.01" }],
  ["a number after an untitled pair as a note", "37.9838,23.7275,45.5", { note: "45.5" }],
  [
    "a title of several words between spaces",
    "Old well 2 37.9838 23.7275",
    { title: "Old well 2" },
  ],
  ["angles with inner spaces", `K1 N 37° 59.028' E 023° 43.650'`, { title: "K1" }],
  ["longitude first when hemispheres say so", "A,23.7275E,37.9838N", {}],
  ["degrees under X and Y", "X,Y,name\n23.7275,37.9838,A", { title: "A" }],
  ["quotes after a space", '"Well", "37.9838", "23.7275"', { title: "Well" }],
  ["a name column before a number column", "No,lat,lon,Name\n7,37.9838,23.7275,A", { title: "A" }],
  ["the latitude beside its accuracy", "Lat error,GPS Lon,GPS Lat\n3.5,23.7275,37.9838", {}],
  ["a pair in one cell", 'name,position\nA,"37.9838, 23.7275"', { title: "A" }],
  ["a pair in the order of its header", 'name,lon/lat\nA,"23.7275, 37.9838"', {}],
  ["names with units between spaces", "name lon (deg) lat (deg)\nA 23.7275 37.9838", {}],
  ["a header of more words than columns", "Point name lat lon\nA 37.9838 23.7275", { title: "A" }],
  ["a note that has no header", "title,lat,lon\nA,37.9838,23.7275,Dry", { note: "Dry" }],
  ["decimal commas between padded commas", "A, 37,9838, 23,7275", { title: "A" }],
  ["decimal commas between spaces", "1 37,9838 23,7275", { title: "1" }],
  ["WKT between semicolons", "WKT;name\nPOINT Z (23.7275 37.9838 95);A", { elevationM: 95 }],
  ["carriage returns as line ends", "title,lat,lon\rA,37.9838,23.7275\r", { title: "A" }],
  ["a title that looks like markup", "<b>A</b>,37.9838,23.7275", { title: "<b>A</b>" }],
])("reads %s", async (_, text, expectedFields) => {
  expect(await parseText(text)).toMatchObject({
    markers: [{ ...WELL, ...expectedFields }],
    skipped: [],
  });
});

test.each([
  ["a pasted point", "K1 475884.31 4203728.04", { title: "K1" }],
  ["a northing under X", "X;Y\n4203728,04;475884,31", {}],
  ["metres under lat and lon", "name,lat,lon\nA,4203728.04,475884.31", {}],
  ["X and Y beside a length and a width", "Μήκος;Πλάτος;Χ;Υ\n1,20;0,80;475884,31;4203728,04", {}],
  ["a grouped elevation", "X;Y;Z\n475.884,31;4.203.728,04;1.101", { elevationM: 1101 }],
  ["an elevation in millimetres", "X;Y;Z\n475884.31;4203728.04;1.101", { elevationM: 1.101 }],
  ["text under Z as a note", "X;Y;Z\n475884,31;4203728,04;12 ft", { note: "12 ft" }],
  ["a placeholder under Z as nothing", "X;Y;Z\n475884,31;4203728,04;n/a", { note: "" }],
])("reads %s as EGSA87", async (_, text, expectedFields) => {
  expect(await parseText(text)).toMatchObject({
    crs: "EGSA87",
    markers: [{ ...CORNER, ...expectedFields }],
    skipped: [],
  });
});

test("applies hemispheres that have their own columns", async () => {
  const { markers } = await parseText("LATITUDE,N/S,LONGITUDE,E/W\n33.5,S,70.6,W");
  expect(markers).toMatchObject([{ lat: -33.5, lon: -70.6 }]);
});

test("does not take a title row with compass words for a header", async () => {
  const { markers } = await parseText("North fence, east side\nK1,475884.31,4203728.04");
  expect(markers).toMatchObject([CORNER]);
});

test("follows the order of a header whose words do not line up with the rows", async () => {
  const { markers } = await parseText("name lon deg lat deg height\nA 23.7275 37.9838 45.25");
  expect(markers).toMatchObject([WELL]);
});

test("reads an elevation and a note that first appear late in a list", async () => {
  const row = "K,475884.31,4203728.04";
  const { markers } = await parseText(`${`${row}\n`.repeat(100)}${row},95.5,Wall`);
  expect(markers[100]).toMatchObject({ elevationM: 95.5, note: "Wall" });
});

test("describes the table", async () => {
  const { table } = await parseText("Σημείο;Χ;Ψ;Ημερομηνία\nK1;475884,31;4203728,04;3/3");
  expect(table).toEqual({
    separator: ";",
    hasHeader: true,
    columns: [
      { name: "Σημείο", sample: "K1", role: "title" },
      { name: "Χ", sample: "475884,31", role: "x" },
      { name: "Ψ", sample: "4203728,04", role: "y" },
      { name: "Ημερομηνία", sample: "3/3", role: "ignored" },
    ],
  });
});

describe("overrides", () => {
  const UNKNOWN_TABLE = "first,site,second\n23.7275,Well,37.9838";

  test("a table with unknown columns resolves with its columns and no markers", async () => {
    expect(await parseText(UNKNOWN_TABLE)).toMatchObject({
      markers: [],
      skipped: [{ line: 2, code: "UNKNOWN_COLUMNS" }],
      table: {
        hasHeader: true,
        columns: [{ name: "first" }, { name: "site" }, { name: "second" }],
      },
    });
  });

  test("columnRoles assigns the columns", async () => {
    const overrides = { columnRoles: ["x", "title", "y"] };
    const { markers } = await parseText(UNKNOWN_TABLE, { overrides });
    expect(markers).toMatchObject([{ title: "Well", ...WELL }]);
  });

  test("swapAxes exchanges the coordinates", async () => {
    const { markers } = await parseText("A,23.7275,37.9838", { overrides: { swapAxes: true } });
    expect(markers).toMatchObject([WELL]);
  });

  test("crs replaces the system that the header implies", async () => {
    const { markers } = await parseText("E,N\n23.7275,37.9838", { overrides: { crs: "WGS84" } });
    expect(markers).toMatchObject([WELL]);
  });
});
