import { StyleSheet } from "react-native";
import { ActivityIndicator, Icon, TouchableRipple, useTheme } from "react-native-paper";

import { MIN_TARGET_SIZE, RADIUS } from "../theme/tokens";

function getIconColors(colors, { isDisabled, isActive, isTonal }) {
  if (isDisabled) return [colors.outline, "transparent"];
  if (isActive) return [colors.onPrimary, colors.primary];
  if (isTonal) return [colors.onPrimaryContainer, colors.primaryContainer];
  return [colors.onSurfaceVariant, "transparent"];
}

/** A square 48 dp button. `label` is its accessible name; `isActive` makes it a toggle. */
export function AppIconButton({
  icon,
  label,
  isActive,
  isTonal,
  isDisabled,
  isBusy,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const [color, backgroundColor] = getIconColors(colors, { isDisabled, isActive, isTonal });
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-selected={isActive}
      aria-busy={isBusy}
      disabled={Boolean(isDisabled || isBusy)}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled, style]}
    >
      {isBusy ? <ActivityIndicator size={20} /> : <Icon source={icon} size={24} color={color} />}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.6 },
});
