import { roundDegrees } from "../src/formats/limits";
import { convertEgsa87ToWgs84 } from "../src/geodesy/egsa87";
import { createRandom } from "./createRandom";

const CREATED_AT = "2026-05-04T08:00:00.000Z";
const LONG_NOTE =
  "Concrete ring with a steel lid, about 9 m deep. The key is with the caretaker of the olive " +
  "grove next door. Approach from the dirt road: the gate on the north side is chained, and the " +
  "ground between the two walls floods after rain. Measure to the centre of the lid.";

function createGridMarker(title, easting, northing, fields) {
  const { lat, lon } = convertEgsa87ToWgs84({ easting, northing });
  return {
    id: `sample-${title}`,
    title,
    note: "",
    lat: roundDegrees(lat),
    lon: roundDegrees(lon),
    sourceCrs: "EGSA87",
    sourceEasting: easting,
    sourceNorthing: northing,
    origin: "import",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

const PARCEL = { groupName: "Parcel 114" };
const WELLS = { groupName: "Wells" };

export const SAMPLE_MARKERS = [
  createGridMarker("K1", 475896.31, 4203748.04, { ...PARCEL, foundAt: CREATED_AT }),
  createGridMarker("K2", 475900.62, 4203782.55, { ...PARCEL, foundAt: CREATED_AT }),
  createGridMarker("K3", 475938.1, 4203775.42, {
    ...PARCEL,
    note: "Iron pin at the corner of the stone wall",
    elevationM: 74.35,
  }),
  createGridMarker("K4", 475943.75, 4203745.9, PARCEL),
  createGridMarker("Well", 475908.27, 4203734.01, { ...WELLS, note: LONG_NOTE, accuracyM: 2.8 }),
  createGridMarker("Πηγή Αγίας Άννας", 477102.8, 4204511.16, WELLS),
  createGridMarker("Fence post by the old olive press, north side", 475989.4, 4203801.3),
];

/** Returns `markerCount` markers in groups of 5,000, scattered over 6 km around Athens. */
export function generateMarkers(markerCount) {
  const random = createRandom(2100);
  const drawOffsetM = () => Math.round((random() - 0.5) * 600_000) / 100;
  return Array.from({ length: markerCount }, (_, index) =>
    createGridMarker(`Σ${index + 1}`, 475920 + drawOffsetM(), 4203765 + drawOffsetM(), {
      groupName: `Job ${Math.floor(index / 5000) + 1}`,
    }),
  );
}
