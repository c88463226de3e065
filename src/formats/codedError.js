/** Returns an Error with a `code` for the UI to translate, and a file's `line` when known. */
export function createCodedError(code, message, line) {
  return Object.assign(new Error(message), { code, line });
}
