import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { Card, RowCard } from "../../components/Card";
import { OptionCard } from "../../components/OptionCard";
import { Fill, Row } from "../../components/Row";
import { HeaderBar, Screen, ScrollContent } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { useShareUnreadableData } from "../recovery/useShareUnreadableData";
import { ChoiceSetting, RingsSetting, SpeedLimitSetting } from "./SettingControls";

const NOTE_ICONS = {
  navigation: "car-off",
  compass: "compass-outline",
  highAccuracy: "battery-charging-medium",
  source: "satellite-variant",
  datum: "grid",
  storage: "cellphone-lock",
};

function Note({ name }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap={12}>
      <Icon source={NOTE_ICONS[name]} size={24} color={colors.onSurfaceVariant} />
      <Fill>
        <AppText isSecondary>{t(`settings.notes.${name}`)}</AppText>
      </Fill>
    </Row>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const shareUnreadableData = useShareUnreadableData();
  return (
    <Screen>
      <HeaderBar>
        <AppText variant="headlineMedium" role="heading" style={styles.title}>
          {t("tabs.settings")}
        </AppText>
      </HeaderBar>
      <ScrollContent>
        <SectionLabel>{t("settings.displaySection")}</SectionLabel>
        <RowCard>
          <ChoiceSetting name="units" />
          <ChoiceSetting name="mapType" />
          <ChoiceSetting name="displayCrs" />
        </RowCard>

        <SectionLabel>{t("settings.ringsSection")}</SectionLabel>
        <Card>
          <RingsSetting />
        </Card>

        <SectionLabel>{t("settings.appSection")}</SectionLabel>
        <RowCard>
          <ChoiceSetting name="theme" />
          <ChoiceSetting name="language" />
        </RowCard>

        <SectionLabel>{t("settings.safetySection")}</SectionLabel>
        <RowCard>
          <SpeedLimitSetting />
          {Object.keys(NOTE_ICONS).map((name) => (
            <Note key={name} name={name} />
          ))}
        </RowCard>

        {shareUnreadableData && (
          <OptionCard
            icon="database-alert-outline"
            tone="warning"
            title={t("recovery.share")}
            caption={t("recovery.shareCaption")}
            onPress={shareUnreadableData}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 12 },
});
