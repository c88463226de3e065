import { removeFormulaGuard } from "../../formulaGuard";
import { parseDecimal, parseElevation } from "../../parseNumbers";
import { parsePositionCell } from "./positionCell";

const INTEGER_PATTERN = /^\s*[-+−]?\d+\s*$/;
const PLACEHOLDER_PATTERN = /^\s*(?:[-–—?]*|#?n\/?a|nan|null|none)\s*$/i;
const SPLIT_DECIMALS_PATTERN = /(?:^|,)-?\d+,\d+,-?\d+,\d+(?:,|$)/;
/** The group separator of a northing appears twice: "4.203.728". */
const GROUP_SEPARATOR_PATTERN = /^\s*\d([.,])\d{3}\1/;

function isNumberCell(cell = "") {
  return parseDecimal(cell) !== null;
}

/** Returns a function that adds the point in one row's cells, or skips it with a reason. */
export function createRowReader({ separator, header, columns, crs }, collector) {
  const roles = columns.map((column) => column.role);
  const findIndexes = (role) => roles.flatMap((other, index) => (other === role ? [index] : []));
  const [xIndex, yIndex, positionIndex] = ["x", "y", "position"].map((role) => roles.indexOf(role));
  const firstAxisIndex = Math.min(xIndex, yIndex);
  const lastAxisIndex = Math.max(xIndex, yIndex);
  // Without a header, the columns come from the first rows, and elevations may start only later.
  if (!header && crs === "EGSA87" && roles.length === lastAxisIndex + 1) {
    roles.push("elevation");
  }
  const elevationIndex = roles.indexOf("elevation");
  const titleIndexes = findIndexes("title");
  const noteIndexes = findIndexes("note");
  const hasAxisColumns = xIndex !== -1 && yIndex !== -1;
  const hasAdjacentAxes = lastAxisIndex === firstAxisIndex + 1;
  const keepsExtraCells = roles[roles.length - 1] !== "ignored";
  const mayHaveDecimalCommas =
    separator === "," && !header && !columns[firstAxisIndex]?.sample.includes(".");
  const textSeparator = separator === "\t" ? " " : separator;

  function joinCells(textCells, joiner) {
    const text =
      textCells.length > 1
        ? textCells.filter((cell) => cell?.trim()).join(joiner)
        : (textCells[0] ?? "");
    return removeFormulaGuard(text.trim());
  }

  /**
   * Whether an integer coordinate may be only a part of one: decimal commas in a comma-separated
   * row, degrees and minutes in separate cells, or a number that spilled from the title.
   */
  function hasAmbiguousNumbers(cells) {
    const firstCell = cells[firstAxisIndex];
    if (!INTEGER_PATTERN.test(firstCell) || !isNumberCell(cells[lastAxisIndex + 1])) return false;
    if (crs === "EGSA87") return separator === "," && /^\d{1,3}$/.test(cells[firstAxisIndex + 1]);
    if (!hasAdjacentAxes) {
      return INTEGER_PATTERN.test(cells[lastAxisIndex]) && isNumberCell(cells[firstAxisIndex + 1]);
    }
    if (header && separator !== "," && separator !== " ") return false;
    if (header && cells.slice(roles.length).some((cell) => cell.trim())) return true;
    const [nextCell, secondNextCell] = cells.slice(lastAxisIndex + 1);
    const hasFraction = [cells[lastAxisIndex], nextCell].some(
      (cell) => !INTEGER_PATTERN.test(cell),
    );
    if (separator === " " && hasFraction) return true;
    // "Well,39,7,23" is more likely 39.7, 23 than whole degrees with the note "23".
    if (mayHaveDecimalCommas && !hasFraction) return true;
    const isNextNote = (roles[lastAxisIndex + 1] ?? "note") === "note";
    return isNextNote && (!INTEGER_PATTERN.test(nextCell) || isNumberCell(secondNextCell));
  }

  function addPoint(line, cells, x, y, positionElevationM) {
    const noteCells = noteIndexes.map((index) => cells[index]);
    // Extra cells are a note, or the rest of one that an unquoted separator split.
    if (keepsExtraCells && cells.length > roles.length) {
      noteCells.push(joinCells(cells.slice(roles.length), textSeparator));
    }

    const elevationText = cells[elevationIndex] ?? "";
    const groupSeparator = GROUP_SEPARATOR_PATTERN.exec(y)?.[1];
    const elevationM = parseElevation(elevationText, groupSeparator);
    // Text in place of an elevation is kept in the note, so that neither it nor the point is lost.
    if (elevationM === null && !PLACEHOLDER_PATTERN.test(elevationText.trim())) {
      noteCells.unshift(elevationText);
    }
    collector.addPoint({
      line,
      title: joinCells(
        titleIndexes.map((index) => cells[index]),
        " ",
      ),
      note: joinCells(noteCells, textSeparator),
      crs,
      x,
      y,
      elevationM: elevationM ?? positionElevationM,
    });
  }

  function readAxisCells(line, cells) {
    const x = cells[xIndex] ?? "";
    const y = cells[yIndex] ?? "";
    if (x.trim() === "" && y.trim() === "") {
      collector.addSkipped(line, "NO_COORDINATES");
    } else if (hasAmbiguousNumbers(cells)) {
      const numberCells = cells.slice(firstAxisIndex);
      collector.addSkipped(line, "AMBIGUOUS_NUMBERS", numberCells.join(separator));
    } else if (!hasAdjacentAxes && /^[EW][NS]$/.test(cells[xIndex + 1] + cells[yIndex + 1])) {
      // GPS loggers write each hemisphere in the column after its value.
      addPoint(line, cells, x + cells[xIndex + 1], y + cells[yIndex + 1]);
    } else {
      addPoint(line, cells, x, y);
    }
  }

  function readPositionCell(line, cells) {
    const cell = cells[positionIndex] ?? "";
    const { points = [], skipCode, value } = parsePositionCell(cell, columns[positionIndex].name);
    if (skipCode) collector.addSkipped(line, skipCode, value);
    for (const { x, y, elevationM } of points) addPoint(line, cells, x, y, elevationM);
  }

  function skipUnknownCells(line, cells) {
    const rowText = cells.join(separator);
    const hasSplitDecimals = separator === "," && SPLIT_DECIMALS_PATTERN.test(rowText);
    collector.addSkipped(line, hasSplitDecimals ? "AMBIGUOUS_NUMBERS" : "UNKNOWN_COLUMNS", rowText);
  }

  if (hasAxisColumns) return readAxisCells;
  return positionIndex === -1 ? skipUnknownCells : readPositionCell;
}
