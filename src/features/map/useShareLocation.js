import { format } from "date-fns/format";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLocationStore } from "../../context/LocationContext";
import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { useSetting } from "../../hooks/useSettings";
import { formatCoordinates } from "../../i18n/formatCoordinates";
import { formatAccuracy } from "../../i18n/formatQuantities";

function buildLocationMessage(t, fix, { displayCrs, units }) {
  const geographic = formatCoordinates(fix, "WGS84");
  const displayed = formatCoordinates(fix, displayCrs);
  const query = geographic.plainText.replace(" ", "");
  const accuracy =
    fix.accuracyM === null ? t("common.notAvailable") : formatAccuracy(fix.accuracyM, units);
  return [
    t("share.subject"),
    ...(displayed.crs === "WGS84" ? [geographic] : [geographic, displayed]).map(
      ({ crs, text }) => `${t(`crs.${crs}`)}: ${text}`,
    ),
    t("share.accuracy", { accuracy }),
    t("share.time", { time: format(fix.timestamp, "yyyy-MM-dd HH:mm:ss xxx") }),
    // iOS does not open geo: links, so an https link comes first.
    `https://www.google.com/maps/search/?api=1&query=${query}`,
    `geo:${query}`,
  ].join("\n");
}

export function useShareLocation(takeSnapshot) {
  const { t } = useTranslation();
  const { share } = useServices();
  const { showToast } = useToast();
  const locationStore = useLocationStore();
  const displayCrs = useSetting("displayCrs");
  const units = useSetting("units");
  const [isSharing, setIsSharing] = useState(false);

  async function shareLocation() {
    const { fix } = locationStore.getState();
    if (!fix) {
      showToast(t("share.noFix"));
      return;
    }
    setIsSharing(true);
    // Without a snapshot, the text alone is shared.
    const imageUri = await takeSnapshot(fix);
    const message = buildLocationMessage(t, fix, { displayCrs, units });
    await share
      .shareMessage({ subject: t("share.subject"), message, imageUri })
      .catch(() => showToast(t("share.unavailable")));
    setIsSharing(false);
  }

  return { isSharing, shareLocation };
}
