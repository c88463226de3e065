import { FIXTURE_NAMES, parseBytes, readFixture } from "./support";

const samples = FIXTURE_NAMES.map((fileName) => ({
  fileName,
  ...JSON.parse(readFixture(`${fileName}.expected.json`)),
}));

/** In an expected marker, a null title is a default title, and a null elevation is none. */
function createMarkerMatcher({ title, lat, lon, elevationM, ...otherFields }) {
  return {
    ...otherFields,
    title: title ?? expect.stringMatching(/^Imported \d+$/),
    lat: expect.closeTo(lat, 7),
    lon: expect.closeTo(lon, 7),
    ...(elevationM !== undefined && { elevationM }),
  };
}

test.each(samples.filter((sample) => !sample.errorCode))(
  "reads $fileName",
  async ({ fileName, options, markers, skippedCount }) => {
    const result = await parseBytes(readFixture(fileName), options);

    const actualMarkers = result.markers.map((marker) => ({ elevationM: null, ...marker }));
    expect(actualMarkers).toMatchObject(markers.map(createMarkerMatcher));
    expect(result.skipped).toHaveLength(skippedCount);
  },
);

test.each(samples.filter((sample) => sample.errorCode))(
  "rejects $fileName with $errorCode",
  async ({ fileName, errorCode }) => {
    await expect(parseBytes(readFixture(fileName))).rejects.toMatchObject({ code: errorCode });
  },
);
