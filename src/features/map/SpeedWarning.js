import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { Flashing } from "../../components/Flashing";
import { Row } from "../../components/Row";
import { useLocation } from "../../context/LocationContext";
import { useSetting } from "../../hooks/useSettings";
import { convertSpeedToKmh } from "../../i18n/formatQuantities";
import { RADIUS } from "../../theme/tokens";

export function SpeedWarning() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const speedLimitKmh = useSetting("speedLimitKmh");
  const isAboveLimit = useLocation(
    ({ fix, isStale }) => !isStale && convertSpeedToKmh(fix?.speedMs ?? 0) > speedLimitKmh,
  );
  if (!isAboveLimit) return null;

  return (
    <Flashing testID="flashing-speed-warning" style={styles.container}>
      <Row
        role="alert"
        aria-live="assertive"
        style={[styles.banner, { backgroundColor: colors.error }]}
      >
        <Icon source="car-off" size={28} color={colors.onError} />
        <AppText variant="titleLarge" color={colors.onError} style={styles.text}>
          {t("map.speedWarning")}
        </AppText>
      </Row>
    </Flashing>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  banner: { justifyContent: "center", padding: 14, borderRadius: RADIUS.card },
  text: { flexShrink: 1 },
});
