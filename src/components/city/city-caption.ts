import type { TFunction } from "i18next";
import type { CitySummary } from "@/api/types";

/** The city's country, except for a city-state, whose name would repeat. */
export function formatCityCaption(t: TFunction, { name, countryName }: CitySummary): string {
  return countryName === name ? t("city.caption") : countryName;
}
