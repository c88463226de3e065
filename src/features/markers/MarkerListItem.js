import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";

import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Fill, Row } from "../../components/Row";
import { CONTENT_STYLE } from "../../components/Screen";
import { useDistanceTo } from "../../hooks/useDistanceTo";
import { useSetting } from "../../hooks/useSettings";
import { formatCoordinates } from "../../i18n/formatCoordinates";
import { MIN_TARGET_SIZE, RADIUS } from "../../theme/tokens";

/** Shows the distance and the north-up direction to the marker, and starts the stake-out. */
function StakeoutButton({ marker, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const distance = useDistanceTo(marker);
  if (!distance) return null;

  const color = distance.isStale ? colors.onSurfaceVariant : colors.onPrimaryContainer;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t("stakeout.title", { title: marker.title })}
      accessibilityHint={distance.text}
      onPress={onPress}
      style={[
        styles.stakeout,
        { backgroundColor: distance.isStale ? colors.background : colors.primaryContainer },
      ]}
    >
      <View style={styles.centered}>
        <View style={{ transform: [{ rotate: `${distance.bearingDeg}deg` }] }}>
          <Icon source="navigation" size={18} color={color} />
        </View>
        <AppText variant="labelMedium" color={color} maxFontSizeMultiplier={1.3}>
          {distance.text}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

function DeleteAction({ marker, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t("markers.deleteMarker", { title: marker.title })}
      onPress={onPress}
      style={[styles.delete, { backgroundColor: colors.error }]}
    >
      <View style={styles.centered}>
        <Icon source="trash-can-outline" size={24} color={colors.onError} />
        <AppText variant="labelMedium" color={colors.onError}>
          {t("common.delete")}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

/** `isSelected` is undefined outside selection mode. */
export const MarkerListItem = memo(function MarkerListItem({ marker, isSelected, actions }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const coordinates = formatCoordinates(marker, useSetting("displayCrs")).text;
  const isSelecting = isSelected !== undefined;
  const { title, foundAt } = marker;
  const hasSwipedRef = useRef(false);

  function handlePress() {
    // The release that ends a swipe is not a tap.
    if (hasSwipedRef.current) return;
    if (isSelecting) actions.toggle(marker);
    else actions.edit(marker);
  }

  return (
    <View style={[CONTENT_STYLE, styles.item]}>
      {/* The key stops a recycled row from inheriting an open swipe. */}
      <ReanimatedSwipeable
        key={marker.id}
        enabled={!isSelecting}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (hasSwipedRef.current = true)}
        renderRightActions={() => (
          <DeleteAction marker={marker} onPress={() => actions.delete(marker)} />
        )}
      >
        <Card style={[styles.card, isSelected && { borderColor: colors.primary }]}>
          <TouchableRipple
            role={isSelecting ? "checkbox" : "button"}
            aria-label={isSelecting ? title : t("markers.editMarker", { title })}
            accessibilityHint={foundAt ? `${t("markers.found")}. ${coordinates}` : coordinates}
            aria-checked={isSelected}
            onPressIn={() => (hasSwipedRef.current = false)}
            onPress={handlePress}
            onLongPress={() => actions.toggle(marker)}
            style={styles.main}
          >
            <Row gap={12}>
              {isSelecting && (
                <Icon
                  source={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
                  size={24}
                  color={isSelected ? colors.primary : colors.onSurfaceVariant}
                />
              )}
              <Fill>
                <Row gap={4}>
                  <AppText variant="titleMedium" numberOfLines={1} style={styles.title}>
                    {title}
                  </AppText>
                  {foundAt && <Icon source="check-circle" size={18} color={colors.success} />}
                </Row>
                <AppText variant="bodySmall" isSecondary>
                  {coordinates}
                </AppText>
              </Fill>
            </Row>
          </TouchableRipple>
          {!isSelecting && (
            <>
              <StakeoutButton marker={marker} onPress={() => actions.stakeOut(marker)} />
              <AppIconButton
                icon="map-search-outline"
                label={t("markers.goTo", { title })}
                onPress={() => actions.goTo(marker)}
              />
            </>
          )}
        </Card>
      </ReanimatedSwipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingVertical: 4 },
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, overflow: "hidden" },
  main: { flex: 1, padding: 12, paddingRight: 8 },
  title: { flexShrink: 1 },
  centered: { alignItems: "center" },
  stakeout: {
    minWidth: 64,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
  },
  delete: {
    minWidth: 88,
    justifyContent: "center",
    marginLeft: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.card,
  },
});
