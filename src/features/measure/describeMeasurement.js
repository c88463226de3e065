import { computeEllipsoidArea, computeGridArea, isSelfIntersecting } from "../../geodesy/area";
import { computeGridDistance } from "../../geodesy/egsa87";
import { computeBearing, computeDistance } from "../../geodesy/greatCircle";
import { resolveCrs } from "../../i18n/formatCoordinates";
import {
  convertToLandUnit,
  formatArea,
  formatBearing,
  formatDistance,
  formatLength,
} from "../../i18n/formatQuantities";

/** Returns `{ from, to, distanceM }` for each side. Three or more points form a closed outline. */
export function listSides(points) {
  const sideCount = points.length < 3 ? Math.max(0, points.length - 1) : points.length;
  return points.slice(0, sideCount).map((from, index) => {
    const to = points[(index + 1) % points.length];
    return { from, to, distanceM: computeDistance(from, to) };
  });
}

/** Centimetres are meaningful only when every point has typed or imported grid coordinates. */
function hasSourceGridCoordinates(points) {
  return points.every((point) => point.sourceEasting !== undefined);
}

function describeDistance(t, [from, to], { units, crs }) {
  const details = [t("measure.bearing", { bearing: formatBearing(computeBearing(from, to)) })];
  if (crs === "EGSA87") {
    const decimalCount = hasSourceGridCoordinates([from, to]) ? 2 : 1;
    const distance = formatLength(computeGridDistance(from, to), units, decimalCount);
    details.push(t("measure.gridDistance", { distance }));
  }
  return { figure: formatDistance(computeDistance(from, to), units), details };
}

function describeArea(t, vertices, { units, crs }) {
  if (isSelfIntersecting(vertices)) {
    return {
      hint: t("measure.selfIntersecting"),
      details: [t("measure.selfIntersectingHint")],
      isError: true,
    };
  }

  const isGrid = crs === "EGSA87";
  const areaM2 = isGrid ? computeGridArea(vertices) : computeEllipsoidArea(vertices);
  const { unit, value } = convertToLandUnit(areaM2, units, crs);
  const sideLengthsM = listSides(vertices).map((side) => side.distanceM);
  const perimeterM = sideLengthsM.reduce((sum, lengthM) => sum + lengthM);
  const sides = sideLengthsM.map((lengthM) => formatDistance(lengthM, units)).join(", ");
  return {
    label: isGrid ? t("measure.gridArea") : t("measure.ellipsoidArea"),
    figure: formatArea(areaM2, units, isGrid && hasSourceGridCoordinates(vertices) ? 2 : 0),
    details: [
      [
        t(`measure.landUnit.${unit}`, { value: value.toFixed(2) }),
        t("measure.perimeter", { distance: formatDistance(perimeterM, units) }),
      ].join(" · "),
      t("measure.sides", { sides }),
    ],
  };
}

/** Returns `{ label?, figure, details }` for a complete measurement, else one with a `hint`. */
export function describeMeasurement(t, mode, points, { units, displayCrs }) {
  const options = { units, crs: resolveCrs(displayCrs, points) };
  if (mode === "area") {
    return points.length < 3
      ? { hint: t("measure.areaHint", { count: 3 - points.length }) }
      : describeArea(t, points, options);
  }
  if (points.length === 2) return describeDistance(t, points, options);
  if (mode === "fromMe") {
    return { hint: points.length === 0 ? t("measure.fromMeHint") : t("position.waiting") };
  }
  return { hint: points.length === 0 ? t("measure.firstPointHint") : t("measure.secondPointHint") };
}
