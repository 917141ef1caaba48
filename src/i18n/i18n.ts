// Hermes may lack Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createInstance } from "i18next";
import * as en from "./en";
import type { Messages } from "./translation";
import * as zh from "./zh";

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, zh: { translation: zh satisfies Record<keyof Messages, object> } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
