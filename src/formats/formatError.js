/** Returns an Error with a `code` for the UI to translate, and the file's `line` when known. */
export function createFormatError(code, message, line) {
  return Object.assign(new Error(message), { code, line });
}
