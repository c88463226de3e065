import { MAX_TITLE_LENGTH } from "../../formats/limits";

const NUMBERED_TITLE_PATTERN = /^(|.*\D)(\d{1,9})$/;

/**
 * Continues the numbering of the newest marker whose title ends in a number (K3 gives K4, and 009
 * gives 010), skipping titles in use. Without one, it numbers `defaultPrefix` from 1.
 */
export function proposeTitle(markers, defaultPrefix) {
  const numberedMarker = markers.findLast(
    ({ title }) => title.length < MAX_TITLE_LENGTH && NUMBERED_TITLE_PATTERN.test(title),
  );
  const [, prefix, digits] = NUMBERED_TITLE_PATTERN.exec(
    numberedMarker?.title ?? `${defaultPrefix} 0`,
  );
  const usedTitles = new Set(markers.map((marker) => marker.title));
  for (let number = Number(digits) + 1; ; number += 1) {
    const title = prefix + String(number).padStart(digits.length, "0");
    if (!usedTitles.has(title)) return title;
  }
}
