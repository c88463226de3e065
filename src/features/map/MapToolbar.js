import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { AppIconButton } from "../../components/AppIconButton";
import { Card } from "../../components/Card";
import { Tooltip } from "../../components/Tooltip";
import { useLocation } from "../../context/LocationContext";
import { selectIsLocationOff } from "../../context/locationSelectors";
import { useServices } from "../../context/ServicesContext";
import { useChangeSettings, useSetting } from "../../hooks/useSettings";
import { endMeasurement, startMeasurement } from "../../redux/mapSlice";
import { MIN_TARGET_SIZE } from "../../theme/tokens";
import { useShareLocation } from "./useShareLocation";

const PADDING = 3;
export const TOOLBAR_LENGTH = 4 * MIN_TARGET_SIZE + 5 * PADDING + 2;

export function MapToolbar({ takeSnapshot, isHorizontal }) {
  const { t } = useTranslation();
  const { map } = useServices();
  const dispatch = useDispatch();
  const changeSettings = useChangeSettings();
  const isLocked = useSetting("lockCenter");
  const isHybrid = useSetting("mapType") === "hybrid";
  const isMeasuring = useSelector((state) => state.map.measurement !== null);
  const isLocationOff = useLocation(selectIsLocationOff);
  const { isSharing, shareLocation } = useShareLocation(takeSnapshot);
  const locationReason = isLocationOff ? t("map.needsLocation") : undefined;
  const mapReason = map.isAvailable ? undefined : t("map.needsMap");

  const buttons = [
    {
      icon: isLocked ? "crosshairs-gps" : "crosshairs",
      label: t("map.lock"),
      isActive: isLocked && !isLocationOff,
      disabledReason: locationReason ?? mapReason,
      onPress: () => changeSettings({ lockCenter: !isLocked }),
    },
    {
      icon: "layers-outline",
      label: t("map.hybrid"),
      isActive: isHybrid,
      disabledReason: mapReason,
      onPress: () => changeSettings({ mapType: isHybrid ? "normal" : "hybrid" }),
    },
    {
      icon: "ruler",
      label: t("map.measure"),
      isActive: isMeasuring,
      disabledReason: mapReason,
      onPress: () =>
        dispatch(
          isMeasuring
            ? endMeasurement()
            : startMeasurement({ mode: isLocationOff ? "twoPoints" : "fromMe" }),
        ),
    },
    {
      icon: "share-variant-outline",
      label: t("map.share"),
      isBusy: isSharing,
      disabledReason: locationReason,
      onPress: shareLocation,
    },
  ];

  return (
    <Card isFloating role="toolbar" style={[styles.toolbar, isHorizontal && styles.horizontal]}>
      {buttons.map(({ disabledReason, ...buttonProps }, index) => (
        <Tooltip
          key={buttonProps.label}
          text={disabledReason}
          placement={isHorizontal ? (index < 2 ? "topStart" : "topEnd") : "left"}
        >
          <AppIconButton isDisabled={Boolean(disabledReason)} {...buttonProps} />
        </Tooltip>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: PADDING, padding: PADDING },
  horizontal: { flexDirection: "row" },
});
