import {
  computeEllipsoidArea,
  computeGridArea,
  isSelfIntersecting,
} from "../../../src/geodesy/area";
import vectors from "../../fixtures/geodesyVectors.json";

const TOLERANCE_M2 = 0.05;
const polygons = vectors.polygonArea.flatMap((polygon) => [
  polygon,
  { ...polygon, vertices: [...polygon.vertices].reverse() },
]);

function createOutline(points) {
  return points.map(([x, y]) => ({ lat: 38 + y / 10_000, lon: 23 + x / 10_000 }));
}

test.each(polygons)("computes the ellipsoid area $ellipsoidAreaM2 m² (%#)", (polygon) => {
  const errorM2 = computeEllipsoidArea(polygon.vertices) - polygon.ellipsoidAreaM2;
  expect(Math.abs(errorM2)).toBeLessThan(TOLERANCE_M2);
});

test.each(polygons)("computes the grid area $egsa87GridAreaM2 m² (%#)", (polygon) => {
  const errorM2 = computeGridArea(polygon.vertices) - polygon.egsa87GridAreaM2;
  expect(Math.abs(errorM2)).toBeLessThan(TOLERANCE_M2);
});

// prettier-ignore
test.each([
  ["a triangle", [[0, 0], [4, 0], [0, 4]], false],
  ["a concave outline", [[0, 0], [4, 0], [4, 4], [2, 1], [0, 4]], false],
  ["an outline with collinear sides", [[0, 0], [0, 1], [0, 2], [0, 3], [3, 3]], false],
  ["crossed sides", [[0, 0], [4, 4], [4, 0], [0, 4]], true],
  ["a crossed closing side", [[0, 0], [4, 0], [0, 4], [4, 4]], true],
  ["a vertex visited twice", [[0, 0], [2, 2], [4, 4], [4, 0], [2, 2], [0, 4]], true],
])("classifies %s", (_, points, expected) => {
  expect(isSelfIntersecting(createOutline(points))).toBe(expected);
});
