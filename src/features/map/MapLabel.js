import { StyleSheet, Text, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { MAP_COLORS, RADIUS } from "../../theme/tokens";

const LABEL_HEIGHT = 22;
const CHARACTER_WIDTH = 8.5;
const HORIZONTAL_PADDING = 7;
const MAX_LABEL_WIDTH = 132;

/** A pill of text on the map. The native marker needs a fixed size, so the text does not scale. */
export function MapLabel({
  position,
  text,
  color = MAP_COLORS.ink,
  backgroundColor = MAP_COLORS.casing,
  ...markerProps
}) {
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
      height={LABEL_HEIGHT}
      accessibilityLabel={text}
      {...markerProps}
    >
      <View style={[styles.frame, { width }]}>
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
  frame: { height: LABEL_HEIGHT, alignItems: "center", justifyContent: "center" },
  pill: { maxWidth: "100%", paddingHorizontal: HORIZONTAL_PADDING, borderRadius: RADIUS.pill },
  text: { fontSize: 12, lineHeight: 19, fontWeight: "700" },
});
