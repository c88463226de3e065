import { isInEgsa87Area, resolveGridPosition } from "../geodesy/egsa87";
import { formatGroupedNumber } from "./formatQuantities";

const DISPLAY_DEGREE_DECIMALS = 6;
const DISPLAY_GRID_DECIMALS = 2;

/** Returns `displayCrs`, or WGS84 when one of `positions` lies outside the EGSA87 area. */
export function resolveCrs(displayCrs, positions) {
  return displayCrs === "EGSA87" && positions.every(isInEgsa87Area) ? "EGSA87" : "WGS84";
}

/**
 * Returns the position as two `lines` for the panel, as one `text`, and as `plainText`, which has
 * no labels or digit grouping so that other programs accept it. `crs` is the system used.
 */
export function formatCoordinates(position, displayCrs) {
  const crs = resolveCrs(displayCrs, [position]);
  if (crs === "EGSA87") {
    const { easting, northing } = resolveGridPosition(position);
    const lines = [
      `E\u00a0${formatGroupedNumber(easting, DISPLAY_GRID_DECIMALS)}`,
      `N\u00a0${formatGroupedNumber(northing, DISPLAY_GRID_DECIMALS)}`,
    ];
    const plainText = [easting, northing]
      .map((valueM) => valueM.toFixed(DISPLAY_GRID_DECIMALS))
      .join(" ");
    return { crs, lines, text: lines.join(" · "), plainText };
  }
  const values = [position.lat, position.lon].map((valueDeg) =>
    valueDeg.toFixed(DISPLAY_DEGREE_DECIMALS),
  );
  const text = values.join(", ");
  return { crs, lines: [`φ ${values[0]}°`, `λ ${values[1]}°`], text, plainText: text };
}
