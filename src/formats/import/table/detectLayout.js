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
} from "./layoutCandidates";
import { parsePositionCell } from "./positionCell";
import { splitRows } from "./splitRows";

/** In order of preference: a comma or space is often part of a cell, and a tab almost never. */
const SEPARATORS = ["\t", ";", ",", " "];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 40;
const MAX_COLUMN_COUNT = 256;
/** A header that names the coordinates outweighs any evidence from values alone. */
const NAMED_HEADER_FACTOR = 100;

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
  if (namedLayout) {
    return { ...namedLayout, separator, rows, score: namedLayout.score * NAMED_HEADER_FACTOR + 1 };
  }
  const adjacentLayout = findAdjacentLayout(rows, separator);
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
  const hasElevation =
    crs === "EGSA87" && cellRows.some((cells) => parseElevation(cells[nextIndex] ?? "") !== null);
  return roles.map((role, index) => {
    if (role || firstIndex === -1) return role ?? "ignored";
    if (index < firstIndex) return "title";
    return index === nextIndex && hasElevation ? "elevation" : "note";
  });
}

function detectCrs(roles, names, cellRows) {
  const [xIndex, yIndex, positionIndex] = ["x", "y", "position"].map((role) => roles.indexOf(role));
  const namedCrs = identifyCoordinateField(names[xIndex] ?? "")?.crs;
  // Small values under E and N belong to a local grid, and are not degrees.
  if (namedCrs === "EGSA87") return namedCrs;
  const matches = cellRows
    .map((cells) =>
      positionIndex === -1
        ? weighCells(cells[yIndex], cells[xIndex])
        : parsePositionCell(cells[positionIndex] ?? "").points?.[0],
    )
    .filter((match) => match && (namedCrs !== "WGS84" || match.crs === "WGS84" || match.isPrecise));
  const gridCount = matches.filter((match) => match.crs === "EGSA87").length;
  return gridCount > matches.length / 2 ? "EGSA87" : "WGS84";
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
    const candidate = findCandidate(sampleText, separator);
    if (!best || candidate.score > best.score) best = candidate;
    await scheduler.yieldIfDue();
  }
  return describeLayout(best, overrides);
}
