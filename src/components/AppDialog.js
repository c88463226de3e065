import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Modal, Portal, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS } from "../theme/tokens";
import { AppIconButton } from "./AppIconButton";
import { AppText } from "./AppText";
import { Fill, Row } from "./Row";

const MAX_WIDTH = 440;
const MARGIN = 16;

/**
 * A dialog that is visible while mounted. It renders in Paper's portal, outside the navigator, so
 * its children cannot use navigation hooks or `useLocation`.
 */
export function AppDialog({ title, subtitle, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(height);
  // Sizes in dp: on iOS, Paper's Surface has two layers, across which percentages do not resolve.
  const bodySize = {
    width: Math.min(MAX_WIDTH, width - 2 * MARGIN),
    maxHeight: availableHeight - top - bottom - 2 * MARGIN,
  };

  // A keyboard that is already open would cover the dialog.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Fill onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t("common.dismiss")}
            style={styles.wrapper}
            contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
          >
            <View role="dialog" aria-label={title} style={bodySize}>
              <Row style={styles.header}>
                <Fill>
                  <AppText variant="titleLarge" role="heading" numberOfLines={3}>
                    {title}
                  </AppText>
                  {subtitle && <AppText isSecondary>{subtitle}</AppText>}
                </Fill>
                <AppIconButton icon="close" label={t("common.close")} onPress={onDismiss} />
              </Row>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            </View>
          </Modal>
        </Fill>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: "center" },
  dialog: { borderRadius: RADIUS.dialog },

  header: { paddingLeft: 16, paddingRight: 8, paddingVertical: 10 },
  content: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
});
