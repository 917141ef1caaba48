import { z } from "zod";
import { FALLBACK_LANGUAGE, INTERFACE_LANGUAGES, localizeText, selectTranslation } from "../../localized-text.ts";
import { serializeAreaList } from "../areas/responses.ts";
import { DEFAULT_AREA_LIMIT } from "../areas/schemas.ts";
import type { AreaListing, CityListing } from "../catalog/listings.ts";
import { getImageUrls } from "../media/responses.ts";
import { toAudioTrack } from "../tracks/responses.ts";
import { toVideo } from "../videos/responses.ts";
import { citySchema, type City, type CitySummary } from "./schemas.ts";

const cityFieldsSchema = z.compile(citySchema.omit({ areas: true }));

const COUNTRY_NAMES_BY_LANGUAGE = Object.fromEntries(
  INTERFACE_LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: "region" })]),
);

function getCountryName(countryCode: string, language: string): string {
  const countryNames = selectTranslation(COUNTRY_NAMES_BY_LANGUAGE, language, FALLBACK_LANGUAGE).value;
  return countryNames.of(countryCode) ?? countryCode;
}

export function toCitySummary(city: CityListing, language: string): CitySummary {
  return {
    id: city.id,
    name: localizeText(city.name, language, city.defaultLanguage),
    countryCode: city.countryCode,
    countryName: getCountryName(city.countryCode, language),
    center: city.center,
    ...getImageUrls(city.cover),
  };
}

function toCityFields(city: CityListing, areaCount: number, language: string): Omit<City, "areas"> {
  return {
    ...toCitySummary(city, language),
    guideAudioIds: city.guides.map((guide) => guide.track.id),
    videoIds: city.videos.map((video) => video.id),
    guides: city.guides.map(({ track, image }) => ({ track: toAudioTrack(track, language), ...getImageUrls(image) })),
    videos: city.videos.map((video) => toVideo(video, language)),
    areaCount,
  };
}

/** Returns a City as JSON. */
export function serializeCity(city: CityListing, areas: AreaListing[], language: string): Buffer {
  const cityFields = cityFieldsSchema.parse(toCityFields(city, areas.length, language));
  return serializeAreaList(areas.slice(0, DEFAULT_AREA_LIMIT), language, cityFields);
}
