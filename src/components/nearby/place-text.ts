import type { TFunction } from "i18next";
import { formatTimeOfDay } from "@/utils/time-of-day";

const MAX_CUISINE_COUNT = 3;

/** `cuisine` is an OpenStreetMap value, such as "steak_house;french". An unknown name is shown as written. */
export function formatCuisine(t: TFunction, cuisine: string): string {
  const translations = new Map<string, string>(Object.entries(t("nearby.cuisines", { returnObjects: true })));
  return cuisine
    .split(";", MAX_CUISINE_COUNT)
    .map((name) => name.trim())
    .map(
      (name) =>
        translations.get(name.toLowerCase()) ?? name.charAt(0).toUpperCase() + name.slice(1).replaceAll("_", " "),
    )
    .join(t("common.listSeparator"));
}

/** Translates the tokens of an OpenStreetMap `opening_hours` value, and puts each rule on its own line. */
export function formatOpeningHours(t: TFunction, openingHours: string, is24Hour: boolean): string {
  const translations = new Map<string, string>(Object.entries(t("nearby.hours", { returnObjects: true })));
  return openingHours
    .replace(/24\/7|-|[A-Za-z]+/g, (token) => translations.get(token) ?? token)
    .replace(/\d\d:\d\d/g, (time) => formatTimeOfDay(t, time, is24Hour))
    .replace(/,\s*/g, ", ")
    .replace(/;\s*/g, "\n");
}

/** Also omits a credit that is part of a longer one. */
export function deduplicateCredits(credits: string[]): string[] {
  const uniqueCredits = [...new Set(credits)];
  return uniqueCredits.filter((credit) => !uniqueCredits.some((other) => other !== credit && other.includes(credit)));
}
