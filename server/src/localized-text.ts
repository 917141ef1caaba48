/** Text by language code, such as `{ en: "Le Rocher", zh: "摩纳哥岩" }`. Has at least one entry. */
export type LocalizedText = Record<string, string>;

export const FALLBACK_LANGUAGE = "en";

/** The languages of the app's interface. */
export const INTERFACE_LANGUAGES = ["en", "zh"];

/** Returns the entry for `language`, otherwise for `defaultLanguage`, otherwise the first one. */
export function selectTranslation<Value>(
  translations: Record<string, Value>,
  language: string,
  defaultLanguage: string,
): { language: string; value: Value } {
  for (const candidate of [language, defaultLanguage, ...Object.keys(translations)]) {
    const value = translations[candidate];
    if (value !== undefined) return { language: candidate, value };
  }
  throw new Error("translations must have at least one entry");
}

export function localizeText(text: LocalizedText, language: string, defaultLanguage = FALLBACK_LANGUAGE): string {
  return text[language] ?? selectTranslation(text, language, defaultLanguage).value;
}

export function parseLocalizedText(json: string): LocalizedText {
  return JSON.parse(json) as LocalizedText;
}
