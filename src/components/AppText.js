import { StyleSheet } from "react-native";
import { Text, useTheme } from "react-native-paper";

/** Paper's text with tabular figures. `color` overrides the theme's primary or secondary text. */
export function AppText({ variant = "bodyMedium", isSecondary, color, style, ...textProps }) {
  const { colors } = useTheme();
  const themeColor = isSecondary ? colors.onSurfaceVariant : colors.onSurface;
  return (
    <Text
      variant={variant}
      style={[styles.text, { color: color ?? themeColor }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"] },
});
