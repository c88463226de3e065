import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";

import { AppButton } from "../../components/AppButton";
import { AppDialog } from "../../components/AppDialog";
import { AppText } from "../../components/AppText";
import { OptionCard } from "../../components/OptionCard";
import { Fill, Row } from "../../components/Row";
import { SectionLabel } from "../../components/SectionLabel";
import { SegmentedControl } from "../../components/SegmentedControl";
import { CRS_AXES } from "../../formats/limits";
import { MIN_TARGET_SIZE, RADIUS } from "../../theme/tokens";

const ROLE_ICONS = {
  title: "format-title",
  x: "arrow-left-right",
  y: "arrow-up-down",
  elevation: "image-filter-hdr",
  note: "text",
  position: "map-marker-outline",
  ignored: "cancel",
};

export function getRoleLabel(t, role, crs) {
  return t(`import.roles.${CRS_AXES[crs][role] ?? role}`);
}

/** Gives column `columnIndex` its `role`. A column that held that role takes the one it replaces. */
function assignRole(roles, columnIndex, role) {
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && role !== "ignored" ? roles[columnIndex] : currentRole;
  });
}

function ColumnRow({ name, sample, roleLabel, onPress }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${name}: ${roleLabel}`}
      onPress={onPress}
      style={[styles.column, { borderColor: colors.outlineVariant }]}
    >
      <Row gap={4}>
        <Fill>
          <AppText variant="labelMedium" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="bodySmall" isSecondary numberOfLines={1}>
            {sample}
          </AppText>
        </Fill>
        <AppText variant="labelLarge" color={colors.primary}>
          {roleLabel}
        </AppText>
        <Icon source="chevron-down" size={20} color={colors.primary} />
      </Row>
    </TouchableRipple>
  );
}

/** The controls behind "Change": coordinate system, axis order and column roles. */
export function ReadingOptions({ result: { format, crs, table }, overrides, onChange }) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState(null);
  const columns = table?.columns ?? [];
  const roles = overrides.columnRoles ?? columns.map((column) => column.role);
  const getColumnName = (index) => columns[index].name || t("import.column", { number: index + 1 });

  function applyRole(role) {
    onChange({ ...overrides, columnRoles: assignRole(roles, editedIndex, role) });
    setEditedIndex(null);
  }

  return (
    <View style={styles.options}>
      {(format === "text" || format === "geojson") && (
        <SegmentedControl
          label={t("crs.label")}
          options={Object.keys(CRS_AXES).map((value) => ({ value, label: t(`crs.${value}`) }))}
          value={overrides.crs ?? crs}
          onChange={(value) => onChange({ ...overrides, crs: value })}
        />
      )}
      <AppButton
        kind="tonal"
        icon="swap-horizontal"
        label={overrides.swapAxes ? t("import.restoreAxes") : t("import.swapAxes")}
        onPress={() => onChange({ ...overrides, swapAxes: !overrides.swapAxes })}
      />
      {columns.length > 0 && <SectionLabel>{t("import.columnsSection")}</SectionLabel>}
      {columns.map(({ sample }, index) => (
        <ColumnRow
          key={index}
          name={getColumnName(index)}
          sample={sample}
          roleLabel={getRoleLabel(t, roles[index] ?? "ignored", crs)}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      {editedIndex !== null && (
        <AppDialog
          title={getColumnName(editedIndex)}
          subtitle={t("import.roleQuestion")}
          onDismiss={() => setEditedIndex(null)}
        >
          {Object.entries(ROLE_ICONS).map(([role, icon]) => (
            <OptionCard
              key={role}
              icon={icon}
              title={getRoleLabel(t, role, crs)}
              isSelected={role === roles[editedIndex]}
              onPress={() => applyRole(role)}
            />
          ))}
        </AppDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  column: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
