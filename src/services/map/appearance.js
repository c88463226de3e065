import { Platform } from "react-native";

const NATIVE_MAP_TYPES = { normal: "standard", hybrid: "hybrid" };

const GOOGLE_DEFAULT_STYLE = [];
const GOOGLE_DARK_STYLE = [
  { elementType: "geometry", stylers: [{ color: "#1e293b" }] },
  { elementType: "labels.text.fill", stylers: [{ color: "#cbd5e1" }] },
  { elementType: "labels.text.stroke", stylers: [{ color: "#0f172a" }] },
  { featureType: "administrative", elementType: "geometry", stylers: [{ color: "#64748b" }] },
  { featureType: "landscape", elementType: "geometry.stroke", stylers: [{ color: "#64748b" }] },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: "#1c3a32" }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: "#475569" }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: "#0c1f3d" }] },
];

/** Returns the native map's props for a map type and theme. */
export function getAppearanceProps(mapType, isDark) {
  if (Platform.OS === "ios") {
    return { mapType: NATIVE_MAP_TYPES[mapType], userInterfaceStyle: isDark ? "dark" : "light" };
  }
  // Android reads userInterfaceStyle only when it creates the map; a custom style can change.
  return {
    mapType: NATIVE_MAP_TYPES[mapType],
    userInterfaceStyle: "light",
    customMapStyle: isDark && mapType === "normal" ? GOOGLE_DARK_STYLE : GOOGLE_DEFAULT_STYLE,
  };
}
