import { decodeXML, escapeText } from "entities";
import { Parser } from "saxen";

import { createCodedError } from "../codedError";
import { createLineCounter } from "./lineCounter";

const CHUNK_LENGTH = 16 * 1024;

function createNameSplitter() {
  const cache = new Map();
  function addEntry(tagName) {
    const prefix = tagName.slice(0, tagName.indexOf(":") + 1);
    const entry = { prefix, name: tagName.slice(prefix.length).toLowerCase() };
    cache.set(tagName, entry);
    return entry;
  }
  return (tagName) => cache.get(tagName) ?? addEntry(tagName);
}

/** The parser counts lines from the end of the last tag before the current chunk. */
function findErrorLine(text, chunkStart, getContext) {
  const getLine = createLineCounter(text);
  if (chunkStart === text.length) return getLine(text.trimEnd().length);
  const bufferStart = chunkStart === 0 ? 0 : text.lastIndexOf(">", chunkStart) + 1;
  return getLine(bufferStart) + getContext().line;
}

/**
 * Streams an XML document and reports its records, such as the placemarks of a KML file.
 *
 * `selectSchema(rootName)` returns `{ recordNames, textNames, onRecord }`. A record is
 * `{ name, line, attributes, childTexts, elements }`, and `elements` lists its descendants as
 * `{ name, tagName, childTexts }`. `childTexts` maps each child in `textNames` to its text, and is
 * null for a descendant without one. Names are in lower case and lose the record's namespace
 * prefix; an extension element keeps its own.
 */
export async function readXmlRecords(text, selectSchema, scheduler) {
  const parser = new Parser();
  const getLine = createLineCounter(text);
  const splitName = createNameSplitter();
  const completedRecords = [];
  let schema = null;
  let record = null;
  let element = null;
  let textElement = null;
  let searchOffset = 0;
  let chunkStart = 0;

  // The parser's own line lookup rescans its input, so the offset of each record is searched here.
  function findLine(markup) {
    searchOffset = Math.max(searchOffset, text.indexOf(markup, searchOffset)) + markup.length;
    return getLine(searchOffset);
  }

  parser.on("openTag", (tagName, getAttributes) => {
    const { prefix, name } = splitName(tagName);
    schema ??= selectSchema(name);
    if (record) {
      const isExtension = prefix !== "" && prefix !== record.prefix;
      element = {
        name: isExtension ? tagName : name,
        tagName,
        parent: element,
        text: "",
        childTexts: null,
      };
      record.elements.push(element);
      // HTML that was written into a description without CDATA is passed on as markup.
      if (textElement) textElement.text += `<${name}>`;
      else if (schema.textNames.has(element.name)) textElement = element;
    } else if (schema.recordNames.has(name)) {
      const line = findLine(`<${tagName}`);
      record = { name, prefix, line, attributes: getAttributes(), elements: [], childTexts: {} };
      element = record;
    }
  });

  parser.on("closeTag", (tagName, decodeEntities, isSelfClosing) => {
    if (!record) return;
    if (element === textElement) {
      element.parent.childTexts ??= {};
      element.parent.childTexts[element.name] ??= element.text;
      textElement = null;
    } else if (textElement && !isSelfClosing) {
      textElement.text += `</${splitName(tagName).name}>`;
    }
    if (element === record) {
      completedRecords.push(record);
      record = null;
    }
    element = element.parent;
  });

  parser.on("text", (content) => {
    if (!textElement) return;
    const decodedContent = content.includes("&") ? decodeXML(content) : content;
    textElement.text += element === textElement ? decodedContent : escapeText(decodedContent);
  });

  parser.on("cdata", (content) => {
    if (textElement) textElement.text += content;
  });

  parser.on("comment", (content) => {
    if (content.includes("<")) findLine(content);
  });

  parser.on("error", (error, getContext) => {
    const line = findErrorLine(text, chunkStart, getContext);
    throw createCodedError("MALFORMED_FILE", `XML error at line ${line}: ${error.message}`, line);
  });

  while (chunkStart < text.length) {
    // Ending a chunk at a tag keeps the parser from buffering and rescanning a long text node.
    const tagOffset = text.indexOf("<", chunkStart + CHUNK_LENGTH);
    const chunkEnd = tagOffset === -1 ? text.length : tagOffset;
    parser.write(text.slice(chunkStart, chunkEnd));
    // Handling records in a batch is 10% faster on Hermes than doing it inside the parser's events.
    for (const completedRecord of completedRecords.splice(0)) schema.onRecord(completedRecord);
    chunkStart = chunkEnd;
    await scheduler.yieldIfDue(chunkStart / text.length);
  }
  parser.end();
  if (!schema) throw createCodedError("MALFORMED_FILE", "XML has no root element");
}
