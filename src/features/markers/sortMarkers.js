import { foldText } from "../../formats/foldText";
import { groupByKey } from "../../formats/groupByKey";
import { computeDistance } from "../../geodesy/greatCircle";

const NUMBER_WIDTH = 12;

/** Pads each number, so that comparing two keys as strings puts K2 before K10. */
function createTitleKey({ title }) {
  return foldText(title).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

function sortNumbers(numbers) {
  return Array.from(Float64Array.from(numbers).sort());
}

/** Sorts the distinct keys natively, which is faster than a comparator. Ties keep their order. */
function sortByKey(markers, getKey, sortKeys) {
  const markersByKey = groupByKey(markers, getKey);
  return sortKeys([...markersByKey.keys()]).flatMap((key) => markersByKey.get(key));
}

/** `sortOrder` is "updated" (newest first), "title", or "distance", which needs an `origin`. */
export function sortMarkers(markers, sortOrder, origin) {
  if (sortOrder === "title") return sortByKey(markers, createTitleKey, (keys) => keys.sort());
  if (sortOrder === "distance" && origin) {
    return sortByKey(markers, (marker) => computeDistance(origin, marker), sortNumbers);
  }
  return sortByKey(markers, (marker) => -Date.parse(marker.updatedAt), sortNumbers);
}
