import Papa from "papaparse";

const CHUNK_LENGTH = 4 * 1024;
/** A quoted cell that is still open after this many characters has no closing quote. */
const MAX_RECORD_LENGTH = 256 * 1024;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = `[-+−]?${NUMBER}[°º](?: ?${NUMBER}['′’](?: ?${NUMBER}(?:["″”]|''))?)?`;
/** Quoted text, an angle such as `N 37° 59'`, a name such as `X (m)`, or any other word. */
const WORD_PATTERN = new RegExp(
  String.raw`"[^"]*"(?!\S)|(?:[NSEW] ${ANGLE}|${ANGLE}(?: ?[NSEW])?)(?!\S)|[^\s\d]+ \([^()]*\)(?!\S)|\S+`,
  "g",
);

function splitWords(lineText) {
  if (!/["°º(]/.test(lineText)) return lineText.trim().split(/\s+/);
  return lineText.match(WORD_PATTERN).map((word) => word.replace(/^"(.*)"$/, "$1"));
}

function findChunkEnd(text, offset) {
  const lineEndOffset = text.indexOf("\n", offset);
  return lineEndOffset === -1 ? text.length : lineEndOffset + 1;
}

/** Returns the cells of each record of `chunk` before the first one with a quoting error. */
function splitRecords(chunk, separator) {
  const recordText = chunk.endsWith("\n") ? chunk.slice(0, -1) : chunk;
  if (separator === " ") return { records: recordText.split("\n").map(splitWords) };
  const { data, errors } = Papa.parse(`${recordText}\n`, { delimiter: separator, newline: "\n" });
  return { records: data.slice(0, errors[0]?.row ?? -1), errorCode: errors[0]?.code };
}

/** A line such as `"Big" rock,…` is split with its quotes as ordinary characters. */
function splitMisquotedLine(lineText, separator, line) {
  const hasUnclosedQuote = lineText.split('"').length % 2 === 0;
  return { line, lineCount: 1, cells: lineText.split(separator), hasUnclosedQuote };
}

function hasContent(cells) {
  return cells.some((cell) => cell.trim() !== "");
}

/**
 * Yields `{ rows, offset }` for each chunk of `text`. A row is
 * `{ line, lineCount, cells, hasUnclosedQuote? }`, and blank rows are left out. A quoting error
 * affects only its own line. The separator " " stands for any run of white space.
 */
export function* splitRows(text, separator) {
  let offset = 0;
  let line = 1;
  let chunkLength = CHUNK_LENGTH;

  while (offset < text.length) {
    const chunk = text.slice(offset, findChunkEnd(text, offset + chunkLength));
    const { records, errorCode } = splitRecords(chunk, separator);
    const firstLine = line;
    const rows = [];

    if (records.length > 0) {
      const hasQuotes = chunk.includes('"');
      for (const cells of records) {
        const lineCount = hasQuotes ? cells.join("").split("\n").length : 1;
        if (hasContent(cells)) rows.push({ line, lineCount, cells });
        line += lineCount;
      }
      offset += errorCode
        ? chunk.split("\n", line - firstLine).join("\n").length + 1
        : chunk.length;
      chunkLength = CHUNK_LENGTH;
    } else if (
      errorCode === "MissingQuotes" &&
      chunkLength < MAX_RECORD_LENGTH &&
      offset + chunk.length < text.length
    ) {
      // The chunk may end inside a quoted cell that spans lines.
      chunkLength = 2 * chunk.length;
    } else {
      const [lineText] = chunk.split("\n", 1);
      rows.push(splitMisquotedLine(lineText, separator, line));
      line += 1;
      offset += lineText.length + 1;
      // The next line may be misquoted too, so it is parsed alone.
      chunkLength = 0;
    }
    yield { rows, offset };
  }
}
