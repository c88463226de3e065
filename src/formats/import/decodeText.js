import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

import { createCodedError } from "../codedError";

/** Enough for an XML declaration. A longer scan would obey a `<meta charset>` inside a note. */
const SNIFF_OPTIONS = { defaultEncoding: "UTF-8", maxBytes: 80 };
const BINARY_SCAN_LENGTH = 1024;
const MAX_STRAY_NUL_COUNT = 2;
const CHUNK_LENGTH = 64 * 1024;

/** Images and office documents have NUL bytes near their start; a PDF may have none. */
function isBinaryFile(bytes) {
  const head = String.fromCharCode(...bytes.subarray(0, BINARY_SCAN_LENGTH));
  return head.split("\0").length > MAX_STRAY_NUL_COUNT + 1 || head.startsWith("%PDF-");
}

function decodeBytes(bytes, label) {
  try {
    return new TextDecoder(label, { fatal: true }).decode(bytes);
  } catch {
    throw createCodedError("ENCODING_REQUIRED", `bytes are not valid ${label}; pass encoding`);
  }
}

async function normalizeLineEnds(text, scheduler) {
  const chunks = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + CHUNK_LENGTH + (text[start + CHUNK_LENGTH] === "\n" ? 1 : 0);
    chunks.push(text.slice(start, end).replace(/\r\n?/g, "\n"));
    await scheduler.yieldIfDue();
  }
  return chunks.join("");
}

/** Returns the text of a file, with "\n" as its only line end. */
export async function decodeText(bytes, { encoding, scheduler }) {
  const label = encoding ?? getEncoding(bytes, SNIFF_OPTIONS);
  if (!/^utf-16/i.test(label) && isBinaryFile(bytes)) {
    throw createCodedError("UNSUPPORTED_FORMAT", "bytes hold a binary file that is not a KMZ");
  }
  const text = decodeBytes(bytes, label);
  await scheduler.yieldIfDue();
  return text.includes("\r") ? normalizeLineEnds(text, scheduler) : text;
}
