import Papa from "papaparse";

import { resolveGridPosition } from "../../geodesy/egsa87";
import { addFormulaGuard } from "../formulaGuard";
import { formatDegrees, formatMeters } from "./formatNumbers";

const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";

/** A NUL makes programs take the file for binary. Trimming exposes a formula after a space. */
function formatText(text) {
  return addFormulaGuard(text.replaceAll("\0", "").trim());
}

function formatTable(header, rows, delimiter) {
  return Papa.unparse([header, ...rows], { delimiter, newline: LINE_END }) + LINE_END;
}

export async function writeCsv(markers, scheduler) {
  const rows = await scheduler.mapItems(markers, ({ title, lat, lon, note, createdAt }) => [
    formatText(title),
    formatDegrees(lat),
    formatDegrees(lon),
    formatText(note),
    createdAt,
  ]);
  return formatTable(["title", "lat", "lon", "note", "created"], rows, ",");
}

function formatGreekMeters(valueM) {
  return formatMeters(valueM).replace(".", ",");
}

/** Greek Excel opens this with a double-click: byte order mark, semicolons and decimal commas. */
export async function writeEgsa87Csv(markers, scheduler) {
  const rows = await scheduler.mapItems(markers, (marker) => {
    const { easting, northing } = resolveGridPosition(marker);
    return [
      formatText(marker.title),
      formatGreekMeters(easting),
      formatGreekMeters(northing),
      formatGreekMeters(marker.elevationM),
      formatText(marker.note),
    ];
  });
  return BYTE_ORDER_MARK + formatTable(["title", "E", "N", "elevation", "note"], rows, ";");
}
