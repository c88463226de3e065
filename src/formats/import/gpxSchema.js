import { convertDescriptionToNote } from "../description";
import { parseDecimal } from "../parseNumbers";

const RECORD_NAMES = new Set(["wpt", "rte", "trk"]);
const TEXT_NAMES = new Set(["name", "desc", "cmt", "ele"]);

function readRecord({ name, line, attributes, childTexts }, collector) {
  if (name !== "wpt") {
    collector.addSkipped(line, "NOT_A_POINT", name);
    return;
  }
  collector.addPoint({
    line,
    title: childTexts.name ?? "",
    note: convertDescriptionToNote(childTexts.desc?.trim() || childTexts.cmt || ""),
    crs: "WGS84",
    x: attributes.lon ?? "",
    y: attributes.lat ?? "",
    elevationM: parseDecimal(childTexts.ele ?? ""),
  });
}

export function createGpxSchema(collector) {
  return {
    recordNames: RECORD_NAMES,
    textNames: TEXT_NAMES,
    onRecord: (record) => readRecord(record, collector),
  };
}
