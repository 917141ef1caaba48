import { localizeText } from "../../localized-text.ts";
import type { AreaListing } from "../catalog/listings.ts";
import { createListSerializer } from "../catalog/list-serializer.ts";
import { getMediaUrl } from "../media/media-store.ts";
import { toAudioTrack } from "../tracks/responses.ts";
import { areaSummarySchema, type AreaSummary } from "./schemas.ts";

export function resolveAreaLanguage(area: AreaListing, requestedLanguage: string): string {
  return area.languages.includes(requestedLanguage) ? requestedLanguage : area.defaultLanguage;
}

export function toAreaSummary(area: AreaListing, requestedLanguage: string): AreaSummary {
  const language = resolveAreaLanguage(area, requestedLanguage);
  return {
    id: area.id,
    type: area.type,
    name: localizeText(area.name, language, area.defaultLanguage),
    cityId: area.cityId,
    cityName: localizeText(area.cityName, language, area.defaultLanguage),
    countryCode: area.countryCode,
    center: area.center,
    bounds: area.bounds,
    coverUrl: getMediaUrl(area.cover.imageFile),
    thumbnailUrl: getMediaUrl(area.cover.thumbnailFile),
    spotCount: area.spotCount,
    freeSpotCount: area.freeSpotCount,
    visitDurationMin: area.visitDurationMin,
    bestVisitTime: area.bestVisitTime,
    introTrack: toAudioTrack(area.introTrack, language),
    updatedAt: area.updatedAt,
  };
}

export const serializeAreaList = createListSerializer<AreaListing>({
  itemsKey: "areas",
  resolveLanguage: resolveAreaLanguage,
  buildItem: (area, language) => areaSummarySchema.parse(toAreaSummary(area, language)),
});
