import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { CalibrationNotice } from "../../components/CalibrationNotice";
import { Notice } from "../../components/Notice";
import { useLocation, useLocationStore } from "../../context/LocationContext";
import { selectIsLocationOff } from "../../context/locationSelectors";
import { useServices } from "../../context/ServicesContext";
import { StorageNotice } from "../recovery/StorageNotice";

function useIsOnline() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}

function LocationAccessBanner() {
  const { t } = useTranslation();
  const locationStore = useLocationStore();
  const access = useLocation((state) => state.access);
  const isOff = useLocation(selectIsLocationOff);
  if (!isOff && access !== "approximate") return null;

  const label = access === "undetermined" ? t("map.allowLocation") : t("map.openSettings");
  return (
    <Notice
      isFloating
      tone={isOff ? "error" : "warning"}
      icon={isOff ? "map-marker-off-outline" : "map-marker-question-outline"}
      message={isOff ? t("map.locationOff") : t("map.approximateLocation")}
      actions={[{ label, onPress: locationStore.resolveAccess }]}
    />
  );
}

export function MapBanners() {
  const { t } = useTranslation();
  const { map } = useServices();
  const isOnline = useIsOnline();
  return (
    <>
      <StorageNotice isFloating />
      <LocationAccessBanner />
      {!map.isAvailable && (
        <Notice isFloating tone="info" icon="key-remove" message={t("map.noKey")} />
      )}
      {map.isAvailable && !isOnline && (
        <Notice isFloating icon="wifi-off" message={t("map.offline")} />
      )}
      <CalibrationNotice isFloating />
    </>
  );
}
