import { LANGUAGES, type Language } from "@/constants/languages";
import type { DistanceUnit } from "@/utils/format";

export interface Settings {
  autoPlay: boolean;
  /** Multiplies each spot's trigger radius. From 0.5 to 2. */
  radiusScale: number;
  /** The language of both the narration and the interface. */
  language: Language;
  backgroundLocation: boolean;
  /** Applies to walking directions. */
  avoidSteps: boolean;
  appearance: "system" | "light" | "dark";
  distanceUnit: DistanceUnit;
}

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
  usesMiles: boolean;
}

export function getDefaultSettings({ languageCode, usesMiles }: DeviceLocale): Settings {
  return {
    autoPlay: true,
    radiusScale: 1,
    language: LANGUAGES.find((language) => language === languageCode) ?? "en",
    backgroundLocation: true,
    avoidSteps: false,
    appearance: "system",
    distanceUnit: usesMiles ? "miles" : "kilometers",
  };
}

/**
 * The BCP 47 tag that formats dates, numbers and prices. Chinese ignores the region, because TW and HK would select
 * Traditional characters.
 */
export function getLocaleTag(language: Language, { regionCode }: DeviceLocale): string {
  return language === "en" && regionCode ? `en-${regionCode}` : language;
}
