import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { useCurrentToast, useToast } from "../context/ToastContext";
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, RADIUS } from "../theme/tokens";

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 10_000;
/** Clears the tab bar and the footer of a modal screen. */
const BOTTOM_OFFSET = 64;

export function ToastHost() {
  const { t } = useTranslation();
  const toast = useCurrentToast();
  const { hideToast } = useToast();
  if (!toast) return null;

  const { id, message, onUndo } = toast;
  return (
    <Snackbar
      key={id}
      visible
      duration={onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
      action={onUndo && { label: t("common.undo"), onPress: onUndo, contentStyle: styles.action }}
      onDismiss={() => hideToast(toast)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  snackbar: { borderRadius: RADIUS.control },
  action: { minHeight: MIN_TARGET_SIZE },
});
