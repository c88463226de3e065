import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { useSetting } from "../hooks/useSettings";
import { formatLength, UNIT_SYSTEMS } from "../i18n/formatQuantities";
import { AppText } from "./AppText";

const RING_COUNT = 3;
/** Distances between rings, in metres or feet. */
const RING_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200];

/** A circle of diameter `size`, centred `x` right of and `y` above the centre of its parent. */
export function PlotCircle({ x = 0, y = 0, size, style, ...viewProps }) {
  const frame = {
    width: size,
    height: size,
    borderRadius: size / 2,
    marginLeft: x - size / 2,
    marginTop: -y - size / 2,
  };
  return <View style={[styles.circle, frame, style]} {...viewProps} />;
}

/**
 * A round plot with labelled rings that covers at least `minRadiusM`. `renderContent` receives the
 * scale in dp per metre.
 */
export function RingPlot({ size, minRadiusM, label, renderContent }) {
  const { colors } = useTheme();
  const units = useSetting("units");
  const { lengthPerMeter } = UNIT_SYSTEMS[units];
  const interval =
    RING_INTERVALS.find((length) => length * RING_COUNT >= minRadiusM * lengthPerMeter) ??
    RING_INTERVALS[RING_INTERVALS.length - 1];
  const intervalM = interval / lengthPerMeter;
  // The plot extends half an interval past the outer ring, which leaves space for its label.
  const dpPerMeter = size / 2 / (intervalM * (RING_COUNT + 0.5));
  const radiiM = Array.from({ length: RING_COUNT }, (_, index) => (index + 1) * intervalM);
  const frame = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.plot, frame, { backgroundColor: colors.background }]}
    >
      {radiiM.map((radiusM) => (
        <PlotCircle
          key={radiusM}
          size={2 * radiusM * dpPerMeter}
          style={[styles.ring, { borderColor: colors.outline }]}
        />
      ))}
      {radiiM.map((radiusM) => (
        <AppText
          key={radiusM}
          variant="labelSmall"
          isSecondary
          allowFontScaling={false}
          style={[
            styles.ringLabel,
            {
              top: size / 2 - radiusM * dpPerMeter * Math.SQRT1_2 - 8,
              left: size / 2 + radiusM * dpPerMeter * Math.SQRT1_2 - 16,
              backgroundColor: colors.background,
            },
          ]}
        >
          {formatLength(radiusM, units, 0)}
        </AppText>
      ))}
      {renderContent(dpPerMeter)}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: "center", alignItems: "center", overflow: "hidden" },
  circle: { position: "absolute", left: "50%", top: "50%" },
  ring: { borderWidth: 1 },
  ringLabel: { position: "absolute", paddingHorizontal: 2, letterSpacing: 0 },
});
