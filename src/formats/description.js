// A KML or GPX description may hold HTML, and a note is plain text.
import { decodeHTMLStrict, escapeText } from "entities";

import { convertHtmlToText } from "./htmlToText";

const TAG_PATTERN = /<\/?[a-z][a-z\d:]*(?:\s[^<>]*)?\/?>/i;
const ENTITY_PATTERN = /&#?\w+;/;
/** Bounds the time spent on one description. A note keeps only its start in any case. */
const MAX_HTML_LENGTH = 30_000;

export function convertDescriptionToNote(description) {
  if (description.length > MAX_HTML_LENGTH) {
    return `${convertDescriptionToNote(description.slice(0, MAX_HTML_LENGTH))}…`;
  }
  if (TAG_PATTERN.test(description)) return convertHtmlToText(description);
  return description.includes("&") ? decodeHTMLStrict(description) : description;
}

/** Escapes a note that a reader would take for HTML, and leaves any other note as it is. */
export function convertNoteToDescription(note) {
  return /<[a-z/!]/i.test(note) || ENTITY_PATTERN.test(note) ? escapeText(note) : note;
}
