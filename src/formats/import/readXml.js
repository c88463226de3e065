import { createCodedError } from "../codedError";
import { createGpxSchema } from "./gpxSchema";
import { createKmlSchema } from "./kmlSchema";
import { readXmlRecords } from "./xmlRecordReader";

/** Some programs write KML without the `kml` element around it. */
const KML_ROOT_NAMES = new Set(["kml", "document", "folder", "placemark"]);

/** Reads KML or GPX, as the root element says. */
export async function readXml(text, { collector, scheduler }) {
  let format;
  function selectSchema(rootName) {
    if (rootName !== "gpx" && !KML_ROOT_NAMES.has(rootName)) {
      throw createCodedError("UNSUPPORTED_FORMAT", `XML root <${rootName}> is not KML or GPX`);
    }
    format = rootName === "gpx" ? "gpx" : "kml";
    return format === "gpx" ? createGpxSchema(collector) : createKmlSchema(collector);
  }
  await readXmlRecords(text, selectSchema, scheduler);
  return { format };
}
