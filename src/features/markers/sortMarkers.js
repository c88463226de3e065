import { foldText } from "../../formats/foldText";
import { computeDistance } from "../../geodesy/greatCircle";

const NUMBER_WIDTH = 12;

/** Pads each number, so that comparing two keys as strings puts K2 before K10. */
function createTitleKey(title) {
  return foldText(title).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

/** Computes each key once. `direction` is 1 or -1; equal keys keep their order. */
function sortByKey(markers, getKey, direction) {
  const keys = markers.map(getKey);
  return keys
    .map((_, index) => index)
    .sort((first, second) => {
      if (keys[first] === keys[second]) return first - second;
      return keys[first] < keys[second] ? -direction : direction;
    })
    .map((index) => markers[index]);
}

/** `sortOrder` is "updated" (newest first), "title", or "distance", which needs an `origin`. */
export function sortMarkers(markers, sortOrder, origin) {
  if (sortOrder === "title") return sortByKey(markers, ({ title }) => createTitleKey(title), 1);
  if (sortOrder === "distance" && origin) {
    return sortByKey(markers, (marker) => computeDistance(origin, marker), 1);
  }
  return sortByKey(markers, (marker) => marker.updatedAt, -1);
}
