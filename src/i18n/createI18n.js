// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import "intl-pluralrules";

import { createInstance } from "i18next";

import el from "./el";
import en from "./en";

const RESOURCES = { en: { translation: en }, el: { translation: el } };
const FALLBACK_LANGUAGE = "en";

/** `setting` is a language code or "system"; `systemCodes` is in order of preference. */
export function resolveLanguage(setting, systemCodes) {
  if (setting !== "system") return setting;
  return systemCodes.find((code) => code in RESOURCES) ?? FALLBACK_LANGUAGE;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
