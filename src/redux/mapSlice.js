// What the Map tab shows. It is not persisted; it is in the store because other screens set it.
import { createSlice } from "@reduxjs/toolkit";

export const MAX_AREA_VERTICES = 500;

const MAX_POINT_COUNTS = { fromMe: 1, twoPoints: 2 };

function isSamePosition(first, second) {
  return first.lat === second.lat && first.lon === second.lon;
}

const mapSlice = createSlice({
  name: "map",
  initialState: {
    /** `{ markerIds, index }`: the markers under the last tap, and the one in the callout. */
    selection: null,
    /** `{ mode, points }`, where `mode` is "fromMe", "twoPoints" or "area". */
    measurement: null,
    /** `{ position }` or `{ bounds }`, until the camera has moved there. */
    cameraTarget: null,
  },
  reducers: {
    openCallout(state, { payload: markerIds }) {
      state.selection = { markerIds, index: 0 };
      state.measurement = null;
    },
    showNextCallout({ selection }) {
      selection.index = (selection.index + 1) % selection.markerIds.length;
    },
    closeCallout(state) {
      state.selection = null;
    },
    startMeasurement(state, { payload: { mode, points = [] } }) {
      state.measurement = { mode, points };
      state.selection = null;
    },
    addMeasurementPoint({ measurement }, { payload: point }) {
      const { mode, points } = measurement;
      if (points.length === MAX_POINT_COUNTS[mode]) {
        measurement.points = [point];
      } else if (
        points.length < MAX_AREA_VERTICES &&
        !points.some((existingPoint) => isSamePosition(existingPoint, point))
      ) {
        points.push(point);
      }
    },
    removeLastMeasurementPoint({ measurement }) {
      measurement.points.pop();
    },
    endMeasurement(state) {
      state.measurement = null;
    },
    setCameraTarget(state, { payload }) {
      state.cameraTarget = payload;
    },
  },
});

export const mapReducer = mapSlice.reducer;
export const {
  openCallout,
  showNextCallout,
  closeCallout,
  startMeasurement,
  addMeasurementPoint,
  removeLastMeasurementPoint,
  endMeasurement,
  setCameraTarget,
} = mapSlice.actions;
