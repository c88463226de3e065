// Each state is [scenario, steps]. The steps receive the driver of driver.mjs.
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";

const CORNER_LIST = `Point;E;N;Z
A1;476084.31;4203828.04;71.20
A2;476100.62;4203862.55;71.85
A3;476138.10;4203875.42;72.10
A4;476171.75;4203861.90;72.45
A5;476183.20;4203834.66;72.05
A6;476142.00;420377.5;71.90
A7;476139.48;4203812.31;71.40
A8;;;
`;
const LEGACY_LIST = createSinglebyteEncoder("windows-1253")(
  "Σ1 475896,31 4203748,04\nΣ2 475900,62 4203782,55\nΓωνία 475938,10 4203775,42\n",
);
const TRACK_ONLY =
  '<gpx><trk><name>Walk</name><trkseg><trkpt lat="38" lon="23"/></trkseg></trk></gpx>';

function importFile(name, content, ...controls) {
  return async (driver) => {
    await driver.importFile(name, content);
    for (const control of controls) await driver.press(...[control].flat());
  };
}

function openExport(format) {
  return async (driver) => {
    await driver.openMarkers();
    await driver.press("export.title");
    if (format) await driver.press(`export.formats.${format}.title`);
  };
}

export const FILE_STATES = {
  "import-source": [
    "sample",
    async (driver) => {
      await driver.openMarkers();
      await driver.press("import.title");
    },
  ],
  "import-progress": ["sample,slowDevice", importFile("Parcel 207.txt", CORNER_LIST)],
  "import-preview": ["empty", importFile("Parcel 207.txt", CORNER_LIST)],
  "import-rows": [
    "empty",
    async (driver) => {
      await driver.importFile("Parcel 207.txt", CORNER_LIST);
      await driver.scrollTo("A4");
    },
  ],
  "import-columns": ["empty", importFile("Parcel 207.txt", CORNER_LIST, "import.change")],
  "import-encoding": ["sample", importFile("Οικόπεδο.txt", LEGACY_LIST)],
  "import-done": [
    "sample",
    importFile("Parcel 207.txt", CORNER_LIST, ["import.confirm", { count: 6 }]),
  ],
  "import-nothing": ["sample", importFile("Walk.gpx", TRACK_ONLY)],
  "import-too-large": ["sample", importFile("Region.kml", Buffer.alloc(11 * 2 ** 20, " "))],
  "import-too-many": ["sample", importFile("Grid.csv", "P,37.9,23.7\n".repeat(5001))],
  "import-malformed": ["sample", importFile("Plot.kml", "<kml>\n<Document>\n<Placemark><name>A")],
  "import-unsupported": ["sample", importFile("Plan.pdf", "%PDF-1.7\n\0\0\0")],
  export: ["sample", openExport()],
  "export-empty": ["empty", openExport()],
  "export-outside-greece": [
    "sample,outside",
    async (driver) => {
      await driver.press("map.addHere");
      await driver.press("common.save");
      await openExport()(driver);
    },
  ],
  "export-write-failed": ["sample,diskFull", openExport("kml")],
  "export-no-sharing": ["sample,noSharing", openExport("kml")],
};
