import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "./AppText";
import { Row } from "./Row";

/** The `AdBanner` service without an ad vendor. */
export function StaticAdBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      accessible
      style={[
        styles.banner,
        { backgroundColor: colors.background, borderColor: colors.outlineVariant },
      ]}
    >
      <AppText
        variant="labelSmall"
        isSecondary
        maxFontSizeMultiplier={1.2}
        style={[styles.tag, { borderColor: colors.outline }]}
      >
        {t("ad.tag")}
      </AppText>
      <AppText variant="bodySmall" isSecondary maxFontSizeMultiplier={1.2} style={styles.text}>
        {t("ad.text")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 50, justifyContent: "center", paddingHorizontal: 12, borderTopWidth: 1 },
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 1, borderRadius: 6 },
  text: { flexShrink: 1 },
});
