import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { MAP_COLORS } from "../../theme/tokens";

/** A round map marker with a border. Android keeps a bitmap of it, so a new colour remounts it. */
export function MapDot({ size, color, borderColor = MAP_COLORS.casing, children, ...markerProps }) {
  const { Marker } = useServices().map;
  const frame = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Marker key={color} width={size} height={size} {...markerProps}>
      <View style={[styles.dot, frame, { backgroundColor: color, borderColor }]}>{children}</View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  dot: { alignItems: "center", justifyContent: "center", borderWidth: 3 },
});
