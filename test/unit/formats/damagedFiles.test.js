import fc from "fast-check";

import { FIXTURE_NAMES, parseBytes, readFixture } from "./support";

const OPTIONS = { seed: 2100, numRuns: 100 };
const ERROR_CODES = [
  "FILE_TOO_LARGE",
  "TOO_MANY_MARKERS",
  "ENCODING_REQUIRED",
  "MALFORMED_FILE",
  "UNSUPPORTED_FORMAT",
];

const insertedBytes = fc.oneof(
  fc.constantFrom(...`",;\t\n <>/&[]{}-.°9`, "").map((text) => Buffer.from(text)),
  fc.uint8Array({ maxLength: 3 }),
);
const mutation = fc.record({ offset: fc.nat(), removedCount: fc.nat(8), insertedBytes });

function applyMutation(bytes, { offset, removedCount, insertedBytes: insertion }) {
  const start = offset % (bytes.length + 1);
  return Buffer.concat([bytes.subarray(0, start), insertion, bytes.subarray(start + removedCount)]);
}

async function expectValidOutcome(bytes) {
  const { error, markers = [] } = await parseBytes(bytes).catch((error) => ({ error }));
  if (error && !ERROR_CODES.includes(error.code)) throw error;
  for (const { title, lat, lon } of markers) {
    expect(title).toMatch(/^.{1,80}$/s);
    expect(Math.abs(lat)).toBeLessThanOrEqual(90);
    expect(Math.abs(lon)).toBeLessThanOrEqual(180);
  }
}

describe.each(FIXTURE_NAMES)("%s", (fileName) => {
  const bytes = readFixture(fileName);

  test("gives valid markers or a known error when mutated", async () => {
    const property = fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 4 }), (edits) =>
      expectValidOutcome(edits.reduce(applyMutation, bytes)),
    );
    await fc.assert(property, OPTIONS);
  });

  test("gives valid markers or a known error when truncated", async () => {
    const property = fc.asyncProperty(fc.nat(bytes.length), (length) =>
      expectValidOutcome(bytes.subarray(0, length)),
    );
    await fc.assert(property, OPTIONS);
  });
});

test.each([
  "three-points-one-line.kml",
  "gpx-with-kml-extension.kml",
  "egsa87-crs.geojson",
  "linked-entries.kmz",
])("%s gives no markers when truncated at any byte", async (fileName) => {
  const bytes = readFixture(fileName);
  // The last bytes are a line end, or in a KMZ the length of its comment.
  for (let length = 0; length < bytes.length - 2; length += 1) {
    const { markers = [] } = await parseBytes(bytes.subarray(0, length)).catch(() => ({}));
    expect(markers).toEqual([]);
  }
});
