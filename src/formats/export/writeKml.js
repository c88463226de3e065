import { formatDegrees, formatMeters } from "./formatNumbers";
import { formatDescriptionElement, formatElement, XML_DECLARATION } from "./xmlText";

function formatPoint({ lat, lon, elevationM }) {
  const altitude = elevationM === undefined ? "" : `,${formatMeters(elevationM)}`;
  // The default mode keeps a pin on the terrain, but there an altitude of 0 means "none".
  const mode = elevationM === 0 ? "<altitudeMode>absolute</altitudeMode>" : "";
  const coordinates = `${formatDegrees(lon)},${formatDegrees(lat)}${altitude}`;
  return `<Point>${mode}<coordinates>${coordinates}</coordinates></Point>`;
}

function formatPlacemark(marker) {
  const name = formatElement("name", marker.title);
  const description = formatDescriptionElement("description", marker.note);
  return `<Placemark>${name}${description}${formatPoint(marker)}</Placemark>`;
}

/** Each group becomes a folder, in order of first appearance. */
export async function writeKml(markers, scheduler) {
  const placemarksByGroup = new Map();
  await scheduler.mapItems(markers, (marker) => {
    const groupName = marker.groupName ?? "";
    if (!placemarksByGroup.has(groupName)) placemarksByGroup.set(groupName, []);
    placemarksByGroup.get(groupName).push(formatPlacemark(marker));
  });
  const sections = Array.from(placemarksByGroup, ([groupName, placemarks]) =>
    groupName
      ? `<Folder>${formatElement("name", groupName)}\n${placemarks.join("\n")}\n</Folder>`
      : placemarks.join("\n"),
  );
  return [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    sections.join("\n"),
    "</Document></kml>\n",
  ].join("\n");
}
