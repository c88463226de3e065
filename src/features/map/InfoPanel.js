import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Fill, Row } from "../../components/Row";
import { CompassBadge, FixBadge, SatelliteBadge } from "../../components/SensorBadges";
import { useLocation } from "../../context/LocationContext";
import { selectFix, selectIsLocationOff, selectIsStale } from "../../context/locationSelectors";
import { useCopyCoordinates } from "../../hooks/useCopyCoordinates";
import { useSetting } from "../../hooks/useSettings";
import { formatCoordinates } from "../../i18n/formatCoordinates";
import { AzimuthReadout } from "./AzimuthReadout";

/** The figures are already large; more scaling would leave no map. */
const MAX_FIGURE_SCALE = 1.15;

function MissingPosition({ displayCrs }) {
  const { t } = useTranslation();
  const isLocationOff = useLocation(selectIsLocationOff);
  return (
    <View accessible>
      <AppText variant="labelSmall" isSecondary>
        {t(`crs.${displayCrs}`)}
      </AppText>
      <AppText variant="titleLarge" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {isLocationOff ? t("position.none") : t("position.searching")}
      </AppText>
      <AppText variant="bodySmall" isSecondary>
        {isLocationOff ? t("position.offHint") : t("position.searchingHint")}
      </AppText>
    </View>
  );
}

function PositionReadout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const displayCrs = useSetting("displayCrs");
  const fix = useLocation(selectFix);
  const isStale = useLocation(selectIsStale);
  const copyCoordinates = useCopyCoordinates();
  if (!fix) return <MissingPosition displayCrs={displayCrs} />;

  const { crs, lines, text } = formatCoordinates(fix, displayCrs);
  return (
    <TouchableRipple
      role="button"
      aria-label={t("position.copy", { coordinates: text })}
      onPress={() => copyCoordinates(fix)}
    >
      <View>
        <Row gap={6}>
          <AppText variant="labelSmall" isSecondary>
            {t(`crs.${crs}`)}
          </AppText>
          <Icon source="content-copy" size={13} color={colors.onSurfaceVariant} />
        </Row>
        {lines.map((line, index) => (
          <AppText
            key={index}
            variant="titleLarge"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            color={isStale ? colors.onSurfaceDisabled : undefined}
          >
            {line}
          </AppText>
        ))}
        {crs !== displayCrs && (
          <AppText variant="labelMedium" color={colors.warning}>
            {t("position.outsideGreece")}
          </AppText>
        )}
      </View>
    </TouchableRipple>
  );
}

export function InfoPanel() {
  return (
    <Card isFloating style={styles.panel}>
      <Row>
        <Fill>
          <PositionReadout />
        </Fill>
        <AzimuthReadout maxFontSizeMultiplier={MAX_FIGURE_SCALE} />
      </Row>
      <Row gap={4} isWrapping>
        <FixBadge />
        <SatelliteBadge />
        <CompassBadge />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, paddingVertical: 10 },
});
