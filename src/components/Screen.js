import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH } from "../theme/tokens";
import { AppIconButton } from "./AppIconButton";
import { AppText } from "./AppText";
import { Fill, Row } from "./Row";

/** The padding and maximum width of a screen's scrolling content. */
export const { content: CONTENT_STYLE } = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: 12,
    padding: 16,
  },
});

/** An opaque screen that keeps its content above the keyboard. */
export function Screen({ children }) {
  const { colors } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function HeaderBar({ children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.headerBar,
        { paddingTop: top, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Row gap={4} style={styles.headerContent}>
        {children}
      </Row>
    </View>
  );
}

/** The header of a modal screen or mode: a close button, a title, and `children` at the end. */
export function ClosableHeader({ title, icon = "close", closeLabel, onClose, children }) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <AppIconButton icon={icon} label={closeLabel ?? t("common.close")} onPress={onClose} />
      <Fill>
        <AppText variant="titleLarge" role="heading" numberOfLines={1}>
          {title}
        </AppText>
      </Fill>
      {children}
    </HeaderBar>
  );
}

export function ScrollContent({ children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_STYLE, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main action above the home indicator. */
export function FooterBar({ children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footerBar,
        {
          paddingBottom: bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <View style={[CONTENT_STYLE, styles.footerContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerBar: { borderBottomWidth: 1 },
  headerContent: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    alignSelf: "center",
    paddingLeft: 4,
    paddingRight: 8,
  },
  scrollContent: { flexGrow: 1 },
  footerBar: { borderTopWidth: 1 },
  footerContent: { gap: 8, paddingVertical: 10 },
});
