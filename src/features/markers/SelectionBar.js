import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { Row } from "../../components/Row";
import { useToast } from "../../context/ToastContext";
import { useMapNavigation } from "../../hooks/useMapNavigation";
import { useMarkerActions } from "../../hooks/useMarkerActions";
import { MAX_AREA_VERTICES } from "../../redux/mapSlice";
import { moveMarkers } from "../../redux/markerThunks";
import { GroupNameDialog } from "./GroupNameDialog";

export function SelectionBar({ selection: { selectedMarkers, endSelection }, onExport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { showArea } = useMapNavigation();
  const { writeMarkers, deleteWithUndo } = useMarkerActions();
  const [isMoving, setIsMoving] = useState(false);
  const isEmpty = selectedMarkers.length === 0;

  function moveSelection(groupName) {
    const markerIds = selectedMarkers.map((marker) => marker.id);
    if (writeMarkers(moveMarkers(markerIds, groupName))) endSelection();
  }

  function measureSelection() {
    if (selectedMarkers.length < 3 || selectedMarkers.length > MAX_AREA_VERTICES) {
      showToast(t("selection.areaLimits", { limit: MAX_AREA_VERTICES }));
      return;
    }
    endSelection();
    showArea(selectedMarkers);
  }

  function deleteSelection() {
    if (deleteWithUndo(selectedMarkers)) endSelection();
  }

  const actions = [
    { icon: "folder-move-outline", label: t("selection.move"), onPress: () => setIsMoving(true) },
    { icon: "tray-arrow-up", label: t("export.title"), onPress: onExport },
    { icon: "vector-polygon", label: t("measure.mode.area"), onPress: measureSelection },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      onPress: deleteSelection,
      isDestructive: true,
    },
  ];

  return (
    <Row
      gap={0}
      role="toolbar"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {actions.map(({ icon, label, onPress, isDestructive }) => (
        <TouchableRipple
          key={icon}
          role="button"
          aria-label={label}
          disabled={isEmpty}
          onPress={onPress}
          style={[styles.action, isEmpty && styles.disabled]}
        >
          <View style={styles.actionContent}>
            <Icon source={icon} size={24} color={isDestructive ? colors.error : colors.primary} />
            <AppText
              variant="labelMedium"
              color={isDestructive ? colors.error : colors.primary}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </View>
        </TouchableRipple>
      ))}
      {isMoving && <GroupNameDialog onSubmit={moveSelection} onClose={() => setIsMoving(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  action: { flexGrow: 1, paddingVertical: 8 },
  actionContent: { alignItems: "center", gap: 2 },
  disabled: { opacity: 0.4 },
});
