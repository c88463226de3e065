/** Returns a function from an offset in `text` to its 1-based line. Offsets must not decrease. */
export function createLineCounter(text) {
  let line = 1;
  let lineEndOffset = text.indexOf("\n");
  return function getLine(offset) {
    while (lineEndOffset !== -1 && lineEndOffset < offset) {
      line += 1;
      lineEndOffset = text.indexOf("\n", lineEndOffset + 1);
    }
    return line;
  };
}
