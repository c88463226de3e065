import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { AppDialog } from "../../components/AppDialog";
import { AppIconButton } from "../../components/AppIconButton";
import { OptionCard } from "../../components/OptionCard";
import { Row } from "../../components/Row";
import { useLocation } from "../../context/LocationContext";
import { selectHasFix } from "../../context/locationSelectors";
import { useChangeSettings, useSetting } from "../../hooks/useSettings";
import { MIN_TARGET_SIZE, RADIUS } from "../../theme/tokens";

const SORT_ICONS = {
  updated: "sort-clock-descending-outline",
  distance: "map-marker-distance",
  title: "sort-alphabetical-ascending",
};

export function SearchBar({ query, onChangeQuery, onSort }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const sortOrder = useSetting("sortOrder");
  const changeSettings = useChangeSettings();
  const hasFix = useLocation(selectHasFix);
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);

  function applySortOrder(order) {
    changeSettings({ sortOrder: order });
    onSort();
    setIsChoosingOrder(false);
  }

  return (
    <Row
      gap={0}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
      <TextInput
        value={query}
        onChangeText={onChangeQuery}
        aria-label={t("markers.search")}
        placeholder={t("markers.search")}
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={dark ? "dark" : "light"}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== "" && (
        <AppIconButton
          icon="close"
          label={t("markers.clearSearch")}
          onPress={() => onChangeQuery("")}
        />
      )}
      <AppIconButton
        icon={SORT_ICONS[sortOrder]}
        label={t("sort.title")}
        onPress={() => setIsChoosingOrder(true)}
      />
      {isChoosingOrder && (
        <AppDialog title={t("sort.title")} onDismiss={() => setIsChoosingOrder(false)}>
          {Object.entries(SORT_ICONS).map(([order, icon]) => {
            const isDisabled = order === "distance" && !hasFix;
            return (
              <OptionCard
                key={order}
                icon={icon}
                title={t(`sort.orders.${order}.title`)}
                caption={isDisabled ? t("sort.needsPosition") : t(`sort.orders.${order}.caption`)}
                isSelected={order === sortOrder}
                isDisabled={isDisabled}
                onPress={() => applySortOrder(order)}
              />
            );
          })}
        </AppDialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 12, borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
