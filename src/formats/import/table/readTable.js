import { identifyCoordinateField } from "../fieldNames";
import { alignWords, findPrecisePosition, weighCells } from "./coordinateColumns";
import { detectLayout } from "./detectLayout";
import { findHeaderPairs } from "./layoutCandidates";
import { createRowReader } from "./rowReader";
import { splitRows } from "./splitRows";

const DIGIT_START_PATTERN = /^\s*-?\d/;

/** Reads delimited text. Every row that may hold a point becomes a marker or a skipped entry. */
export async function readTable(text, context) {
  const { collector, scheduler } = context;
  const layout = await detectLayout(text, context);
  const { separator, header, columns, crs, alignmentIndex, unsupportedCrsName } = layout;
  const readCells = createRowReader(layout, collector);
  const [xIndex, yIndex] = ["x", "y"].map((role) =>
    columns.findIndex((column) => column.role === role),
  );
  const headerLine = header?.line ?? 0;
  let conflictingHeaderText = null;

  /** Two stray quotes, such as ditto marks, make the rows between them part of one cell. */
  function reportQuotedRows({ line, cells }) {
    const lineTexts = cells.join(separator).split("\n");
    lineTexts.forEach((lineText, lineIndex) => {
      const { [xIndex]: x, [yIndex]: y } = lineText.split(separator);
      const isOwnPosition = x === cells[xIndex] && y === cells[yIndex];
      if (!isOwnPosition && weighCells(y, x)?.isPrecise) {
        collector.addSkipped(line + lineIndex, "ROW_INSIDE_QUOTES", lineText);
      }
    });
  }

  /** Joined files repeat their header, and the second may have the axes in other columns. */
  function isLaterHeader(cells) {
    const axisCells = [cells[xIndex] ?? "", cells[yIndex] ?? ""];
    return (
      !DIGIT_START_PATTERN.test(axisCells[0]) &&
      (header !== null || collector.getResult().markers.length > 0) &&
      axisCells.some(identifyCoordinateField) &&
      findHeaderPairs(cells).length > 0
    );
  }

  function hasSameAxes(cells) {
    return (
      [xIndex, yIndex].every((index) => cells[index] === header?.cells[index]) ||
      findHeaderPairs(cells).some((pair) => pair.xIndex === xIndex && pair.yIndex === yIndex)
    );
  }

  function readRow(row) {
    const { line, cells } = row;
    if (line <= headerLine) {
      if (line < headerLine && findPrecisePosition(cells) !== -1) {
        collector.addSkipped(line, "ROW_ABOVE_HEADER", cells.join(separator));
      }
    } else if (row.hasUnclosedQuote) {
      collector.addSkipped(line, "UNCLOSED_QUOTE", cells.join(separator));
    } else if (unsupportedCrsName) {
      collector.addSkipped(line, "UNSUPPORTED_CRS", unsupportedCrsName);
    } else if (isLaterHeader(cells)) {
      conflictingHeaderText = hasSameAxes(cells) ? null : cells.join(separator);
    } else if (conflictingHeaderText) {
      collector.addSkipped(line, "COLUMNS_CHANGED", conflictingHeaderText);
    } else {
      readCells(line, alignmentIndex === undefined ? cells : alignWords(cells, alignmentIndex));
      if (row.lineCount > 1) reportQuotedRows(row);
    }
  }

  for (const { rows, offset } of splitRows(text, separator)) {
    rows.forEach(readRow);
    await scheduler.yieldIfDue(Math.min(1, offset / text.length));
  }
  return {
    format: "text",
    crs,
    table: { separator: separator[0], hasHeader: header !== null, columns },
  };
}
