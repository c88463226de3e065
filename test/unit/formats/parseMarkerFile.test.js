import { strToU8, zipSync } from "fflate";

import { createKml, createPlacemark, parseBytes, parseText } from "./support";

const ROW = "A,37.9838,23.7275\n";
const MEBIBYTE = 1024 * 1024;

afterEach(() => jest.restoreAllMocks());

/** Makes every time slice expire at once. */
function mockSlowClock() {
  let nowMs = 0;
  jest.spyOn(Date, "now").mockImplementation(() => (nowMs += 100));
}

describe("limits", () => {
  test("accepts 5000 markers", async () => {
    expect((await parseText(ROW.repeat(5000))).markers).toHaveLength(5000);
  });

  test("rejects 5001 markers", async () => {
    await expect(parseText(ROW.repeat(5001))).rejects.toMatchObject({ code: "TOO_MANY_MARKERS" });
  });

  test("rejects a file of 11 MB", async () => {
    const bytes = Buffer.alloc(11 * MEBIBYTE, "A");
    await expect(parseBytes(bytes)).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
  });

  test("rejects a KMZ whose entries together inflate to over 10 MB", async () => {
    const entry = new Uint8Array(6 * MEBIBYTE);
    const bytes = zipSync({ "a.kml": entry, "b.kml": entry }, { level: 1 });
    await expect(parseBytes(bytes)).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
  });

  test("reads XML nested 100,000 deep", async () => {
    const folders = "<Folder>".repeat(1e5) + createPlacemark("") + "</Folder>".repeat(1e5);
    expect((await parseText(createKml(folders))).markers).toHaveLength(1);
  });

  test("shortens a long title without splitting an emoji", async () => {
    expect(await parseText(`${"a".repeat(78)}📍bc,37.9,23.7`)).toMatchObject({
      markers: [{ title: `${"a".repeat(78)}…` }],
      shortenedCount: 1,
    });
  });

  test("shortens a note to 1000 characters", async () => {
    const { markers } = await parseText(`A,37.9,23.7,${"a".repeat(1001)}`);
    expect(markers[0].note).toHaveLength(1000);
  });

  test("rounds degrees to 8 decimals", async () => {
    const { markers } = await parseText("A,37.123456789,23.7");
    expect(markers[0].lat).toBe(37.12345679);
  });
});

test.each([
  ["a workbook", zipSync({ "xl/workbook.xml": strToU8("<workbook/>") })],
  ["a PDF", Buffer.from("%PDF-1.7\n%\xe2\xe3", "latin1")],
  ["a PNG", Buffer.from("\x89PNG\r\n\x1a\n\0\0\0\rIHDR", "latin1")],
  ["other XML", Buffer.from('<?xml version="1.0"?><svg/>')],
  ["other JSON", Buffer.from('{"name":"Well"}')],
])("rejects %s as unsupported", async (_, bytes) => {
  await expect(parseBytes(bytes)).rejects.toMatchObject({ code: "UNSUPPORTED_FORMAT" });
});

test("titles an unnamed marker with formatDefaultTitle", async () => {
  const formatDefaultTitle = (number) => `Εισαγωγή ${number}`;
  const { markers } = await parseText(`${ROW},37.9,23.7`, { formatDefaultTitle });
  expect(markers[1].title).toBe("Εισαγωγή 2");
});

test("reports progress that rises to 1", async () => {
  mockSlowClock();
  const fractions = [];
  await parseText(ROW.repeat(1000), { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.some((fraction) => fraction > 0 && fraction < 1)).toBe(true);
  expect(fractions.at(-1)).toBe(1);
});

test("rejects when a timer aborts the signal during the import", async () => {
  mockSlowClock();
  const signal = { aborted: false };
  setTimeout(() => (signal.aborted = true), 0);
  await expect(parseText(ROW.repeat(1000), { signal })).rejects.toMatchObject({
    code: "CANCELLED",
  });
});
