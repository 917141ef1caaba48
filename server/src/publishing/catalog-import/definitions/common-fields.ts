import { z } from "zod";
import type { LocalizedText } from "../../../localized-text.ts";
import { createDecimalSchema, createIntegerSchema, createTextSchema } from "../../catalog-files/field-schemas.ts";

const MAX_ID_LENGTH = 60;
const MAX_LIST_LENGTH = 5000;
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}([-_][a-z\d]{1,8})*$/i;

/** A string is text in the default language. */
export type TextDefinition = string | LocalizedText;

export function resolveText(text: TextDefinition, defaultLanguage: string): LocalizedText {
  return typeof text === "string" ? { [defaultLanguage]: text } : text;
}

export function resolveOptionalText(text: TextDefinition | undefined, defaultLanguage: string): LocalizedText | null {
  return text === undefined ? null : resolveText(text, defaultLanguage);
}

function normalizeTranslations(input: Record<string, string | null>, context: z.RefinementCtx): LocalizedText {
  const translations: LocalizedText = {};
  for (const [key, text] of Object.entries(input)) {
    if (text && LANGUAGE_TAG_PATTERN.test(key)) {
      const languageTag = key.toLowerCase().replaceAll("_", "-");
      translations[languageTag] = text;
      // The app requests "zh", so "zh-CN" also provides its base language.
      translations[languageTag.replace(/-.*/, "")] ??= text;
    } else {
      const message = text ? "must be a language code such as en" : "has no text; inside { }, quote text with a comma";
      context.addIssue({ code: "custom", path: [key], message, continue: true });
    }
  }
  return translations;
}

function createLocalizedTextSchema(maxLength: number): z.ZodType<TextDefinition> {
  const textSchema = createTextSchema(maxLength);
  const translationsSchema = z
    .record(z.string(), textSchema.nullable())
    .refine((translations) => Object.keys(translations).length > 0, "must have at least one language")
    .transform(normalizeTranslations);
  return z.union(
    [textSchema, translationsSchema],
    `must be text of at most ${maxLength} characters, or such text by language code`,
  );
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodArray<z.ZodType<Item>> {
  return z.array(itemSchema).max(MAX_LIST_LENGTH, `must have at most ${MAX_LIST_LENGTH} items`);
}

export const nameSchema = createLocalizedTextSchema(200);
export const noteSchema = createLocalizedTextSchema(1000);

export const idSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .max(MAX_ID_LENGTH, `must have at most ${MAX_ID_LENGTH} characters`)
  .regex(/^[a-z\d]+(-[a-z\d]+)*$/, "must be ASCII letters and digits joined by hyphens");

/** An id that also names the item's image, narration and video files. */
export const mediaIdSchema = idSchema.refine(
  (id) => id !== "intro" && id !== "cover",
  'must not be "intro" or "cover", which are reserved file names',
);

export const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2,3}$/, "must be a language code such as en or zh");

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, "must be a two-letter country code such as MC");

export const flagSchema = z
  .string("must be true or false")
  .trim()
  .pipe(z.stringbool({ error: "must be true or false" }))
  .default(false);

export const popularitySchema = createIntegerSchema(0, 100).default(0);

const latitudeSchema = createDecimalSchema(-Infinity, Infinity).superRefine((lat, context) => {
  if (Math.abs(lat) <= 90) return;
  const hint = Math.abs(lat) <= 180 ? "; latitude and longitude may be swapped" : "";
  context.addIssue(`must be between -90 and 90, received ${lat}${hint}`);
});

export const positionShape = { lat: latitudeSchema, lng: createDecimalSchema(-180, 180) };

/** A city guide or a video. */
export const titledMediaShape = { id: mediaIdSchema, title: nameSchema, isPreview: flagSchema };
