import { Geodesic } from "geographiclib-geodesic";

import { computeGridOffset } from "./egsa87";
import { computeLocalOffset } from "./greatCircle";

/** Returns the area in m² on the WGS84 ellipsoid, for either winding order. */
export function computeEllipsoidArea(vertices) {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const { lat, lon } of vertices) polygon.AddPoint(lat, lon);
  return Math.abs(polygon.Compute(false, true).area);
}

/** Returns the area in m² on the EGSA87 grid (shoelace formula), for either winding order. */
export function computeGridArea(vertices) {
  const points = vertices.map((vertex) => computeGridOffset(vertices[0], vertex));
  let doubledAreaM2 = 0;
  for (let index = 2; index < points.length; index += 1) {
    doubledAreaM2 += computeCrossProduct(points[0], points[index - 1], points[index]);
  }
  return Math.abs(doubledAreaM2) / 2;
}

/** Positive when `point` lies to the left of the line from `start` to `end`. */
function computeCrossProduct(start, end, point) {
  return (
    (end.eastM - start.eastM) * (point.northM - start.northM) -
    (end.northM - start.northM) * (point.eastM - start.eastM)
  );
}

/** Whether the segment from `first` to `second` touches or crosses the line `start`–`end`. */
function isStraddlingLine([start, end], [first, second]) {
  return computeCrossProduct(start, end, first) * computeCrossProduct(start, end, second) <= 0;
}

function hasOverlappingRange([start, end], [first, second], axis) {
  return (
    Math.max(start[axis], end[axis]) >= Math.min(first[axis], second[axis]) &&
    Math.max(first[axis], second[axis]) >= Math.min(start[axis], end[axis])
  );
}

function hasIntersection(side, otherSide) {
  return (
    hasOverlappingRange(side, otherSide, "eastM") &&
    hasOverlappingRange(side, otherSide, "northM") &&
    isStraddlingLine(side, otherSide) &&
    isStraddlingLine(otherSide, side)
  );
}

/** Whether two non-adjacent sides of the closed outline cross or touch. */
export function isSelfIntersecting(vertices) {
  const points = vertices.map((vertex) => computeLocalOffset(vertices[0], vertex));
  const sides = points.map((point, index) => [point, points[(index + 1) % points.length]]);
  return sides.some((side, index) => {
    const endIndex = index === 0 ? sides.length - 1 : sides.length;
    return sides.slice(index + 2, endIndex).some((otherSide) => hasIntersection(side, otherSide));
  });
}
