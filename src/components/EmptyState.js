import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

/** Explains why there is no content. `children` are the buttons for what to do next. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      {title && (
        <AppText variant="titleLarge" role="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText variant="bodyLarge" isSecondary style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 20 },
  text: { maxWidth: 340, textAlign: "center" },
  actions: { width: "100%", maxWidth: 280, gap: 8, marginTop: 4 },
});
