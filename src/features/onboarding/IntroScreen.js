import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import darkLogo from "../../../assets/splash-dark.png";
import lightLogo from "../../../assets/splash-light.png";
import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { RowCard } from "../../components/Card";
import { IconCaption } from "../../components/OptionCard";
import { FooterBar, Screen, ScrollContent } from "../../components/Screen";
import { useLocationStore } from "../../context/LocationContext";
import { useChangeSettings } from "../../hooks/useSettings";

const TOPIC_ICONS = {
  location: "crosshairs-gps",
  files: "folder-outline",
  accuracy: "battery-charging-medium",
};

export function IntroScreen() {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const locationStore = useLocationStore();
  const changeSettings = useChangeSettings();
  const [isRequesting, setIsRequesting] = useState(false);
  const logoSize = height < 700 ? 88 : 184;

  async function completeIntro() {
    setIsRequesting(true);
    await locationStore.requestAccess();
    changeSettings({ hasCompletedIntro: true });
  }

  return (
    <Screen>
      <View style={{ height: top }} />
      <ScrollContent>
        <View style={styles.content}>
          <View style={styles.heading}>
            <Image
              source={dark ? darkLogo : lightLogo}
              style={{ width: logoSize, height: logoSize }}
            />
            <AppText variant="headlineLarge" role="heading">
              {t("intro.title")}
            </AppText>
            <AppText variant="bodyLarge" isSecondary style={styles.tagline}>
              {t("intro.tagline")}
            </AppText>
          </View>
          <RowCard>
            {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
              <IconCaption
                key={topic}
                icon={icon}
                title={t(`intro.topics.${topic}.title`)}
                caption={t(`intro.topics.${topic}.text`)}
              />
            ))}
          </RowCard>
        </View>
      </ScrollContent>
      <FooterBar>
        <AppButton label={t("intro.continue")} isBusy={isRequesting} onPress={completeIntro} />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 24 },
  heading: { alignItems: "center", gap: 8 },
  tagline: { textAlign: "center" },
});
