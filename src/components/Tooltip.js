import { useEffect, useState } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "./AppText";

const VISIBLE_DURATION_MS = 3000;

/**
 * Wraps a disabled control, and shows `text` when it is tapped. Without `text` the control receives
 * its own presses. Paper's Tooltip needs a long press and an enabled child.
 */
export function Tooltip({ text, placement = "left", style, children }) {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  function showTooltip() {
    setIsVisible(true);
    AccessibilityInfo.announceForAccessibility(text);
  }

  if (!text) return <View style={style}>{children}</View>;
  return (
    <Pressable accessible={false} onPress={showTooltip} style={style}>
      {children}
      {/* Covers the control, which would otherwise swallow the tap. */}
      <View style={StyleSheet.absoluteFill} />
      {isVisible && (
        <View style={[styles.anchor, styles[placement]]}>
          <View style={[styles.bubble, { backgroundColor: colors.inverseSurface }]}>
            <AppText variant="labelMedium" color={colors.inverseOnSurface}>
              {text}
            </AppText>
          </View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", width: 200, pointerEvents: "none" },
  left: { right: "100%", top: 4, marginRight: 12, alignItems: "flex-end" },
  topStart: { bottom: "100%", left: 0, marginBottom: 8, alignItems: "flex-start" },
  topEnd: { bottom: "100%", right: 0, marginBottom: 8, alignItems: "flex-end" },
  bubble: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 8 },
});
