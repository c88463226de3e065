// Three ways to find the coordinates in sample rows. Each returns null, or
// `{ header, coordinateRoles, score, isCertain?, isGrid?, alignmentIndex? }`, where `header` is a
// row or null and `coordinateRoles` maps column indexes to "x", "y" or "position".
import { parseDecimal } from "../../parseNumbers";
import { findAttributeFields, findCoordinateFields, identifyCoordinateField } from "../fieldNames";
import {
  alignWords,
  findCoordinateColumns,
  findPrecisePosition,
  weighCells,
} from "./coordinateColumns";
import { isWktCell, parsePositionCell } from "./positionCell";

/** A fraction, an angle or a long integer. A header may hold a short integer, such as a year. */
const MEASUREMENT_PATTERN = /^\s*(?:[-+−]|[NSEW] ?)?\d+(?:[.,: ]\d|\d{4}| ?[°º]| ?[NSEW]\s*$)/;
const MAX_POSITION_COLUMN_COUNT = 30;
const POSITION_SAMPLE_ROW_COUNT = 10;
const POSITION_CELL_WEIGHT = 3;

/** Returns the first of `candidates` with the highest value of `key`, or null. */
function selectBest(candidates, key) {
  return candidates.reduce((best, next) => (next[key] > (best?.[key] ?? -1) ? next : best), null);
}

export function isMajority(items, predicate) {
  return items.filter(predicate).length > items.length / 2;
}

/** Returns the candidate for one named pair of columns, or [] when there is none. */
function scoreNamedPair({ xIndex, yIndex }, header, rows, separator) {
  const isAligned = separator === " " && Math.abs(xIndex - yIndex) === 1;
  const alignmentIndex = isAligned ? Math.min(xIndex, yIndex) : undefined;
  const dataRows = rows.filter((row) => row.line > header.line);
  // In "lat deg lon deg", the words of the header are not the columns of the rows.
  const isShorter = ({ cells }) => cells.length < header.cells.length;
  if (separator === " " && !isAligned && isMajority(dataRows, isShorter)) return [];

  const matches = dataRows
    .map(({ cells }) => (isAligned ? alignWords(cells, alignmentIndex) : cells))
    .map((cells) => weighCells(cells[yIndex], cells[xIndex]))
    .filter(Boolean);
  const preciseCount = matches.filter((match) => match.isPrecise).length;
  // Some lists call the northing X. The ranges do not overlap, so the values decide.
  const isSwapped = isMajority(
    matches,
    ({ crs, isPrecise, isXFirst }) => crs === "EGSA87" && isPrecise && isXFirst,
  );
  return {
    header,
    coordinateRoles: { [xIndex]: isSwapped ? "y" : "x", [yIndex]: isSwapped ? "x" : "y" },
    score: matches.reduce((sum, match) => sum + match.weight, 0),
    isCertain: dataRows.length > 0 && preciseCount === dataRows.length,
    positionCount: matches.filter((match) => match.weight >= 1).length,
    alignmentIndex,
  };
}

/** Returns the coordinate pairs that `cells` name when they can be a header. */
export function findHeaderPairs(cells) {
  const isHeader = cells.length > 1 && !cells.some((cell) => MEASUREMENT_PATTERN.test(cell));
  return isHeader ? findCoordinateFields(cells) : [];
}

/** Finds a header that names the coordinates. Of two above the same rows, the lower one wins. */
export function findNamedLayout(rows, separator) {
  const candidatesByRow = rows.map((header) =>
    findHeaderPairs(header.cells).flatMap((pair) => scoreNamedPair(pair, header, rows, separator)),
  );
  return selectBest(candidatesByRow.reverse().flat(), "positionCount");
}

/** Whether `cells` hold no number, and a different name in each column of `indexes`. */
function canBeHeader(cells, indexes) {
  const names = indexes.map((index) => cells[index] ?? "");
  return (
    new Set(names).size === names.length &&
    names.every((name) => /^\s*[^\s\d"-]/.test(name)) &&
    cells.every((cell) => parseDecimal(cell) === null && !MEASUREMENT_PATTERN.test(cell))
  );
}

/** Returns the header above `firstDataRow` whose coordinate names are unknown, or null. */
export function findUnnamedHeader(rows, firstDataRow, indexes) {
  const candidates = rows.filter(
    (row) => row.line < firstDataRow?.line && canBeHeader(row.cells, indexes),
  );
  const titledCandidates = candidates.filter(
    ({ cells }) => findAttributeFields(cells).title !== undefined,
  );
  return titledCandidates.pop() ?? candidates.pop() ?? null;
}

/** Whether a half-recognized header, or a row that does not line up, puts the longitude first. */
function hasXFirstNames(header, index, leadingRows) {
  if (header) {
    const [first, second] = header.cells.slice(index).map(identifyCoordinateField);
    return first?.axis === "x" || second?.axis === "y";
  }
  const pairs = leadingRows.flatMap(({ cells }) => findHeaderPairs(cells));
  return pairs.some(({ xIndex, yIndex }) => xIndex < yIndex);
}

/** Finds two adjacent columns whose values are positions. */
export function findAdjacentLayout(rows, separator) {
  const isAligned = separator === " " && rows.some(({ cells }) => findPrecisePosition(cells) > 0);
  const cellRows = rows.map(({ cells }) => (isAligned ? alignWords(cells, 1) : cells));
  const columns = findCoordinateColumns(cellRows);
  if (!columns) return null;

  const { index, score, matches } = columns;
  const firstDataIndex = cellRows.findIndex((cells) => weighCells(cells[index], cells[index + 1]));
  // With spaces, a title row cannot be told from a header, so it is reported as a skipped row.
  const header =
    separator === " " ? null : findUnnamedHeader(rows, rows[firstDataIndex], [index, index + 1]);
  // Under unknown names, small numbers are more likely counts or prices than degrees.
  if (header && matches.every(({ crs, isPrecise }) => crs === "WGS84" && !isPrecise)) return null;

  const isNamedXFirst =
    matches[0].crs === "WGS84" && hasXFirstNames(header, index, rows.slice(0, firstDataIndex));
  const isXFirst = isNamedXFirst || isMajority(matches, (match) => match.isXFirst);
  return {
    header,
    coordinateRoles: { [index]: isXFirst ? "x" : "y", [index + 1]: isXFirst ? "y" : "x" },
    score,
    isGrid: matches.every(({ crs, isPrecise }) => crs === "EGSA87" && isPrecise),
    alignmentIndex: isAligned ? 1 : undefined,
  };
}

/** Integer degrees are not enough: "3/4" and "12, 14" occur in notes and addresses. */
function isPositionCell(cell = "") {
  if (isWktCell(cell)) return true;
  const point = /\d/.test(cell) && parsePositionCell(cell).points?.[0];
  return Boolean(point) && (point.crs === "EGSA87" || ![point.x, point.y].some(Number.isInteger));
}

/** Finds a column whose cells each hold a whole position. */
export function findPositionLayout(rows) {
  const sampleRows = rows.slice(0, POSITION_SAMPLE_ROW_COUNT);
  const candidates = [];
  for (let index = 0; index < MAX_POSITION_COLUMN_COUNT; index += 1) {
    const dataRows = sampleRows.filter(({ cells }) => isPositionCell(cells[index]));
    if (dataRows.length === 0) continue;
    const header = findUnnamedHeader(rows, dataRows[0], [index]);
    const score = (POSITION_CELL_WEIGHT * dataRows.length * rows.length) / sampleRows.length;
    candidates.push({ header, coordinateRoles: { [index]: "position" }, score });
  }
  return selectBest(candidates, "score");
}
