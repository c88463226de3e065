// A KML or GPX description may hold HTML, and a note is plain text.
import { decodeHTMLStrict, escapeText } from "entities";
import { Parser } from "htmlparser2";

const TAG_PATTERN = /<\/?[a-z][a-z\d:]*(?:\s[^<>]*)?\/?>/i;
const ENTITY_PATTERN = /&#?\w+;/;
/** Bounds the time spent on one description. A note keeps only its start in any case. */
const MAX_HTML_LENGTH = 30_000;

const HIDDEN_TAGS = new Set(["script", "style", "title"]);
const TAG_SEPARATORS = new Map([
  ..."br p div li tr table hr dt dd pre h1 h2 h3 h4 h5 h6".split(" ").map((tag) => [tag, "\n"]),
  ["td", " "],
  ["th", " "],
]);

function convertHtmlToText(html) {
  let text = "";
  let isHidden = false;
  const parser = new Parser({
    onopentagname(tag) {
      isHidden = HIDDEN_TAGS.has(tag);
      text += TAG_SEPARATORS.get(tag) ?? "";
    },
    onclosetag(tag) {
      isHidden = false;
      text += TAG_SEPARATORS.get(tag) ?? "";
    },
    ontext(content) {
      if (!isHidden) text += content.includes("\n") ? content.replace(/\n/g, " ") : content;
    },
  });
  parser.end(html);
  return text
    .split("\n")
    .map((line) => line.trim().replace(/\s{2,}/g, " "))
    .filter(Boolean)
    .join("\n");
}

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
