import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import type { AppInfo } from "./app-info";

export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received ${String(apiUrl)}`);
  }
  return apiUrl.replace(/\/+$/, "");
}

export function readNativeAppInfo(apiUrl: string): AppInfo {
  const [{ languageCode, regionCode, measurementSystem }] = getLocales();
  return {
    apiUrl,
    version: Constants.expoConfig?.version ?? null,
    locale: { languageCode, regionCode, usesMiles: measurementSystem === "us" || measurementSystem === "uk" },
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  };
}
