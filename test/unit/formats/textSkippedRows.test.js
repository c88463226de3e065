import { parseText } from "./support";

test.each([
  ["decimal commas between commas", "title,lat,lon\nA,37,98,23,72", "AMBIGUOUS_NUMBERS"],
  ["decimal commas without a header", "A,37,98,23,72", "AMBIGUOUS_NUMBERS"],
  ["one decimal comma between commas", "Well,39,7,23", "AMBIGUOUS_NUMBERS"],
  ["decimal commas in metres", "title,E,N\nK,475884,31,4203728,04", "AMBIGUOUS_NUMBERS"],
  ["a number that spilled from the title", "title,lat,lon\nA,2,37.9,23.7", "AMBIGUOUS_NUMBERS"],
  ["degrees, minutes and seconds as words", "K 37 59 01.50 23 43 39.20 95.50", "AMBIGUOUS_NUMBERS"],
  ["degrees and minutes in their own columns", "φ;;λ;\n37;59,02;23;43,65", "AMBIGUOUS_NUMBERS"],
  ["a local grid under E and N", "E,N\n10.5,20.3", "NORTHING_OUT_OF_RANGE"],
  ["a northing that a spreadsheet rounded", "E,N\n475884,4.20E+06", "NORTHING_INVALID"],
  ["columns labelled UTM", "UTM_E,UTM_N\n739000,4207000", "UNSUPPORTED_CRS"],
  ["degrees on the EGSA87 datum", "φ (ΕΓΣΑ87);λ (ΕΓΣΑ87)\n37,98;23,72", "UNSUPPORTED_CRS"],
  ["small numbers under unknown names", "product,count,price\nApple,3,1.5", "UNKNOWN_COLUMNS"],
  ["three numbers of which either two may be degrees", "37.5,23.5,45.5", "UNKNOWN_COLUMNS"],
  ["a title's number before coarse degrees", "id lat lon z\nBM 10 37.5 23.5", "AMBIGUOUS_NUMBERS"],
  ["an empty latitude", "title,lat,lon\nA,,23.7", "LAT_MISSING"],
  ["a row without coordinates", "title,lat,lon\nA,,", "NO_COORDINATES"],
])("skips %s", async (_, text, code) => {
  expect(await parseText(text)).toMatchObject({ markers: [], skipped: [{ code }] });
});

test("takes no row of a local X and Y grid for degrees", async () => {
  const { markers } = await parseText("X,Y\n10.5,20.5\n250.1,300.2\n410.5,120.3");
  expect(markers).toEqual([]);
});

test("skips decimal commas that first appear late in a list", async () => {
  const { skipped } = await parseText(`${"A,37.9,23.7\n".repeat(100)}B,37,98,23,72`);
  expect(skipped).toMatchObject([{ line: 101, code: "AMBIGUOUS_NUMBERS" }]);
});

test("names the line and the value in a reason", async () => {
  const { skipped } = await parseText("title,E,N\nK1,475884,4203728\n\nK2,475938.10,420377.5");
  expect(skipped).toEqual([
    {
      line: 4,
      code: "NORTHING_OUT_OF_RANGE",
      value: "420377.5",
      reason: "N must be between 3 800 000 and 4 700 000, but is 420377.5",
    },
  ]);
});

test("reports a bad first row instead of taking it for a header", async () => {
  const { skipped } = await parseText("A,n/a,n/a\nB,37.9838,23.7275");
  expect(skipped).toMatchObject([{ line: 1, code: "LAT_INVALID" }]);
});

test("counts the lines of multi-line cells throughout a long file", async () => {
  const threeLineRows = 'A,37.9,23.7,"one\r\ntwo\r\nthree"\r\n'.repeat(1000);
  const { markers, skipped } = await parseText(`title,lat,lon,note\r\n${threeLineRows}B,95,23`);
  expect([markers.length, skipped[0].line]).toEqual([1000, 3002]);
});

test("loses only the row with an unclosed quote", async () => {
  const text = 'title,lat,lon\n"A,37.9,23.7\nB,37.8,23.6\n"C, old",37.7,23.5';
  expect(await parseText(text)).toMatchObject({
    markers: [{ title: "B" }, { title: "C, old" }],
    skipped: [{ line: 2, code: "UNCLOSED_QUOTE" }],
  });
});

test("keeps quotes that surround part of a title", async () => {
  const { markers } = await parseText('title,lat,lon\n"Big" rock,37.9,23.7');
  expect(markers).toMatchObject([{ title: '"Big" rock', lat: 37.9 }]);
});

test("reports a row that lies between two ditto marks", async () => {
  const { skipped } = await parseText('title,lat,lon,note\nA,37.91,23.71,"\nB,37.92,23.72,"\n');
  expect(skipped).toMatchObject([{ line: 3, code: "ROW_INSIDE_QUOTES" }]);
});

test("reports a point above the header", async () => {
  const { skipped } = await parseText("Base,37.91,23.71\ntitle,lon,lat\nA,23.72,37.92");
  expect(skipped).toMatchObject([{ line: 1, code: "ROW_ABOVE_HEADER" }]);
});

test("ignores a repeated header", async () => {
  const result = await parseText("title,lat,lon\nA,37.91,23.71\ntitle,lat,lon\nB,37.92,23.72");
  expect(result).toMatchObject({ markers: [{ title: "A" }, { title: "B" }], skipped: [] });
});

test("skips the rows under a second header with swapped axes", async () => {
  expect(
    await parseText("title,lat,lon\nA,37.91,23.71\ntitle,lon,lat\nB,23.72,37.92"),
  ).toMatchObject({
    markers: [{ title: "A" }],
    skipped: [{ line: 4, code: "COLUMNS_CHANGED" }],
  });
});
