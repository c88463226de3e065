import { StyleSheet } from "react-native";

import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { AppText } from "./AppText";
import { Row } from "./Row";

/** Asks before a destructive action. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  return (
    <AppDialog title={title} onDismiss={onCancel}>
      <AppText variant="bodyLarge" isSecondary>
        {message}
      </AppText>
      <Row isWrapping style={styles.actions}>
        <AppButton kind="tonal" label={cancelLabel} onPress={onCancel} style={styles.button} />
        <AppButton
          kind="destructive"
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.button}
        />
      </Row>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 8 },
  button: { flexGrow: 1, minWidth: 120 },
});
