import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { Rotating } from "../../components/Rotating";
import { Row } from "../../components/Row";
import { useLocation } from "../../context/LocationContext";
import { selectHeading } from "../../context/locationSelectors";
import { formatBearing } from "../../i18n/formatQuantities";

const ROSE_SIZE = 52;
const MIN_WIDTH_FOR_ROSE = 360;

/** A needle that points north. */
function CompassRose({ heading }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Rotating
      aria-hidden
      angleDeg={-(heading?.headingDeg ?? 0)}
      style={[styles.rose, { borderColor: colors.outlineVariant }, !heading && styles.inactive]}
    >
      <AppText variant="labelSmall" allowFontScaling={false} style={styles.north}>
        {t("compass.N")}
      </AppText>
      <Icon source="navigation" size={22} color={colors.error} />
    </Rotating>
  );
}

/** Always the compass heading, never the course. */
export function AzimuthReadout({ maxFontSizeMultiplier }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const heading = useLocation(selectHeading);
  return (
    <Row>
      <View accessible style={styles.figure}>
        <AppText variant="labelSmall" isSecondary maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {heading?.isTrueNorth === false ? t("map.magneticAzimuth") : t("map.azimuth")}
        </AppText>
        <AppText variant="headlineMedium" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {heading ? formatBearing(heading.headingDeg) : t("common.notAvailable")}
        </AppText>
      </View>
      {width >= MIN_WIDTH_FOR_ROSE && <CompassRose heading={heading} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "flex-end" },
  rose: {
    width: ROSE_SIZE,
    height: ROSE_SIZE,
    alignItems: "center",
    borderWidth: 2,
    borderRadius: ROSE_SIZE / 2,
  },
  north: { marginTop: 1, marginBottom: -2, letterSpacing: 0 },
  inactive: { opacity: 0.35 },
});
