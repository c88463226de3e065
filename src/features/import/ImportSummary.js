import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconCaption } from "../../components/OptionCard";
import { Row } from "../../components/Row";
import { getToneColors } from "../../theme/themes";
import { RADIUS } from "../../theme/tokens";
import { getRoleLabel, ReadingOptions } from "./ReadingOptions";

/** Returns, for example, "Text read as EGSA87 · Title, E, N, Elevation". */
function describeReading(t, { format, crs, table }, { swapAxes }) {
  const roleLabels = (table?.columns ?? [])
    .filter(({ role }) => role !== "ignored")
    .map(({ role }) => getRoleLabel(t, role, crs));
  return [
    t("import.readAs", { format: t(`import.formats.${format}`), crs: t(`crs.${crs}`) }),
    roleLabels.join(", "),
    swapAxes && t("import.axesSwapped"),
  ]
    .filter(Boolean)
    .join(" · ");
}

function CountTile({ count, label, tone }) {
  const { color, backgroundColor } = getToneColors(useTheme().colors, count > 0 ? tone : "neutral");
  return (
    <View accessible aria-label={`${count} ${label}`} style={[styles.tile, { backgroundColor }]}>
      <AppText variant="headlineMedium" color={color}>
        {count}
      </AppText>
      <AppText variant="labelLarge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

export function ImportSummary({ displayName, preview, overrides, onChangeOverrides }) {
  const { t } = useTranslation();
  const { result } = preview;
  const [isChanging, setIsChanging] = useState(
    result.table !== null && result.markers.length === 0,
  );
  return (
    <Card>
      <IconCaption
        icon={result.table ? "file-delimited-outline" : "file-marker-outline"}
        title={displayName}
        caption={describeReading(t, result, preview.overrides)}
      >
        <AppButton
          kind="text"
          label={isChanging ? t("common.done") : t("import.change")}
          onPress={() => setIsChanging(!isChanging)}
          style={styles.changeButton}
        />
      </IconCaption>
      <Row>
        <CountTile count={result.markers.length} label={t("import.toAdd")} tone="success" />
        <CountTile count={result.skipped.length} label={t("import.skipped")} tone="warning" />
      </Row>
      {isChanging && (
        <ReadingOptions result={result} overrides={overrides} onChange={onChangeOverrides} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  changeButton: { marginLeft: -12, marginRight: -4 },
  tile: { flex: 1, alignSelf: "stretch", padding: 12, borderRadius: RADIUS.control },
});
