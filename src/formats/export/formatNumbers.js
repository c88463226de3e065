import { DEGREE_DECIMALS } from "../limits";

const METRE_DECIMALS = 3;

/** Fixed notation, since GPX forbids an exponent such as 1e-7. */
export function formatDegrees(valueDeg) {
  return valueDeg.toFixed(DEGREE_DECIMALS);
}

/** To the millimetre. Returns "" for undefined. */
export function formatMetres(valueM) {
  return valueM?.toFixed(METRE_DECIMALS) ?? "";
}
