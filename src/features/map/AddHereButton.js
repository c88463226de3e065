import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppButton } from "../../components/AppButton";
import { Tooltip } from "../../components/Tooltip";
import { useLocation } from "../../context/LocationContext";
import { selectHasFix, selectIsLocationOff } from "../../context/locationSelectors";
import { FLOATING_SHADOW, RADIUS } from "../../theme/tokens";

export const ADD_BUTTON_SIZE = 56;

export function AddHereButton({ isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFix = useLocation(selectHasFix);
  const isLocationOff = useLocation(selectIsLocationOff);
  const missingFixReason = isLocationOff ? t("map.needsLocation") : t("position.waiting");

  return (
    <Tooltip text={hasFix ? undefined : missingFixReason} placement="topEnd" style={styles.slot}>
      <AppButton
        icon="map-marker-plus"
        label={t("map.addHere")}
        isLabelHidden={isCompact}
        isDisabled={!hasFix}
        onPress={() => navigation.navigate("Editor", { isAtUserPosition: true })}
        style={styles.button}
      />
    </Tooltip>
  );
}

const styles = StyleSheet.create({
  slot: { borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
  button: { minHeight: ADD_BUTTON_SIZE, paddingHorizontal: 20, borderRadius: RADIUS.card },
});
