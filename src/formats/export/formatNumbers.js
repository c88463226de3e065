import { DEGREE_DECIMALS } from "../limits";

const METER_DECIMALS = 3;

/** Fixed notation, since GPX forbids an exponent such as 1e-7. */
export function formatDegrees(valueDeg) {
  return valueDeg.toFixed(DEGREE_DECIMALS);
}

/** To the millimetre. Returns "" for undefined. */
export function formatMeters(valueM) {
  return valueM?.toFixed(METER_DECIMALS) ?? "";
}
