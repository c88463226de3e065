import { useTranslation } from "react-i18next";

import { useLocation } from "../context/LocationContext";
import { Notice } from "./Notice";

/** Shows the calibration hint while the compass level is "unreliable". */
export function CalibrationNotice({ isFloating }) {
  const { t } = useTranslation();
  const needsCalibration = useLocation((state) => state.needsCalibration);
  if (!needsCalibration) return null;
  return (
    <Notice
      isFloating={isFloating}
      icon="compass-off-outline"
      message={t("sensors.calibrationHint")}
    />
  );
}
