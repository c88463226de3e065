import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { Rotating } from "../../components/Rotating";
import { useLocation } from "../../context/LocationContext";
import { selectDirectionDeg } from "../../context/locationSelectors";

const BEZEL_WIDTH = 36;
const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
const CARDINAL_POINTS = { 0: "N", 90: "E", 180: "S", 270: "W" };

const Bezel = memo(function Bezel() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return TICK_ANGLES_DEG.map((angleDeg) => {
    const cardinalPoint = CARDINAL_POINTS[angleDeg];
    const color = angleDeg === 0 ? colors.error : colors.onSurfaceVariant;
    return (
      <View key={angleDeg} style={[styles.spoke, { transform: [{ rotate: `${angleDeg}deg` }] }]}>
        <View
          style={[cardinalPoint ? styles.majorTick : styles.tick, { backgroundColor: color }]}
        />
        {cardinalPoint && (
          <AppText variant="titleMedium" color={color} allowFontScaling={false}>
            {t(`compass.${cardinalPoint}`)}
          </AppText>
        )}
      </View>
    );
  });
});

/** The far view. With `bearingDeg` undefined it has no arrow; without a compass it is north-up. */
export function CompassDial({ size, bearingDeg }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const directionDeg = useLocation(selectDirectionDeg) ?? 0;
  const isSuspended = bearingDeg === undefined;
  const frame = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View
      accessible
      role="img"
      aria-label={t("stakeout.dial")}
      style={[styles.dial, frame, { backgroundColor: colors.background }]}
    >
      <Rotating
        angleDeg={-directionDeg}
        style={[StyleSheet.absoluteFill, isSuspended && styles.dimmed]}
      >
        <Bezel />
      </Rotating>
      {isSuspended ? (
        <Icon source="crosshairs-question" size={size * 0.3} color={colors.outline} />
      ) : (
        <Rotating testID="stakeout-arrow" angleDeg={bearingDeg - directionDeg}>
          <Icon source="navigation" size={(size - 2 * BEZEL_WIDTH) * 0.84} color={colors.primary} />
        </Rotating>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center" },
  dimmed: { opacity: 0.4 },
  spoke: {
    position: "absolute",
    top: 4,
    bottom: 4,
    left: "50%",
    width: 24,
    marginLeft: -12,
    alignItems: "center",
  },
  tick: { width: 1.5, height: 7, opacity: 0.6 },
  majorTick: { width: 3, height: 11 },
});
