import Constants from "expo-constants";
import { Platform } from "react-native";

import { MapView } from "./MapView";
import { Marker, Pin } from "./markers";
import { Circle, Polygon, Polyline } from "./shapes";

export function createMap() {
  return {
    // Google Maps crashes the app when the manifest has no key. app.config.js sets the flag.
    isAvailable: Platform.OS !== "android" || Constants.expoConfig.extra.hasAndroidMapsKey,
    MapView,
    Pin,
    Marker,
    Circle,
    Polyline,
    Polygon,
  };
}
