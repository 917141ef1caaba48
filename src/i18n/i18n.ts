// Hermes may lack Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createInstance } from "i18next";
import type { Language } from "@/constants/languages";
import * as en from "./en";
import type { Messages } from "./translation";
import * as zh from "./zh";

const resources: Record<Language, { translation: Record<keyof Messages, object> }> = {
  en: { translation: en },
  zh: { translation: zh },
};

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
