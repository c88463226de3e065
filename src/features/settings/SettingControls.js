import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { ChoiceChip } from "../../components/ChoiceChip";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useChangeSettings, useSetting } from "../../hooks/useSettings";
import { formatDistance, formatSpeed, UNIT_SYSTEMS } from "../../i18n/formatQuantities";
import { RING_RADII_M, SETTING_CHOICES } from "../../storage/settingsStorage";

/** In km/h or mph, whichever is displayed. */
const SPEED_STEP = 5;
const MAX_SPEED = 130;

function SettingRow({ label, children }) {
  return (
    <Row isWrapping>
      <AppText variant="labelLarge" style={styles.label}>
        {label}
      </AppText>
      {children}
    </Row>
  );
}

export function ChoiceSetting({ name }) {
  const { t } = useTranslation();
  const value = useSetting(name);
  const changeSettings = useChangeSettings();
  const label = t(`settings.choices.${name}.label`);
  const options = SETTING_CHOICES[name].map((choice) => ({
    value: choice,
    label: t(`settings.choices.${name}.${choice}`),
  }));
  return (
    <SettingRow label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(choice) => changeSettings({ [name]: choice })}
        style={styles.choices}
      />
    </SettingRow>
  );
}

export function RingsSetting() {
  const units = useSetting("units");
  const rings = useSetting("rings");
  const changeSettings = useChangeSettings();

  function toggleRing(toggledRadiusM) {
    const isEnabled = (radiusM) => rings.includes(radiusM) !== (radiusM === toggledRadiusM);
    changeSettings({ rings: RING_RADII_M.filter(isEnabled) });
  }

  return (
    <Row isWrapping style={styles.rings}>
      {RING_RADII_M.map((radiusM) => (
        <ChoiceChip
          key={radiusM}
          role="checkbox"
          label={formatDistance(radiusM, units)}
          isSelected={rings.includes(radiusM)}
          onPress={() => toggleRing(radiusM)}
          style={styles.ring}
        />
      ))}
    </Row>
  );
}

export function SpeedLimitSetting() {
  const { t } = useTranslation();
  const units = useSetting("units");
  const speedLimitKmh = useSetting("speedLimitKmh");
  const changeSettings = useChangeSettings();
  const { speedPerKmh } = UNIT_SYSTEMS[units];
  const stepCount = Math.round(speedLimitKmh * speedPerKmh) / SPEED_STEP;
  const lowerSpeed = (Math.ceil(stepCount) - 1) * SPEED_STEP;
  const higherSpeed = (Math.floor(stepCount) + 1) * SPEED_STEP;

  return (
    <SettingRow label={t("settings.speedLimit")}>
      <Row>
        <AppIconButton
          isTonal
          icon="minus"
          label={t("settings.lowerSpeedLimit")}
          isDisabled={lowerSpeed < SPEED_STEP}
          onPress={() => changeSettings({ speedLimitKmh: lowerSpeed / speedPerKmh })}
        />
        <AppText variant="labelLarge" aria-live="polite" style={styles.speed}>
          {formatSpeed(speedLimitKmh, units)}
        </AppText>
        <AppIconButton
          isTonal
          icon="plus"
          label={t("settings.raiseSpeedLimit")}
          isDisabled={higherSpeed > MAX_SPEED}
          onPress={() => changeSettings({ speedLimitKmh: higherSpeed / speedPerKmh })}
        />
      </Row>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, minWidth: 100 },
  choices: { flexGrow: 100, minWidth: 200 },
  rings: { rowGap: 0, columnGap: 6 },
  ring: { flexGrow: 1, minWidth: "23%", maxWidth: "50%" },
  speed: { minWidth: 64, textAlign: "center" },
});
