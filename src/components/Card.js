import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, useTheme } from "react-native-paper";

import { FLOATING_SHADOW, RADIUS } from "../theme/tokens";

/** A bordered surface. `isFloating` adds the shadow of a card over the map. */
export function Card({ isFloating, style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        isFloating && styles.floating,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** A card whose children are padded rows with a divider between them. */
export function RowCard({ children }) {
  return (
    <Card style={styles.rowCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          <View style={styles.row}>{child}</View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 12, borderWidth: 1, borderRadius: RADIUS.card },
  floating: { boxShadow: FLOATING_SHADOW },
  rowCard: { gap: 0, padding: 0 },
  row: { paddingHorizontal: 12, paddingVertical: 10 },
});
