import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";

/** A card with one heavy figure under a small uppercase label. It shares a Row equally. */
export function Figure({ label, value }) {
  return (
    <Card accessible aria-label={`${label} ${value}`} style={styles.figure}>
      <AppText
        variant="labelSmall"
        isSecondary
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="titleLarge">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "space-between",
    gap: 2,
    paddingHorizontal: 10,
  },
  label: { letterSpacing: 0.2 },
});
