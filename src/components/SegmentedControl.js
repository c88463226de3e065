import { StyleSheet, View } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";

import { MIN_TARGET_SIZE, RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";
import { Tooltip } from "./Tooltip";

function Segment({ option, isSelected, onPress }) {
  const { colors } = useTheme();
  const isDisabled = Boolean(option.disabledReason);
  const enabledColor = isSelected ? colors.primary : colors.onSurfaceVariant;
  return (
    <Tooltip text={option.disabledReason} placement="topStart" style={styles.slot}>
      <TouchableRipple
        borderless
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.target}
      >
        <View
          style={[
            styles.segment,
            isSelected && { backgroundColor: colors.surface, borderColor: colors.outline },
          ]}
        >
          <AppText
            variant="labelMedium"
            color={isDisabled ? colors.outline : enabledColor}
            numberOfLines={2}
            style={styles.label}
          >
            {option.label}
          </AppText>
        </View>
      </TouchableRipple>
    </Tooltip>
  );
}

/** `options` is a list of `{ value, label, disabledReason? }`. `label` names the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.background }, style]}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => option.value !== value && onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.control },
  slot: { flexGrow: 1, flexShrink: 1, flexBasis: "auto" },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 3, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.control - 3,
  },
  label: { fontSize: 14, textAlign: "center" },
});
