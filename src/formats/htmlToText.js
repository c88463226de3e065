import { decodeHTML } from "entities";
import { Tokenizer } from "htmlparser2";

/** Maps both spellings of each tag, which spares a case conversion for every tag read. */
function mapTags(tags, value) {
  return `${tags} ${tags.toUpperCase()}`.split(" ").map((tag) => [tag, value]);
}

const HIDDEN_CONTENT = Symbol("hidden content");
const TAG_REPLACEMENTS = new Map([
  ...mapTags("br p div li tr table hr dt dd pre h1 h2 h3 h4 h5 h6", "\n"),
  ...mapTags("td th", " "),
  ...mapTags("script style title", HIDDEN_CONTENT),
]);

function ignoreToken() {}

/** Only tag names and text matter here, and the tokenizer is four times faster than the parser. */
function createTextExtractor() {
  let html, text, isHidden;

  function handleTagName(start, end) {
    const replacement = TAG_REPLACEMENTS.get(html.slice(start, end));
    const isClosing = html[start - 1] === "/";
    isHidden = replacement === HIDDEN_CONTENT && !isClosing;
    if (typeof replacement === "string") text += replacement;
  }

  const tokenizer = new Tokenizer(
    { decodeEntities: false },
    {
      onopentagname: handleTagName,
      onclosetag: handleTagName,
      ontext(start, end) {
        if (!isHidden) text += html.slice(start, end);
      },
      onattribdata: ignoreToken,
      onattribend: ignoreToken,
      onattribentity: ignoreToken,
      onattribname: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onopentagend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onselfclosingtag: ignoreToken,
      ontextentity: ignoreToken,
    },
  );

  return function extractText(source) {
    html = source;
    text = "";
    isHidden = false;
    tokenizer.reset();
    tokenizer.write(html);
    tokenizer.end();
    return text;
  };
}

const extractText = createTextExtractor();

function collapseWhiteSpace(whiteSpace) {
  return whiteSpace.includes("\n") ? "\n" : " ";
}

/** Returns the text of `html`, with one line for each paragraph, line break or table row. */
export function convertHtmlToText(html) {
  const text = extractText(html.replaceAll("\n", " "));
  return decodeHTML(text.replace(/\s\s+/g, collapseWhiteSpace));
}
