import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { PlotCircle, RingPlot } from "../../components/RingPlot";
import { Rotating } from "../../components/Rotating";
import { useLocation } from "../../context/LocationContext";
import { selectDirectionDeg } from "../../context/locationSelectors";

/** The scale is fixed within a phase, so that the scatter of the fixes does not change it. */
const MIN_RADIUS_M = { near: 12, arrived: 5 };

/** The near view: the target at the centre and the user to scale, turned with the phone. */
export function NearPlot({ size, guidance }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const directionDeg = useLocation(selectDirectionDeg) ?? 0;
  const { distanceM, accuracyM, localOffset, phase } = guidance;
  const targetColor = phase === "arrived" ? colors.success : colors.error;

  function renderPositions(dpPerMeter) {
    const userPoint = { x: -localOffset.eastM * dpPerMeter, y: -localOffset.northM * dpPerMeter };
    return (
      <>
        <Rotating angleDeg={-directionDeg} style={styles.layer}>
          <AppText variant="labelLarge" color={colors.error} allowFontScaling={false}>
            {t("compass.N")}
          </AppText>
          <PlotCircle
            {...userPoint}
            size={2 * accuracyM * dpPerMeter}
            style={[
              styles.accuracy,
              { backgroundColor: colors.accuracyFill, borderColor: colors.primary },
            ]}
          />
          <PlotCircle
            {...userPoint}
            size={20}
            style={[styles.user, { backgroundColor: colors.primary, borderColor: colors.surface }]}
          />
        </Rotating>
        <PlotCircle size={24}>
          <Icon source="crosshairs-gps" size={24} color={targetColor} />
        </PlotCircle>
      </>
    );
  }

  return (
    <RingPlot
      size={size}
      minRadiusM={Math.max(MIN_RADIUS_M[phase], distanceM, accuracyM)}
      label={t("stakeout.plot")}
      renderContent={renderPositions}
    />
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: "center" },
  accuracy: { borderWidth: 1 },
  user: { borderWidth: 3 },
});
