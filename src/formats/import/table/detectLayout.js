import { parseDecimal, parseElevation } from "../../parseNumbers";
import {
  findAttributeFields,
  hasConflictingCrsLabel,
  identifyCoordinateField,
} from "../fieldNames";
import { alignWords, weighCells } from "./coordinateColumns";
import {
  findAdjacentLayout,
  findNamedLayout,
  findPositionLayout,
  findUnnamedHeader,
  isMajority,
} from "./layoutCandidates";
import { parsePositionCell } from "./positionCell";
import { splitRows } from "./splitRows";

/**
 * In order of preference: a comma or space is often part of a cell, and a tab almost never. The
 * padded forms win for `Well, 37,98, 23,72` and `"Well"; "37.98"; "23.72"`.
 */
const SEPARATORS = ["\t", ";", "; ", ",", ", ", " "];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 40;
const MAX_COLUMN_COUNT = 256;
/** A header that names the coordinates outweighs any evidence from values alone. */
const NAMED_HEADER_FACTOR = 100;
/** Even without a valid row, such a header outweighs coarse degrees under another separator. */
const NAMED_HEADER_ROW_SCORE = 1.5;

function readSampleRows(sampleText, separator) {
  const sampleRows = [];
  for (const { rows } of splitRows(sampleText, separator)) {
    sampleRows.push(...rows);
    if (sampleRows.length >= SAMPLE_ROW_COUNT) break;
  }
  return sampleRows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => ({ ...row, cells: row.cells.slice(0, MAX_COLUMN_COUNT) }));
}

/** The layout of a table without recognizable coordinates. Its score is below any other. */
function createUnknownLayout(rows) {
  const splitRowCount = rows.filter(({ cells }) => cells.length > 1).length;
  const firstDataRow = rows.find(({ cells }) => cells.some((cell) => parseDecimal(cell) !== null));
  return {
    header: findUnnamedHeader(rows, firstDataRow, [0, 1]),
    coordinateRoles: {},
    score: splitRowCount > rows.length / 2 ? 0 : -1,
  };
}

function findCandidate(sampleText, separator) {
  const rows = readSampleRows(sampleText, separator);
  const namedLayout = findNamedLayout(rows, separator);
  const adjacentLayout = namedLayout?.score > 0 ? null : findAdjacentLayout(rows, separator);
  // A title row such as "North fence, east side" looks like a header, but no positions are under
  // its names. Only EGSA87 values are distinctive enough to overrule it.
  if (namedLayout && !adjacentLayout?.isGrid) {
    const score = namedLayout.score * NAMED_HEADER_FACTOR + rows.length * NAMED_HEADER_ROW_SCORE;
    return { ...namedLayout, separator, rows, score };
  }
  const isConclusive = adjacentLayout?.score >= 2 * rows.length;
  const positionLayout = isConclusive ? null : findPositionLayout(rows);
  const layout =
    positionLayout?.score > (adjacentLayout?.score ?? 0) ? positionLayout : adjacentLayout;
  return { ...(layout ?? createUnknownLayout(rows)), separator, rows };
}

function assignRolesByName(roles, names) {
  const fields = findAttributeFields(names.map((name, index) => (roles[index] ? "" : name)));
  const namedRoles = [...roles];
  for (const [role, index] of Object.entries(fields)) {
    if (index !== undefined) namedRoles[index] ??= role;
  }
  if (!namedRoles.includes("title")) namedRoles[0] ??= "title";
  return namedRoles.map((role) => role ?? "ignored");
}

/** `[title] lat lon [note]`, or `[title] E N [elevation] [note]`. */
function assignRolesByOrder(roles, cellRows, crs) {
  const firstIndex = roles.findIndex(Boolean);
  const nextIndex = firstIndex + roles.filter(Boolean).length;
  const nextCells = cellRows.map((cells) => cells[nextIndex]?.trim()).filter(Boolean);
  const hasElevation =
    crs === "EGSA87" &&
    (nextCells.length === 0 || nextCells.some((cell) => parseElevation(cell) !== null));
  return roles.map((role, index) => {
    if (role || firstIndex === -1) return role ?? "ignored";
    if (index < firstIndex) return "title";
    return index === nextIndex && hasElevation ? "elevation" : "note";
  });
}

function detectPositionCrs(cells) {
  const points = cells.flatMap((cell) => parsePositionCell(cell).points?.[0] ?? []);
  return isMajority(points, (point) => point.crs === "EGSA87") ? "EGSA87" : "WGS84";
}

function detectAxisCrs(xName, cellPairs) {
  const field = identifyCoordinateField(xName);
  // Small values under E and N belong to a local grid, and are not degrees.
  if (field?.crs === "EGSA87") return "EGSA87";
  const matches = cellPairs.flatMap(([x, y]) => weighCells(y, x) ?? []);
  if (isMajority(matches, (match) => match.crs === "EGSA87" && match.isPrecise)) return "EGSA87";
  if (field?.crs === "WGS84") return "WGS84";
  // Under X and Y, a few values of a local grid can fall in the range of degrees.
  const numberPairs = cellPairs.filter((pair) => pair.every((cell) => parseDecimal(cell) !== null));
  const degreeCount = matches.filter((match) => match.crs === "WGS84").length;
  return degreeCount < (field ? numberPairs : matches).length / 2 ? "EGSA87" : "WGS84";
}

function detectCrs(roles, names, cellRows) {
  const [xIndex, yIndex, positionIndex] = ["x", "y", "position"].map((role) => roles.indexOf(role));
  if (xIndex === -1 || yIndex === -1) {
    return detectPositionCrs(cellRows.map((cells) => cells[positionIndex] ?? ""));
  }
  const cellPairs = cellRows.map((cells) => [cells[xIndex] ?? "", cells[yIndex] ?? ""]);
  return detectAxisCrs(names[xIndex] ?? "", cellPairs);
}

function describeLayout({ separator, rows, header, coordinateRoles, alignmentIndex }, overrides) {
  const names = header?.cells.map((cell) => cell.trim()) ?? [];
  const cellRows = rows
    .filter((row) => row.line > (header?.line ?? 0))
    .map(({ cells }) => (alignmentIndex === undefined ? cells : alignWords(cells, alignmentIndex)));
  const columnCount = names.length || Math.max(0, ...cellRows.map((cells) => cells.length));
  const partialRoles = Array.from({ length: columnCount }, (_, index) =>
    overrides.columnRoles ? (overrides.columnRoles[index] ?? "ignored") : coordinateRoles[index],
  );
  const crs = overrides.crs ?? detectCrs(partialRoles, names, cellRows);
  const roles = header
    ? assignRolesByName(partialRoles, names)
    : assignRolesByOrder(partialRoles, cellRows, crs);
  const conflictingName = names.find(
    (name, index) => ["x", "y"].includes(roles[index]) && hasConflictingCrsLabel(name, crs),
  );
  const columns = roles.map((role, index) => ({
    name: names[index] ?? "",
    sample: cellRows.find((cells) => cells[index]?.trim())?.[index].trim() ?? "",
    role,
  }));
  const unsupportedCrsName = overrides.crs ? undefined : conflictingName;
  return { separator, header, columns, crs, alignmentIndex, unsupportedCrsName };
}

/**
 * Tries each separator on the first rows of `text`, and keeps the one under which they hold the
 * most positions. Returns `{ separator, header, columns, crs, alignmentIndex?, unsupportedCrsName? }`.
 */
export async function detectLayout(text, { overrides, scheduler }) {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  let best = null;
  for (const separator of SEPARATORS) {
    if (best && !sampleText.includes(separator)) continue;
    const candidate = findCandidate(sampleText, separator);
    if (!best || candidate.score > best.score) best = candidate;
    if (best.isCertain) break;
    await scheduler.yieldIfDue();
  }
  return describeLayout(best, overrides);
}
