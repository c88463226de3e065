import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Row";
import { ClosableHeader, HeaderBar } from "../../components/Screen";
import { sortMarkers } from "./sortMarkers";

/** Below this width, divided by the font scale, the header's buttons show only their icons. */
const MIN_WIDTH_FOR_LABELS = 375;

export function ListHeader({ markerCount, onImport, onExport }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasLabels = width / fontScale >= MIN_WIDTH_FOR_LABELS;
  const actions = [
    { icon: "tray-arrow-down", label: t("import.title"), onPress: onImport },
    { icon: "tray-arrow-up", label: t("export.title"), onPress: onExport },
  ];
  return (
    <HeaderBar>
      <Row gap={6} isWrapping style={styles.title}>
        <AppText variant="headlineMedium" role="heading">
          {t("tabs.markers")}
        </AppText>
        {markerCount > 0 && (
          <AppText variant="labelLarge" isSecondary>
            {markerCount}
          </AppText>
        )}
      </Row>
      {actions.map((action) =>
        hasLabels ? (
          <AppButton key={action.icon} kind="text" {...action} />
        ) : (
          <AppIconButton key={action.icon} isTonal {...action} />
        ),
      )}
    </HeaderBar>
  );
}

export function SelectionHeader({ selection, listedMarkers }) {
  const { t } = useTranslation();
  const { selectedIds, selectedMarkers, replaceSelection, endSelection } = selection;
  const isAllSelected = listedMarkers.every((marker) => selectedIds.has(marker.id));
  return (
    <ClosableHeader
      title={t("selection.count", { count: selectedMarkers.length })}
      closeLabel={t("selection.end")}
      onClose={endSelection}
    >
      <AppButton
        kind="text"
        label={isAllSelected ? t("selection.none") : t("selection.all")}
        // Title order, because a parcel's corners are numbered around its outline.
        onPress={() => replaceSelection(isAllSelected ? [] : sortMarkers(listedMarkers, "title"))}
      />
    </ClosableHeader>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, alignItems: "baseline", rowGap: 0, paddingLeft: 12 },
});
