// A spreadsheet runs a cell that starts with =, +, - or @. A leading apostrophe keeps it text.
// Text that already looks guarded gets one more apostrophe, so that removal is exact.
const FORMULA_PATTERN = /^'*[=+\-@]/;

export function addFormulaGuard(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(text) {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
