import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";

import { getToneColors } from "../theme/themes";
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";
import { Row } from "./Row";

/** A tinted message. `actions` is a list of `{ label, onPress }`; several go below the message. */
export function Notice({ tone = "warning", icon, message, actions = [], isFloating }) {
  const { color, backgroundColor } = getToneColors(useTheme().colors, tone);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor },
        actions.length > 1 && styles.wrapping,
        isFloating && styles.floating,
      ]}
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

    justifyContent: "flex-end",
    columnGap: 16,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  wrapping: { flexWrap: "wrap" },
  floating: { boxShadow: FLOATING_SHADOW },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  text: { flexShrink: 1 },
  action: { maxWidth: "60%", minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
