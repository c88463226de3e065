import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Figure } from "../../components/Figure";
import { Row } from "../../components/Row";
import { useLocation } from "../../context/LocationContext";
import { selectDirectionDeg, selectIsLocationOff } from "../../context/locationSelectors";
import { normalizeSignedAngle } from "../../geodesy/angles";
import { usePlotSize } from "../../hooks/usePlotSize";
import { useSetting } from "../../hooks/useSettings";
import { formatAccuracy, formatBearing, formatFineDistance } from "../../i18n/formatQuantities";
import { CompassDial } from "./CompassDial";
import { NearPlot } from "./NearPlot";
import { useGuidance } from "./useGuidance";

const STRAIGHT_AHEAD_TOLERANCE_DEG = 5;

function describeTurn(t, turnDeg) {
  if (turnDeg === null) return t("stakeout.northUp");
  if (Math.abs(turnDeg) <= STRAIGHT_AHEAD_TOLERANCE_DEG) return t("stakeout.straightAhead");
  const angle = Math.abs(turnDeg);
  return turnDeg > 0 ? t("stakeout.turnRight", { angle }) : t("stakeout.turnLeft", { angle });
}

function TurnHint({ bearingDeg }) {
  const { t } = useTranslation();
  const turnDeg = useLocation((state) => {
    const directionDeg = selectDirectionDeg(state);
    return directionDeg === null
      ? null
      : Math.round(normalizeSignedAngle(bearingDeg - directionDeg));
  });
  return (
    <AppText variant="titleMedium" isSecondary style={styles.centeredText}>
      {`${describeTurn(t, turnDeg)} · ${t("stakeout.bearing", { bearing: formatBearing(bearingDeg) })}`}
    </AppText>
  );
}

function OffsetFigures({ offset: { northM, eastM }, isGrid }) {
  const { t } = useTranslation();
  const units = useSetting("units");
  return (
    <>
      <Row>
        <Figure
          label={northM >= 0 ? t("stakeout.goNorth") : t("stakeout.goSouth")}
          value={formatFineDistance(Math.abs(northM), units)}
        />
        <Figure
          label={eastM >= 0 ? t("stakeout.goEast") : t("stakeout.goWest")}
          value={formatFineDistance(Math.abs(eastM), units)}
        />
      </Row>
      {isGrid && (
        <AppText variant="bodySmall" isSecondary style={styles.caption}>
          {t("stakeout.gridOffsets")}
        </AppText>
      )}
    </>
  );
}

function StatusText({ title, color, message }) {
  return (
    <>
      <AppText
        variant="titleLarge"
        role="alert"
        aria-live="polite"
        color={color}
        style={styles.centeredText}
      >
        {title}
      </AppText>
      <AppText isSecondary style={styles.centeredText}>
        {message}
      </AppText>
    </>
  );
}

export function GuidanceView({ target }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useSetting("units");
  const size = usePlotSize();
  const isLocationOff = useLocation(selectIsLocationOff);
  const guidance = useGuidance(target);

  if (!guidance) {
    return (
      <Card style={styles.card}>
        <CompassDial size={size} />
        <StatusText
          title={t("stakeout.paused")}
          color={colors.warning}
          message={isLocationOff ? t("map.needsLocation") : t("stakeout.pausedHint")}
        />
      </Card>
    );
  }

  const { phase, distanceM, bearingDeg, accuracyM, offset, isGrid } = guidance;
  return (
    <>
      <Card style={[styles.card, phase === "arrived" && { borderColor: colors.success }]}>
        {phase === "far" ? (
          <CompassDial size={size} bearingDeg={bearingDeg} />
        ) : (
          <NearPlot size={size} guidance={guidance} />
        )}
        {phase === "arrived" ? (
          <StatusText
            title={t("stakeout.arrived", { accuracy: formatAccuracy(accuracyM, units) })}
            color={colors.success}
            message={t("stakeout.arrivedHint")}
          />
        ) : (
          <>
            <AppText variant="displayMedium" maxFontSizeMultiplier={1.1}>
              {formatFineDistance(distanceM, units)}
            </AppText>
            <TurnHint bearingDeg={bearingDeg} />
          </>
        )}
      </Card>
      {phase !== "arrived" && <OffsetFigures offset={offset} isGrid={isGrid} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 6 },
  caption: { marginTop: -6, textAlign: "center" },
  centeredText: { textAlign: "center" },
});
