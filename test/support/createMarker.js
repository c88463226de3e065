import { ATHENS } from "../../dev/fakes/createFakeLocationSource";

const CREATED_AT = "2026-01-01T00:00:00.000Z";

/** Returns a stored marker in Athens, whose id is its title unless `fields` gives one. */
export function createMarker(title, fields) {
  return {
    id: title,
    title,
    note: "",
    ...ATHENS,
    sourceCrs: "WGS84",
    origin: "manual",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

/** Returns the position `northM` and `eastM` from Athens, to within about 0.01%. */
export function offsetFromAthens(northM, eastM = 0) {
  return { lat: ATHENS.lat + northM / 111_195.08, lon: ATHENS.lon + eastM / 87_642.3 };
}
