import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useDispatch } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Fill, Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useLocation } from "../../context/LocationContext";
import { selectIsLocationOff } from "../../context/locationSelectors";
import { useSetting } from "../../hooks/useSettings";
import { endMeasurement, removeLastMeasurementPoint, startMeasurement } from "../../redux/mapSlice";
import { describeMeasurement } from "./describeMeasurement";
import { useMeasuredPoints } from "./useMeasuredPoints";

const MODES = ["fromMe", "twoPoints", "area"];

export function MeasureCard({ measurement }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const units = useSetting("units");
  const displayCrs = useSetting("displayCrs");
  const isLocationOff = useLocation(selectIsLocationOff);
  const points = useMeasuredPoints(measurement);
  const result = describeMeasurement(t, measurement.mode, points, { units, displayCrs });
  const modeOptions = MODES.map((mode) => ({
    value: mode,
    label: t(`measure.mode.${mode}`),
    disabledReason: mode === "fromMe" && isLocationOff ? t("map.needsLocation") : undefined,
  }));

  return (
    <Card isFloating testID="measure-card" style={styles.card}>
      <SegmentedControl
        label={t("map.measure")}
        options={modeOptions}
        value={measurement.mode}
        onChange={(mode) => dispatch(startMeasurement({ mode }))}
      />
      <View>
        <Row gap={4}>
          <Fill>
            {result.label && (
              <AppText variant="labelSmall" isSecondary>
                {result.label}
              </AppText>
            )}
            {result.figure ? (
              <AppText variant="headlineMedium" maxFontSizeMultiplier={1.2}>
                {result.figure}
              </AppText>
            ) : (
              <AppText aria-live="polite" color={result.isError ? colors.error : undefined}>
                {result.hint}
              </AppText>
            )}
          </Fill>
          {measurement.points.length > 0 && (
            <AppIconButton
              icon="undo"
              label={t("measure.undo")}
              onPress={() => dispatch(removeLastMeasurementPoint())}
            />
          )}
          <AppButton
            kind="tonal"
            label={t("measure.clear")}
            onPress={() => dispatch(endMeasurement())}
          />
        </Row>
        {result.details?.map((detail, index) => (
          <AppText key={index} variant="bodySmall" isSecondary numberOfLines={2}>
            {detail}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
