import { useTranslation } from "react-i18next";

import { useServices } from "../context/ServicesContext";
import { useToast } from "../context/ToastContext";
import { formatCoordinates } from "../i18n/formatCoordinates";
import { useSetting } from "./useSettings";

/** Returns a function that copies a position, in the displayed system, to the clipboard. */
export function useCopyCoordinates() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useToast();
  const displayCrs = useSetting("displayCrs");

  return (position) => {
    const { plainText } = formatCoordinates(position, displayCrs);
    return clipboard.setText(plainText).then(
      () => showToast(t("position.copied", { coordinates: plainText })),
      () => showToast(t("position.copyFailed")),
    );
  };
}
