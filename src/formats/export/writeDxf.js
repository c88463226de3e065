import { Colors, DxfWriter, point3d, Units } from "@tarikjabiri/dxf";

import { resolveGridPosition } from "../../geodesy/egsa87";
import { formatMeters } from "./formatNumbers";

/** AutoCAD and GDAL both read Greek from an AutoCAD 2004 drawing in this code page. */
export const DXF_ENCODING = "windows-1253";

const POINT_LAYER = "POINTS";
const LABEL_LAYER = "LABELS";
const LABEL_HEIGHT_M = 1;
const POINT_SIZE_M = 0.5;
/** $PDMODE for a circle with a cross. The default is a single pixel. */
const POINT_STYLE = 34;

/** Characters that Windows-1253 lacks, and a backslash that would start such an escape. */
const ESCAPED_CHARACTER_PATTERN = /[^ -~ΆΈ-ΊΌΎ-ΡΣ-ώ΄°±²³µ·«»€–—‘’“”…]|\\(?=[UuMm]\+)/g;

function escapeCharacter(character) {
  return `\\U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}`;
}

/** A TEXT entity is one line of 16-bit characters, in which "^" and "%%" start control codes. */
function formatLabel(title) {
  return title
    .replace(/[\0-\x1f\x7f]+/g, " ")
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, "?")
    .replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter)
    .replace(/%(?=%)/g, "% ")
    .replaceAll("^", "^ ");
}

function roundMeters(valueM) {
  return Number(formatMeters(valueM));
}

function createDrawing() {
  const drawing = new DxfWriter();
  drawing.setVariable("$ACADVER", { 1: "AC1018" });
  drawing.setVariable("$DWGCODEPAGE", { 3: "ANSI_1253" });
  drawing.setVariable("$PDMODE", { 70: POINT_STYLE });
  drawing.setVariable("$PDSIZE", { 40: POINT_SIZE_M });
  drawing.setUnits(Units.Meters);
  // The default font, txt.shx, lacks Greek letters in some CAD programs.
  drawing.document.styleStandard.fontFileName = "arial.ttf";
  drawing.addLayer(POINT_LAYER, Colors.Red);
  drawing.addLayer(LABEL_LAYER, Colors.White);
  return drawing;
}

export async function writeDxf(markers, scheduler) {
  const drawing = createDrawing();
  await scheduler.mapItems(markers, (marker) => {
    const { easting, northing } = resolveGridPosition(marker);
    const [x, y, z] = [easting, northing, marker.elevationM ?? 0].map(roundMeters);
    drawing.addPoint(x, y, z, { layerName: POINT_LAYER });
    // The label's insertion point is the point itself, so that snapping to either is exact.
    drawing.addText(point3d(x, y, z), LABEL_HEIGHT_M, formatLabel(marker.title), {
      layerName: LABEL_LAYER,
    });
  });
  return `${drawing.stringify()}\n`;
}
