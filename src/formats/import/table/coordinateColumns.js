// Finds the coordinate columns of a table from its values.
import { identifyPosition } from "../../parseCoordinates";
import { parseDecimal } from "../../parseNumbers";

// The weight of two adjacent cells says how likely they are to be a position.
const OTHER_GRID_WEIGHT = 0.25;
const COARSE_DEGREE_WEIGHT = 1;
/** Degrees with at least this many decimals weigh their number of decimals. */
const MIN_PRECISE_DECIMALS = 2;
const MAX_DEGREE_WEIGHT = 4;
const EGSA87_WEIGHT = 5;
/** Breaks a tie in favour of the standard layout, title first. */
const STANDARD_LAYOUT_FACTOR = 1.1;
const MAX_COLUMN_INDEX = 12;

const DIGIT_PATTERN = /\d/;
const NUMBERS_ONLY_PATTERN = /^[-\d.,\s]+$/;
const FRACTION_PATTERN = /^\s*-?\d+[.,]\d+\s*$/;
const ANGLE_NOTATION_PATTERN = /[°º˚]|\d *[NSEW] *$|^ *[NSEW] *\d+[.,]/;

function countDecimals(cell) {
  if (ANGLE_NOTATION_PATTERN.test(cell)) return MAX_DEGREE_WEIGHT;
  return /[.,](\d+)/.exec(cell)?.[1].length ?? 0;
}

/**
 * Whether two cells that pass for degrees come from splitting a row at the wrong separator:
 * "36,8 24,2" leaves "8 24", which reads as 8°24′, and "36, 24," leaves "36,".
 */
function areFragments(firstCell, secondCell) {
  if (!NUMBERS_ONLY_PATTERN.test(firstCell + secondCell)) return false;
  const [first, second] = [firstCell, secondCell].map((cell) => cell.trim().split(/\s+/));
  const isIntegerPair = first.length === 2 && !FRACTION_PATTERN.test(first[1]);
  return first.length !== second.length || isIntegerPair || firstCell.endsWith(",");
}

/** Returns `{ crs, isXFirst, weight, isPrecise }` when two cells can be a position, or null. */
export function weighCells(firstCell = "", secondCell = "") {
  if (!DIGIT_PATTERN.test(firstCell) || !DIGIT_PATTERN.test(secondCell)) return null;
  const match = identifyPosition(firstCell, secondCell);
  if (!match) {
    // Metres of another grid: reading them as EGSA87 lets the reasons name the range.
    const isOtherGrid = [firstCell, secondCell].every((cell) => Math.abs(parseDecimal(cell)) > 360);
    if (!isOtherGrid) return null;
    return { crs: "EGSA87", isXFirst: true, weight: OTHER_GRID_WEIGHT, isPrecise: false };
  }
  const { isXFirst, position } = match;
  if (position.crs === "EGSA87") {
    return { crs: "EGSA87", isXFirst, weight: EGSA87_WEIGHT, isPrecise: true };
  }
  if (areFragments(firstCell, secondCell)) return null;
  const decimalCount = Math.min(countDecimals(firstCell), countDecimals(secondCell));
  const isPrecise = decimalCount >= MIN_PRECISE_DECIMALS;
  const weight = isPrecise ? Math.min(decimalCount, MAX_DEGREE_WEIGHT) : COARSE_DEGREE_WEIGHT;
  return { crs: "WGS84", isXFirst, weight, isPrecise };
}

/** Whether degrees of `weight` can follow `leadingCells`, which may hold one integer at most. */
function canPrecedeDegrees(leadingCells, weight) {
  const numberCells = leadingCells.filter((cell) => parseDecimal(cell) !== null);
  if (numberCells.length === 0) return weight >= MIN_PRECISE_DECIMALS;
  const isOneInteger = numberCells.length === 1 && !FRACTION_PATTERN.test(numberCells[0]);
  return isOneInteger && weight > MIN_PRECISE_DECIMALS;
}

/** In "37.5,23.5,45.5" the first number may be a title, or the last an elevation. */
function isUndecidedTriple(cells) {
  return (
    FRACTION_PATTERN.test(cells[0]) &&
    [0, 1].every(
      (index) => weighCells(cells[index], cells[index + 1])?.weight <= MIN_PRECISE_DECIMALS,
    )
  );
}

/**
 * Weighs the cells at `index` and `index + 1` of a row without a header. Almost any two small
 * numbers are valid degrees, so the cells before them must make sense too.
 */
function weighCandidate(cells, index) {
  const match = weighCells(cells[index], cells[index + 1]);
  if (!match) return null;
  const needsContext = match.crs === "WGS84" && index > 1;
  if (needsContext && !canPrecedeDegrees(cells.slice(0, index), match.weight)) return null;
  const factor = index === 1 && !match.isPrecise ? STANDARD_LAYOUT_FACTOR : 1;
  return { ...match, weight: match.weight * factor };
}

/** Returns `{ index, score, matches }` of the likeliest adjacent coordinate columns, or null. */
export function findCoordinateColumns(cellRows) {
  if (cellRows.filter(isUndecidedTriple).length >= cellRows.length / 2) return null;
  const cellCount = Math.max(0, ...cellRows.map((cells) => cells.length));
  let best = null;
  for (let index = 0; index <= Math.min(cellCount - 2, MAX_COLUMN_INDEX); index += 1) {
    const matches = cellRows.map((cells) => weighCandidate(cells, index)).filter(Boolean);
    const score = matches.reduce((sum, match) => sum + match.weight, 0);
    if (score > (best?.score ?? 0)) best = { index, score, matches };
  }
  return best;
}

/** Returns the index of the first coordinate in `cells` when they clearly hold a position, or -1. */
export function findPrecisePosition(cells) {
  const columns = findCoordinateColumns([cells]);
  return columns?.matches[0].isPrecise ? columns.index : -1;
}

/**
 * In a space-separated row the title can be several words, or none. Returns `cells` with the
 * first coordinate at `coordinateIndex`.
 */
export function alignWords(cells, coordinateIndex) {
  const expectedMatch = weighCells(cells[coordinateIndex], cells[coordinateIndex + 1]);
  if (coordinateIndex === 0 || expectedMatch?.weight >= MAX_DEGREE_WEIGHT) return cells;
  const index = findPrecisePosition(cells);
  if (index === -1) return cells;
  if (index <= coordinateIndex) return [...Array(coordinateIndex - index).fill(""), ...cells];
  const title = cells.slice(coordinateIndex - 1, index).join(" ");
  return [...cells.slice(0, coordinateIndex - 1), title, ...cells.slice(index)];
}
