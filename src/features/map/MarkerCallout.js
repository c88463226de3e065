import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Fill, Row } from "../../components/Row";
import { useCopyCoordinates } from "../../hooks/useCopyCoordinates";
import { useDistanceTo } from "../../hooks/useDistanceTo";
import { useSetting } from "../../hooks/useSettings";
import { formatCoordinates } from "../../i18n/formatCoordinates";
import { formatAccuracy, formatBearing, formatLength } from "../../i18n/formatQuantities";
import { showNextCallout } from "../../redux/mapSlice";
import { MIN_TARGET_SIZE } from "../../theme/tokens";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

function DistanceReadout({ marker }) {
  const { t } = useTranslation();
  const distance = useDistanceTo(marker);
  if (!distance) return null;

  const compassPoint = COMPASS_POINTS[Math.round(distance.bearingDeg / 45) % 8];
  return (
    <View accessible style={styles.distance}>
      <AppText variant="titleLarge" isSecondary={distance.isStale}>
        {distance.text}
      </AppText>
      <AppText variant="bodySmall" isSecondary>
        {`${formatBearing(distance.bearingDeg)} ${t(`compass.${compassPoint}`)}`}
      </AppText>
    </View>
  );
}

function listDetails(t, { foundAt, accuracyM, sampleCount, elevationM, groupName }, units) {
  return [
    foundAt && t("markers.found"),
    accuracyM !== undefined &&
      t("callout.accuracy", { accuracy: formatAccuracy(accuracyM, units) }),
    sampleCount && t("callout.sampleCount", { count: sampleCount }),
    elevationM !== undefined &&
      t("callout.elevation", { elevation: formatLength(elevationM, units, 2) }),
    groupName,
  ].filter(Boolean);
}

export function MarkerCallout({ marker }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const copyCoordinates = useCopyCoordinates();
  const { markerIds, index } = useSelector((state) => state.map.selection);
  const coordinates = formatCoordinates(marker, useSetting("displayCrs")).text;
  const details = listDetails(t, marker, useSetting("units"));

  return (
    <Card isFloating testID="callout" style={styles.card}>
      <Row style={styles.header}>
        <Fill>
          <TouchableRipple
            role="button"
            aria-label={`${marker.title}. ${t("position.copy", { coordinates })}`}
            onPress={() => copyCoordinates(marker)}
            style={styles.identity}
          >
            <View>
              <AppText variant="titleLarge" numberOfLines={2}>
                {marker.title}
              </AppText>
              <Row gap={4}>
                <AppText variant="bodySmall" isSecondary style={styles.coordinates}>
                  {coordinates}
                </AppText>
                <Icon source="content-copy" size={13} color={colors.onSurfaceVariant} />
              </Row>
            </View>
          </TouchableRipple>
        </Fill>
        <DistanceReadout marker={marker} />
      </Row>
      {(marker.note !== "" || details.length > 0) && (
        <ScrollView persistentScrollbar style={[styles.description, { maxHeight: height / 9 }]}>
          {details.length > 0 && (
            <AppText variant="labelMedium" isSecondary>
              {details.join(" · ")}
            </AppText>
          )}
          {marker.note !== "" && <AppText>{marker.note}</AppText>}
        </ScrollView>
      )}
      {markerIds.length > 1 && (
        <AppButton
          kind="text"
          icon="swap-horizontal"
          label={t("callout.nextHere", { number: index + 1, total: markerIds.length })}
          onPress={() => dispatch(showNextCallout())}
          style={styles.nextButton}
        />
      )}
      <Row>
        <AppButton
          icon="crosshairs"
          label={t("stakeout.action")}
          onPress={() => navigation.navigate("Stakeout", { markerId: marker.id })}
          style={styles.action}
        />
        <AppButton
          kind="tonal"
          label={t("common.edit")}
          onPress={() => navigation.navigate("Editor", { markerId: marker.id })}
          style={styles.action}
        />
        <AppIconButton
          isTonal
          icon="ray-start-arrow"
          label={t("callout.offset")}
          onPress={() => navigation.navigate("Editor", { offsetOriginId: marker.id })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 8 },
  header: { alignItems: "flex-start" },
  identity: { minHeight: MIN_TARGET_SIZE },
  coordinates: { flexShrink: 1 },
  distance: { alignItems: "flex-end" },
  description: { flexGrow: 0 },
  nextButton: { marginVertical: -8 },
  action: { flexGrow: 1, flexShrink: 1 },
});
