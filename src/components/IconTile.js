import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { getToneColors } from "../theme/themes";

/** A decorative icon on a tinted square. */
export function IconTile({ icon, tone = "info", size = 44 }) {
  const { color, backgroundColor } = getToneColors(useTheme().colors, tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3.6, backgroundColor },
      ]}
    >
      <Icon source={icon} size={size * 0.55} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
