import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { createLocationStore } from "./locationStore";
import { useServices } from "./ServicesContext";

const LocationContext = createContext(null);

/** Runs the location store while the app is in the foreground. */
export function LocationProvider({ children }) {
  const { locationSource } = useServices();
  const [locationStore] = useState(() => createLocationStore(locationSource));

  useEffect(() => {
    locationStore.start();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") locationStore.start();
      if (appState === "background") locationStore.stop();
    });
    return () => {
      subscription.remove();
      locationStore.stop();
    };
  }, [locationStore]);

  return <LocationContext value={locationStore}>{children}</LocationContext>;
}

export function useLocationStore() {
  return use(LocationContext);
}

function skipSubscription() {
  return () => {};
}

/** Returns `selector(state)`. A screen without focus is not subscribed, so it does not render. */
export function useLocation(selector) {
  const locationStore = useLocationStore();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? locationStore.subscribe : skipSubscription, () =>
    selector(locationStore.getState()),
  );
}
