import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { useLocation } from "../context/LocationContext";
import {
  inferFixSource,
  selectFix,
  selectIsStale,
  selectValidFix,
} from "../context/locationSelectors";
import { useSetting } from "../hooks/useSettings";
import { formatAccuracy } from "../i18n/formatQuantities";
import { getToneColors } from "../theme/themes";
import { RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";
import { Flashing } from "./Flashing";
import { Row } from "./Row";

const SOURCE_ICONS = { gps: "satellite-variant", network: "access-point-network" };
const COMPASS_TONES = { unreliable: "error", low: "warning" };

function Badge({ icon, text, label = text, tone = "neutral", isFlashing }) {
  const { colors } = useTheme();
  const { color, backgroundColor } = getToneColors(colors, tone);
  const borderColor = tone === "neutral" ? colors.outlineVariant : backgroundColor;
  const iconElement = icon && <Icon source={icon} size={16} color={color} />;
  return (
    <Row
      gap={4}
      accessible
      aria-label={label}
      style={[styles.badge, { backgroundColor, borderColor }]}
    >
      {isFlashing ? <Flashing testID="flashing-source-icon">{iconElement}</Flashing> : iconElement}
      <AppText variant="labelMedium" color={color} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** The source and accuracy of the fix. Its icon flashes while the fix is not valid. */
export function FixBadge() {
  const { t } = useTranslation();
  const units = useSetting("units");
  const fix = useLocation(selectFix);
  const isStale = useLocation(selectIsStale);
  const isValid = useLocation(selectValidFix) !== null;

  if (!fix)
    return <Badge icon="crosshairs-off" text={t("sensors.noFix")} tone="error" isFlashing />;

  const source = inferFixSource(fix);
  const name = isStale ? t("sensors.staleFix") : t(`sensors.source.${source}`);
  const accuracy = fix.accuracyM === null ? "" : ` ${formatAccuracy(fix.accuracyM, units)}`;
  return (
    <Badge
      icon={SOURCE_ICONS[source]}
      text={name + accuracy}
      tone={isValid ? "success" : "warning"}
      isFlashing={!isValid}
    />
  );
}

export function SatelliteBadge() {
  const { t } = useTranslation();
  const satelliteCount = useLocation((state) => state.fix?.satellitesUsed);
  return (
    <Badge text={t("sensors.satellites", { value: satelliteCount ?? t("common.notAvailable") })} />
  );
}

export function CompassBadge() {
  const { t } = useTranslation();
  const level = useLocation((state) => state.heading?.accuracyLevel);
  const text = level ? t(`sensors.compassLevel.${level}`) : t("common.notAvailable");
  return (
    <Badge
      icon="compass-outline"
      text={text}
      label={t("sensors.compassAccuracy", { level: text })}
      tone={COMPASS_TONES[level]}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  text: { fontSize: 12 },
});
