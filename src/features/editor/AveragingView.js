import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Figure } from "../../components/Figure";
import { Notice } from "../../components/Notice";
import { PlotCircle, RingPlot } from "../../components/RingPlot";
import { Row } from "../../components/Row";
import { ClosableHeader, FooterBar, ScrollContent } from "../../components/Screen";
import { FixBadge } from "../../components/SensorBadges";
import { useLocation, useLocationStore } from "../../context/LocationContext";
import { selectValidFix } from "../../context/locationSelectors";
import { averageFixes } from "../../geodesy/averageFixes";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import { usePlotSize } from "../../hooks/usePlotSize";
import { useSetting } from "../../hooks/useSettings";
import { formatCoordinates } from "../../i18n/formatCoordinates";
import { formatAccuracy, formatLength } from "../../i18n/formatQuantities";

const MAX_PLOTTED_SAMPLES = 120;
const NO_VALUE = "–";

/** Returns the valid fixes received since mounting, and a function that discards them. */
function useCollectedFixes() {
  const locationStore = useLocationStore();
  const [fixes, setFixes] = useState([]);

  useEffect(() => {
    let previousFix = null;
    function collectFix() {
      const fix = selectValidFix(locationStore.getState());
      if (fix === null || fix === previousFix) return;
      previousFix = fix;
      setFixes((collectedFixes) => [...collectedFixes, fix]);
    }
    collectFix();
    return locationStore.subscribe(collectFix);
  }, [locationStore]);

  return [fixes, () => setFixes([])];
}

function formatDuration(fixes) {
  const durationS = Math.round((fixes[fixes.length - 1].timestamp - fixes[0].timestamp) / 1000);
  return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, "0")}`;
}

function ScatterPlot({ average }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = usePlotSize();

  function renderSamples(dpPerMeter) {
    if (!average) return null;
    return (
      <>
        <PlotCircle
          size={2 * average.accuracyM * dpPerMeter}
          style={{ backgroundColor: colors.accuracyFill }}
        />
        {average.samples.slice(-MAX_PLOTTED_SAMPLES).map(({ eastM, northM, isOutlier }, index) => (
          <PlotCircle
            key={index}
            x={eastM * dpPerMeter}
            y={northM * dpPerMeter}
            size={8}
            style={
              isOutlier
                ? [styles.outlier, { borderColor: colors.warning }]
                : [styles.inlier, { backgroundColor: colors.primary }]
            }
          />
        ))}
        <PlotCircle size={16} style={[styles.mean, { borderColor: colors.onSurface }]} />
      </>
    );
  }

  return (
    <RingPlot
      size={size}
      minRadiusM={average?.accuracyM ?? 0}
      label={t("averaging.plot")}
      renderContent={renderSamples}
    />
  );
}

export function AveragingView({ onApply, onClose }) {
  const { t } = useTranslation();
  const units = useSetting("units");
  const displayCrs = useSetting("displayCrs");
  const hasValidFix = useLocation((state) => selectValidFix(state) !== null);
  const [fixes, discardFixes] = useCollectedFixes();
  const average = fixes.length > 0 ? averageFixes(fixes) : null;
  const outlierCount = fixes.length - (average?.sampleCount ?? 0);
  useKeepAwake();

  return (
    <>
      <ClosableHeader
        title={t("averaging.title")}
        icon="arrow-left"
        closeLabel={t("common.back")}
        onClose={onClose}
      >
        <AppIconButton icon="restart" label={t("averaging.restart")} onPress={discardFixes} />
      </ClosableHeader>
      <ScrollContent>
        {!hasValidFix && <Notice icon="crosshairs-question" message={t("averaging.paused")} />}
        {average?.hasDeparted && <Notice icon="walk" message={t("averaging.departed")} />}
        <Card style={styles.result}>
          <ScatterPlot average={average} />
          <AppText variant="headlineLarge">
            {average ? formatAccuracy(average.accuracyM, units) : NO_VALUE}
          </AppText>
          {average && (
            <AppText variant="labelLarge" isSecondary style={styles.centeredText}>
              {formatCoordinates(average, displayCrs).text}
            </AppText>
          )}
        </Card>
        <Row>
          <Figure label={t("averaging.count")} value={average?.sampleCount ?? 0} />
          <Figure label={t("averaging.time")} value={average ? formatDuration(fixes) : NO_VALUE} />
          <Figure
            label={t("averaging.scatter")}
            value={average ? formatLength(average.scatterM, units, 1) : NO_VALUE}
          />
        </Row>
        <Row isWrapping>
          <FixBadge />
          {outlierCount > 0 && (
            <AppText variant="bodySmall" isSecondary>
              {t("averaging.outliers", { count: outlierCount })}
            </AppText>
          )}
        </Row>
        <AppText variant="bodySmall" isSecondary>
          {t("averaging.advice")}
        </AppText>
      </ScrollContent>
      <FooterBar>
        <AppButton
          label={t("editor.usePosition")}
          isDisabled={!average}
          onPress={() => onApply(average)}
        />
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: "center", gap: 4 },
  centeredText: { textAlign: "center" },
  inlier: { opacity: 0.6 },
  outlier: { borderWidth: 2 },
  mean: { borderWidth: 3 },
});
