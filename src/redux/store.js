import { configureStore } from "@reduxjs/toolkit";

import { createMarkerStorage } from "../storage/markerStorage";
import { createSettingsStorage } from "../storage/settingsStorage";
import { mapReducer } from "./mapSlice";
import { markersReducer } from "./markersSlice";
import { settingsReducer } from "./settingsSlice";

/** Creates the store from the `storage` service. Thunks receive the two storage modules. */
export function createAppStore(storage) {
  const markerStorage = createMarkerStorage(storage);
  const settingsStorage = createSettingsStorage(storage);
  const { markers, issue } = markerStorage.loadMarkers();

  return configureStore({
    reducer: { markers: markersReducer, settings: settingsReducer, map: mapReducer },
    preloadedState: {
      markers: {
        items: markers,
        storageIssue: issue && { kind: issue, markerCount: markers.length },
      },
      settings: settingsStorage.loadSettings(),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { markerStorage, settingsStorage } },
        // Both development checks traverse every marker on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
