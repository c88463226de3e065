import { formatDegrees, formatMeters } from "./formatNumbers";
import { formatDescriptionElement, formatElement, XML_DECLARATION } from "./xmlText";

function formatWaypoint({ title, note, lat, lon, elevationM, createdAt, groupName }) {
  // The GPX schema fixes the order of these elements.
  const children =
    formatElement("ele", formatMeters(elevationM)) +
    formatElement("time", createdAt) +
    formatElement("name", title) +
    formatDescriptionElement("desc", note) +
    formatElement("type", groupName);
  return `<wpt lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}">${children}</wpt>`;
}

export async function writeGpx(markers, scheduler) {
  const waypoints = await scheduler.mapItems(markers, formatWaypoint);
  return [
    XML_DECLARATION,
    '<gpx version="1.1" creator="Orosimo" xmlns="http://www.topografix.com/GPX/1/1">',
    waypoints.join("\n"),
    "</gpx>\n",
  ].join("\n");
}
