import { foldText } from "../../formats/foldText";

/**
 * Returns a function from a query to the markers whose title contains it, ignoring case and
 * accents. The titles are folded once, at the first query.
 */
export function createTitleSearch(markers) {
  let foldedTitles = null;
  return (query) => {
    const foldedQuery = foldText(query.trim());
    if (foldedQuery === "") return markers;
    foldedTitles ??= markers.map((marker) => foldText(marker.title));
    return markers.filter((_, index) => foldedTitles[index].includes(foldedQuery));
  };
}
