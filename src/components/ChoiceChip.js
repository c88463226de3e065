import { ScrollView, StyleSheet } from "react-native";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";

import { MIN_TARGET_SIZE, RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";
import { Row } from "./Row";

/** A pill that is one of several choices ("radio") or an independent toggle ("checkbox"). */
export function ChoiceChip({ label, icon, role = "radio", isSelected, onPress, style }) {
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <Row
        gap={4}
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isSelected ? colors.primary : colors.outlineVariant,
          },
        ]}
      >
        {icon && <Icon source={icon} size={16} color={color} />}
        <AppText variant="labelMedium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

/** One horizontally scrolling line of chips. */
export function ChipScroller({ contentStyle, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.scrollerContent, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 240,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  chip: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: 8 },
});
