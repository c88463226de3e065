import { StyleSheet, View } from "react-native";

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 8, isWrapping, style, ...viewProps }) {
  return (
    <View style={[styles.row, { gap }, isWrapping && styles.wrapping, style]} {...viewProps} />
  );
}

/** Takes the free width of a Row, and lets its text wrap or truncate. */
export function Fill({ style, ...viewProps }) {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  fill: { flex: 1 },
});
