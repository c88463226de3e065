import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";

import { getToneColors } from "../theme/themes";
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";
import { Row } from "./Row";

/** A tinted message. `actions` is a list of `{ label, onPress }`, wrapped below a long message. */
export function Notice({ tone = "warning", icon, message, actions = [], isFloating }) {
  const { color, backgroundColor } = getToneColors(useTheme().colors, tone);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor }, isFloating && styles.floating]}
    >
      <Row style={styles.message}>
        <Icon source={icon} size={20} color={color} />
        <AppText variant="labelMedium" color={color} style={styles.text}>
          {message}
        </AppText>
      </Row>
      {actions.map(({ label, onPress }) => (
        <TouchableRipple key={label} role="button" onPress={() => onPress()} style={styles.action}>
          <AppText variant="labelMedium" color={color} style={styles.actionLabel}>
            {label}
          </AppText>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: 16,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  text: { flexShrink: 1 },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
