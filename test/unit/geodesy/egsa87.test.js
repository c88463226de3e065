import {
  computeGridDistance,
  convertEgsa87ToWgs84,
  convertWgs84ToEgsa87,
  isInEgsa87Area,
  resolveGridPosition,
} from "../../../src/geodesy/egsa87";
import { computeDistance } from "../../../src/geodesy/greatCircle";
import vectors from "../../fixtures/geodesyVectors.json";

const TOLERANCE_M = 0.001;

test.each(vectors.wgs84ToEgsa87)("projects $lat, $lon within 1 mm of PROJ", (vector) => {
  const { easting, northing } = convertWgs84ToEgsa87(vector);
  const errorM = Math.hypot(easting - vector.easting, northing - vector.northing);
  expect(errorM).toBeLessThan(TOLERANCE_M);
});

test.each(vectors.egsa87ToWgs84)("unprojects $easting, $northing within 1 mm of PROJ", (vector) => {
  expect(computeDistance(convertEgsa87ToWgs84(vector), vector)).toBeLessThan(TOLERANCE_M);
});

test.each([
  [{ lat: 34, lon: 19 }, true],
  [{ lat: 42, lon: 30 }, true],
  [{ lat: 33.99, lon: 24 }, false],
  [{ lat: 42.01, lon: 24 }, false],
  [{ lat: 38, lon: 18.99 }, false],
  [{ lat: 38, lon: 30.01 }, false],
])("classifies %j as inside the EGSA87 area: %s", (position, expected) => {
  expect(isInEgsa87Area(position)).toBe(expected);
});

test("returns the source easting and northing unchanged", () => {
  const marker = { lat: 37.9679, lon: 23.7285, sourceEasting: 476000, sourceNorthing: 4202000 };
  expect(resolveGridPosition(marker)).toEqual({ easting: 476000, northing: 4202000 });
});

test("computes the grid distance from source coordinates", () => {
  const from = { sourceEasting: 476000, sourceNorthing: 4202000 };
  const to = { sourceEasting: 476030, sourceNorthing: 4202040 };
  expect(computeGridDistance(from, to)).toBe(50);
});
