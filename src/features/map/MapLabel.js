import { StyleSheet, Text, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { MAP_COLORS, RADIUS } from "../../theme/tokens";

const LABEL_HEIGHT = 20;
const GAP_BELOW_POSITION = 6;
const CHARACTER_WIDTH = 8.5;
const HORIZONTAL_PADDING = 7;
const MAX_LABEL_WIDTH = 132;

/** A pill of text on the map. The native marker needs a fixed size, so the text does not scale. */
export function MapLabel({
  position,
  text,
  color = MAP_COLORS.ink,
  backgroundColor = MAP_COLORS.casing,
  isBelow = false,
  ...markerProps
}) {
  const height = LABEL_HEIGHT + (isBelow ? GAP_BELOW_POSITION : 0);
  const { Marker } = useServices().map;
  const width = Math.min(
    MAX_LABEL_WIDTH,
    Math.ceil(text.length * CHARACTER_WIDTH) + 2 * HORIZONTAL_PADDING + 4,
  );
  return (
    <Marker
      key={text}
      position={position}
      width={width}
      height={height}
      anchorY={isBelow ? 0 : 0.5}
      accessibilityLabel={text}
      {...markerProps}
    >
      <View style={[styles.frame, { width, height }]}>
        <View style={[styles.pill, { backgroundColor }]}>
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, { color }]}>
            {text}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "flex-end" },
  pill: { maxWidth: "100%", paddingHorizontal: HORIZONTAL_PADDING, borderRadius: RADIUS.pill },
  text: { fontSize: 12, lineHeight: LABEL_HEIGHT, fontWeight: "700" },
});
