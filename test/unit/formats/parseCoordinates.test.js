import {
  parseCoordinatePair,
  parseCoordinateValue,
  parseDecimal,
} from "../../../src/formats/parseCoordinates";

describe("parseDecimal", () => {
  test.each([
    ["12.5", 12.5],
    [" 12,5 ", 12.5],
    ["−3", -3],
    ["+.5", 0.5],
    ["1e-5", 0.00001],
    ["4.20372804e+06", 4203728.04],
  ])("reads %j", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(["", " ", "-", "12x", "1,2,3", "0x10", "Infinity", "4.20E+06"])(
    "rejects %j",
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe("parseCoordinateValue", () => {
  test.each([
    ["37,9838", "lat", 37.9838],
    ["95", "lat", 95],
    ["37°30′36″N", "lat", 37.51],
    ["37 30 36", "lat", 37.51],
    ["37:30:36", "lat", 37.51],
    ["S 37° 30.6'", "lat", -37.51],
    ["-0°30'", "lon", -0.5],
    ["23°45′Α", "lon", 23.75],
    ["23.75 W", "lon", -23.75],
    ["475.884,31", "easting", 475884.31],
    ["476,000", "easting", 476000],
    ["4,203,728.04", "northing", 4203728.04],
    ["4\u202f203\u202f728.04", "northing", 4203728.04],
  ])("reads %j as %s", (text, axis, expected) => {
    expect(parseCoordinateValue(text, axis)).toBeCloseTo(expected, 10);
  });

  test.each([
    ["60 minutes or more", "37°61'", "lat"],
    ["decimals before the last component", "37.5°30'", "lat"],
    ["a hemisphere of the other axis", "37.5 E", "lat"],
    ["a sign together with a hemisphere", "-37.5 S", "lat"],
    ["Greek Ν, which can mean north or south", "37.5 Ν", "lat"],
    ["uneven digit groups", "47.58.84", "easting"],
  ])("rejects %s", (_, text, axis) => {
    expect(parseCoordinateValue(text, axis)).toBeNull();
  });
});

describe("parseCoordinatePair", () => {
  test.each([
    "37.51, 23.75",
    "37.510000,23.750000",
    "37,51 23,75",
    "37,51, 23,75",
    "(37.51, 23.75)",
    `37°30'36"N 23°45'00"E`,
    `37°30'36"N23°45'00"E`,
    "37 30 36 23 45 00",
    "23.75 E, 37.51 N",
    "φ 37.510000° λ 23.750000°",
    "geo:37.51,23.75;u=5",
    "geo:0,0?q=37.51,23.75(Well)",
  ])("reads %j as WGS84", (text) => {
    expect(parseCoordinatePair(text)).toEqual({
      crs: "WGS84",
      lat: expect.closeTo(37.51, 10),
      lon: expect.closeTo(23.75, 10),
    });
  });

  test.each([
    "475920.27 4203764.70",
    "4203764,70;475920,27",
    "E 475 920.27 · N 4 203 764.70",
    "E\u00a0475\u202f920.27 · N\u00a04\u202f203\u202f764.70",
    "X=475920.27, Y=4203764.70",
  ])("reads %j as EGSA87", (text) => {
    expect(parseCoordinatePair(text)).toEqual({
      crs: "EGSA87",
      easting: 475920.27,
      northing: 4203764.7,
    });
  });

  test.each(["37,9838", "37,5", "37 59 01", "37° 59.025' N", "476 000", "4 202 000"])(
    "does not split the single value %j",
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  test.each(["37,98,23", "37.98 23 43", "geo:0,0?q=Athens", "Well"])(
    "finds no certain position in %j",
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );
});
