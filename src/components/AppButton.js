import { StyleSheet, View } from "react-native";
import { ActivityIndicator, Icon, TouchableRipple, useTheme } from "react-native-paper";

import { MIN_TARGET_SIZE, RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";

function getButtonColors(colors, kind, isDisabled) {
  if (isDisabled) {
    return [colors.onSurfaceDisabled, kind === "text" ? "transparent" : colors.surfaceDisabled];
  }
  return {
    filled: [colors.onPrimary, colors.primary],
    tonal: [colors.onPrimaryContainer, colors.primaryContainer],
    text: [colors.primary, "transparent"],
    destructive: [colors.error, colors.errorContainer],
  }[kind];
}

/** Unlike Paper's Button, it wraps its label, which Greek and large text need. */
export function AppButton({
  label,
  icon,
  kind = "filled",
  isLabelHidden = false,
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const [color, backgroundColor] = getButtonColors(colors, kind, isDisabled);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, kind === "text" && styles.textButton, { backgroundColor }, style]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator size={18} color={color} />}
        {!isBusy && icon && <Icon source={icon} size={20} color={color} />}
        {!isLabelHidden && (
          <AppText variant="labelLarge" color={color} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  textButton: { paddingHorizontal: 8 },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  label: { flexShrink: 1, textAlign: "center" },
});
