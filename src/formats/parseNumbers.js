// Each parser reads the whole text or returns null.
import DMS from "geographiclib-dms";

/** Longer text is never a number. The limit also bounds the patterns' backtracking. */
const MAX_NUMBER_LENGTH = 64;

const PLAIN_PATTERN = /^-?\d+(?:\.\d+)?$/;
const DECIMAL_PATTERN = /^[-+]?(?=\.?\d)\d*(?:\.(\d*))?(?:e([-+]?\d+))?$/i;
const MINUS_PATTERN = /^[−–]/;
const GROUPED_PATTERN = /^([-+]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const METER_SUFFIX_PATTERN = /\s*[mμ]\.?$/;

/** Parses a number with a decimal point or comma, and no digit grouping. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_NUMBER_LENGTH) return null;
  const pointText = trimmedText.replace(",", ".");
  if (PLAIN_PATTERN.test(pointText)) return Number(pointText);

  const match = DECIMAL_PATTERN.exec(pointText.replace(MINUS_PATTERN, "-"));
  if (!match) return null;
  // A spreadsheet writes 4203728.04 as 4.20E+06 in a narrow column. The lost digits are not zeros.
  const [numberText, fractionDigits = "", exponent = "0"] = match;
  return Number(exponent) > fractionDigits.length ? null : Number(numberText);
}

function parseGrouped(text) {
  const match = text.length <= MAX_NUMBER_LENGTH && GROUPED_PATTERN.exec(text);
  return match ? Number(`${match[1].split(match[2]).join("")}.${match[3] ?? "0"}`) : null;
}

function removeMetreSuffix(text) {
  return text.length > MAX_NUMBER_LENGTH ? text : text.replace(METER_SUFFIX_PATTERN, "");
}

/** Parses an easting or northing. No valid one is below 1000, so "476.000" is 476000. */
export function parseGridMeters(text) {
  const value = parseDecimal(text);
  if (value >= 1000) return value;
  const numberText = removeMetreSuffix(text.trim());
  return parseGrouped(numberText) ?? value ?? parseDecimal(numberText);
}

/** Parses an elevation. "1.234" is 1234 only when `groupSeparator` is ".". */
export function parseElevation(text, groupSeparator) {
  const value = parseDecimal(text);
  if (value !== null && !groupSeparator) return value;
  const numberText = removeMetreSuffix(text.trim());
  return groupSeparator && numberText.includes(groupSeparator)
    ? parseGrouped(numberText)
    : (parseDecimal(numberText) ?? parseGrouped(numberText));
}

// The Greek letters stand for Βόρειο, Ανατολικό and Δυτικό; Greek Ε is a mistyped E. Greek Ν is
// absent because it can be Νότιο (south) or a mistyped N (north).
const HEMISPHERE_SIGNS = {
  lat: { N: 1, S: -1, Β: 1 },
  lon: { E: 1, W: -1, Ε: 1, Α: 1, Δ: -1 },
};
const HEMISPHERE = "([NSEWΒΕΑΔ])?";
const COMPONENT = String.raw`(\d+(?:[.,]\d+)?)`;
const SEXAGESIMAL_COMPONENT = String.raw`(\d{1,2}(?:[.,]\d+)?)(?!\d)`;
const DEGREE_MARK = "[°º˚od]";
const MINUTE_MARK = "['′’‘´΄`]";
const SECOND_MARK = `(?:["″”“]|${MINUTE_MARK}{2})`;
const ANGLE_PATTERN = new RegExp(
  `^${HEMISPHERE} ?([-+−–])?${COMPONENT}` +
    `(?: ?${DEGREE_MARK}|(?: ?${DEGREE_MARK} ?|[: ])${SEXAGESIMAL_COMPONENT}` +
    `(?: ?${MINUTE_MARK}|(?: ?${MINUTE_MARK} ?|[: ])${SEXAGESIMAL_COMPONENT}` +
    `(?: ?${SECOND_MARK})?)?)? ?${HEMISPHERE}$`,
  "i",
);

function decodeComponents(components) {
  try {
    return DMS.Decode(components.filter(Boolean).join(":").replace(/,/g, ".")).val;
  } catch {
    // Minutes or seconds of 60 or more, or decimals before the last component.
    return null;
  }
}

/** Parses decimal degrees or degrees-minutes-seconds. `axis` is "lat" or "lon". */
export function parseDegrees(text, axis) {
  const value = parseDecimal(text);
  if (value !== null || text.length > MAX_NUMBER_LENGTH) return value;

  const match = ANGLE_PATTERN.exec(text.trim().replace(/\s+/g, " "));
  if (!match) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  // "-37 S" and "N 37 S" state the direction twice.
  if ([prefix, sign, suffix].filter(Boolean).length > 1) return null;

  const hemisphere = (prefix ?? suffix)?.toUpperCase();
  const signFactor = sign && sign !== "+" ? -1 : 1;
  const factor = hemisphere ? HEMISPHERE_SIGNS[axis][hemisphere] : signFactor;
  const magnitudeDeg = decodeComponents([degrees, minutes, seconds]);
  return factor === undefined || magnitudeDeg === null ? null : factor * magnitudeDeg;
}
