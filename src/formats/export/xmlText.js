import { escapeUTF8 } from "entities";

import { convertNoteToDescription } from "../description";

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** XML 1.0 forbids these characters, even as character references. */
const ILLEGAL_CHARACTER_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

function removeIllegalCharacters(text) {
  return text.replace(ILLEGAL_CHARACTER_PATTERN, "");
}

/** Returns `<name>text</name>`, or "" when `text` is empty or undefined. */
export function formatElement(name, text) {
  if (!text) return "";
  // A reader turns a literal carriage return into a line feed.
  const content = escapeUTF8(removeIllegalCharacters(text)).replaceAll("\r", "&#13;");
  return `<${name}>${content}</${name}>`;
}

export function formatDescriptionElement(name, note) {
  return formatElement(name, convertNoteToDescription(removeIllegalCharacters(note)));
}
