// Every language uses a decimal point, so that a figure reads the same on any phone.
import { normalizeBearing } from "../geodesy/angles";

const FEET_PER_METER = 3.28084;
const FEET_PER_MILE = 5280;
const SQUARE_FEET_PER_ACRE = 43_560;
const KMH_PER_METER_PER_SECOND = 3.6;
const MPH_PER_METER_PER_SECOND = 2.23694;
const FINE_DISTANCE_LIMIT_M = 100;
const NO_BREAK_SPACE = "\u00a0";

export const UNIT_SYSTEMS = {
  metric: {
    lengthUnit: "m",
    lengthPerMeter: 1,
    longLengthUnit: "km",
    longLengthSize: 1000,
    speedUnit: "km/h",
    speedPerKmh: 1,
  },
  imperial: {
    lengthUnit: "ft",
    lengthPerMeter: FEET_PER_METER,
    longLengthUnit: "mi",
    longLengthSize: FEET_PER_MILE,
    speedUnit: "mph",
    speedPerKmh: MPH_PER_METER_PER_SECOND / KMH_PER_METER_PER_SECOND,
  },
};

export function convertSpeedToKmh(speedMs) {
  return speedMs * KMH_PER_METER_PER_SECOND;
}

function appendUnit(valueText, unit) {
  return `${valueText}${NO_BREAK_SPACE}${unit}`;
}

/** Formats `value` with a no-break space between groups of three digits. */
export function formatGroupedNumber(value, decimalCount = 0) {
  return value
    .toFixed(decimalCount)
    .replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE));
}

/** Formats a length in metres or feet, however long it is. */
export function formatLength(lengthM, units, decimalCount) {
  const { lengthUnit, lengthPerMeter } = UNIT_SYSTEMS[units];
  return appendUnit((lengthM * lengthPerMeter).toFixed(decimalCount), lengthUnit);
}

/** Rounds before it chooses the unit: 999.6 m is "1.00 km". */
export function formatDistance(distanceM, units) {
  const { lengthPerMeter, longLengthUnit, longLengthSize } = UNIT_SYSTEMS[units];
  const length = distanceM * lengthPerMeter;
  return Math.round(length) < longLengthSize
    ? formatLength(distanceM, units, 0)
    : appendUnit((length / longLengthSize).toFixed(2), longLengthUnit);
}

/** Like `formatDistance`, with one decimal below 100 m. */
export function formatFineDistance(distanceM, units) {
  return Number(distanceM.toFixed(1)) < FINE_DISTANCE_LIMIT_M
    ? formatLength(distanceM, units, 1)
    : formatDistance(distanceM, units);
}

/** Rounds up, so that a position never looks more accurate than it is. */
export function formatAccuracy(accuracyM, units) {
  const { lengthPerMeter } = UNIT_SYSTEMS[units];
  const roundedLength = Math.ceil(Number((accuracyM * lengthPerMeter).toFixed(2)));
  return `±${formatDistance(roundedLength / lengthPerMeter, units)}`;
}

export function formatSpeed(speedKmh, units) {
  const { speedUnit, speedPerKmh } = UNIT_SYSTEMS[units];
  return appendUnit(Math.round(speedKmh * speedPerKmh), speedUnit);
}

/** Formats a bearing as three digits: "042°". */
export function formatBearing(bearingDeg) {
  return `${String(normalizeBearing(Math.round(bearingDeg))).padStart(3, "0")}°`;
}

export function formatArea(areaM2, units, decimalCount) {
  const { lengthUnit, lengthPerMeter } = UNIT_SYSTEMS[units];
  const area = areaM2 * lengthPerMeter ** 2;
  return appendUnit(formatGroupedNumber(area, decimalCount), `${lengthUnit}²`);
}

/** Returns the area in acres (imperial), stremmata (metric on the Greek grid) or hectares. */
export function convertToLandUnit(areaM2, units, crs) {
  if (units === "imperial") {
    return { unit: "acres", value: (areaM2 * FEET_PER_METER ** 2) / SQUARE_FEET_PER_ACRE };
  }
  return crs === "EGSA87"
    ? { unit: "stremmata", value: areaM2 / 1000 }
    : { unit: "hectares", value: areaM2 / 10_000 };
}
