import { StyleSheet } from "react-native";
import { ActivityIndicator, Icon, TouchableRipple, useTheme } from "react-native-paper";

import { RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { Fill, Row } from "./Row";

/** An icon beside a title and an optional caption. */
export function IconCaption({ icon, tone, title, caption, children }) {
  return (
    <Row gap={12}>
      <IconTile icon={icon} tone={tone} />
      <Fill>
        <AppText variant="titleMedium">{title}</AppText>
        {caption ? (
          <AppText variant="bodySmall" isSecondary>
            {caption}
          </AppText>
        ) : null}
      </Fill>
      {children}
    </Row>
  );
}

/** A pressable IconCaption. With `isSelected` defined, it is one choice of a radio group. */
export function OptionCard({ isSelected, isDisabled = false, isBusy, onPress, ...content }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={content.title}
      accessibilityHint={content.caption}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.outlineVariant,
        },
        isDisabled && !isBusy && styles.disabled,
      ]}
    >
      <IconCaption {...content}>
        {isBusy && <ActivityIndicator size={20} />}
        {isSelected && <Icon source="check-circle" size={22} color={colors.primary} />}
      </IconCaption>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, borderWidth: 1, borderRadius: RADIUS.card },
  disabled: { opacity: 0.5 },
});
