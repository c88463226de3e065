import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { useToast } from "../context/ToastContext";
import { changeSettings } from "../redux/settingsSlice";

export function useSetting(name) {
  return useSelector((state) => state.settings[name]);
}

/** Returns a function that applies setting changes and reports a failed write. */
export function useChangeSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useToast();
  return (changes) => {
    if (!dispatch(changeSettings(changes))) showToast(t("storage.settingNotSaved"));
  };
}
