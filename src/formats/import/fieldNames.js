// Recognizes column headers and GeoJSON property names.
import { foldText } from "../foldText";

const MAX_NAME_LENGTH = 80;
/** Greek letters whose capitals look Latin, and their Latin twins. */
const GREEK_HOMOGLYPHS = "αβεζηικμνορτυχ";
const LATIN_HOMOGLYPHS = "abezhikmnoptyx";
const HOMOGLYPH_PATTERN = new RegExp(`[${GREEK_HOMOGLYPHS}]`, "g");

/** Returns the words of `name` without case, accents, digits or a suffix in brackets. */
function splitWords(name) {
  const spacedName = name.slice(0, MAX_NAME_LENGTH).replace(/([a-z])([A-Z])/g, "$1 $2");
  return foldText(spacedName)
    .replace(/(\S)\s*[([].*$/s, "$1")
    .replace(/(?:egsa|εγσα|ggrs|wgs)[\s'΄_-]*\d*/g, " ")
    .replace(HOMOGLYPH_PATTERN, (letter) => LATIN_HOMOGLYPHS[GREEK_HOMOGLYPHS.indexOf(letter)])
    .split(/[^a-z#α-ω]+/)
    .filter(Boolean);
}

function defineNames(names) {
  return names.split(" ").map((name) => splitWords(name).join(""));
}

/**
 * Pairs of coordinate names, in order of preference. `crs` is the system that the names imply.
 * Πλάτος and μήκος come last because they also mean width and length.
 */
const COORDINATE_NAMES = [
  {
    x: defineNames("lon long lng longitude longitud longitudine längengrad γεωγραφικό_μήκος"),
    y: defineNames("lat latitude latitud latitudine breitengrad γεωγραφικό_πλάτος"),
    crs: "WGS84",
  },
  {
    x: defineNames("e east easting eastings ανατολή ανατολικά"),
    y: defineNames("n north northing northings βορράς βόρεια"),
    crs: "EGSA87",
  },
  {
    x: defineNames("x xcoord coordx τετμημένη"),
    y: defineNames("y ψ ycoord coordy τεταγμένη"),
  },
  { x: defineNames("λ μήκος länge"), y: defineNames("φ πλάτος breite"), crs: "WGS84" },
];

const TITLE_NAMES = defineNames("title name τίτλος όνομα ονομασία label");
const NUMBER_NAMES = defineNames(
  "σημείο point κορυφή station στάση waypoint point_id point_no point_number pt p id no nr number " +
    "α/α αριθμός αρ_σημείου κωδικός code #",
);
const NOTE_NAMES = defineNames(
  "note notes description desc περιγραφή σημείωση σημειώσεις παρατηρήσεις σχόλια σχόλιο " +
    "comment comments remarks",
);
const CODE_NAMES = defineNames("code κωδικός d cmt");
const ELEVATION_NAMES = defineNames("elevation elev ele z h υψόμετρο altitude alt");
const HEIGHT_NAMES = defineNames("height ύψος");
const FEET_PATTERN = /(?:^|[^a-z])ft(?:$|[^a-z])|feet/i;
/** "Lat error" and "Antenna H" contain a coordinate's name without being that coordinate. */
const DISQUALIFYING_WORDS = defineNames(
  "acc accuracy err error rms std sd sigma delta offset antenna ακρίβεια σφάλμα",
);

/** Returns the indexes of the fields that are one of `names`, in the order of `names`. */
function findWholeMatches(fieldWords, names) {
  const keys = fieldWords.map((words) => words.join(""));
  return names.map((name) => keys.indexOf(name)).filter((index) => index !== -1);
}

/** Also returns, after the whole matches, fields with one of `names` as a word: "target_x". */
function findMatches(fieldWords, names) {
  const isMatch = (words) =>
    words.some((word) => names.includes(word)) &&
    !words.some((word) => DISQUALIFYING_WORDS.includes(word));
  const wordMatches = fieldWords.flatMap((words, index) => (isMatch(words) ? [index] : []));
  return [...new Set([...findWholeMatches(fieldWords, names), ...wordMatches])];
}

/** Returns the candidate pairs `{ xIndex, yIndex, crs? }` among `fieldNames`, best first. */
export function findCoordinateFields(fieldNames) {
  const fieldWords = fieldNames.map(splitWords);
  const pairs = COORDINATE_NAMES.flatMap(({ x, y, crs }) => {
    const yIndexes = findMatches(fieldWords, y);
    return findMatches(fieldWords, x)
      .map((xIndex, rank) => ({ xIndex, yIndex: yIndexes[rank], crs }))
      .filter(({ xIndex, yIndex }) => yIndex !== undefined && xIndex !== yIndex);
  });
  // Original E/N is exact, while degrees beside it are derived from it.
  const isLabelledGrid = ({ xIndex, crs }) => crs !== "WGS84" && hasEgsa87Label(fieldNames[xIndex]);
  return [...pairs.filter(isLabelledGrid), ...pairs.filter((pair) => !isLabelledGrid(pair))];
}

/** Returns `{ axis: "x" | "y", crs? }` for the name of a coordinate, or null. */
export function identifyCoordinateField(fieldName) {
  const fieldWords = [splitWords(fieldName)];
  for (const { x, y, crs } of COORDINATE_NAMES) {
    if (findMatches(fieldWords, x).length > 0) return { axis: "x", crs };
    if (findMatches(fieldWords, y).length > 0) return { axis: "y", crs };
  }
  return null;
}

function hasEgsa87Label(fieldName) {
  return /egsa|εγσα|ggrs/.test(foldText(fieldName));
}

/**
 * Whether `fieldName` names a system whose values would pass for `crs` and land elsewhere: UTM
 * shares the ranges of EGSA87, and degrees on the EGSA87 datum are about 300 m from WGS84.
 */
export function hasConflictingCrsLabel(fieldName, crs) {
  return /utm|ed[ _-]?50/i.test(fieldName) || (crs === "WGS84" && hasEgsa87Label(fieldName));
}

/** Returns the index of the `title`, `note` and `elevation` field, each undefined when absent. */
export function findAttributeFields(fieldNames) {
  const fieldWords = fieldNames.map(splitWords);
  const note = findMatches(fieldWords, NOTE_NAMES)[0];
  const title = [
    ...findMatches(fieldWords, TITLE_NAMES),
    ...findWholeMatches(fieldWords, NUMBER_NAMES),
  ].find((index) => index !== note);
  return {
    title,
    note: note ?? findWholeMatches(fieldWords, CODE_NAMES).find((index) => index !== title),
    elevation: [
      ...findMatches(fieldWords, ELEVATION_NAMES),
      ...findWholeMatches(fieldWords, HEIGHT_NAMES),
    ].find((index) => !FEET_PATTERN.test(fieldNames[index])),
  };
}
