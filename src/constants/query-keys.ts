import type { Language } from "./languages";

export const QUERY_KEYS = {
  area: (areaId: string, language: Language) => ["area", areaId, language] as const,
  areaInAnyLanguage: (areaId: string) => ["area", areaId] as const,
  areaList: (filter: object, language: Language) => ["area-list", filter, language] as const,
  homeAreas: (position: object | null, language: Language) => ["home-areas", position, language] as const,
  city: (cityId: string, language: Language) => ["city", cityId, language] as const,
  cityList: (language: Language) => ["city-list", language] as const,
  storyLibrary: (filter: object, language: Language) => ["story-library", filter, language] as const,
  drivePreview: (scope: object, language: Language) => ["drive-preview", scope, language] as const,
  search: (query: string, language: Language) => ["search", query, language] as const,
  videoPlayback: (videoId: string, language: Language) => ["video-playback", videoId, language] as const,
  allHistories: ["history"] as const,
  history: (ownerId: string) => ["history", ownerId] as const,
  leg: (legKey: string, language: Language) => ["leg", legKey, language] as const,
  nearbyPlaces: (filter: object, language: Language) => ["nearby-places", filter, language] as const,
  plans: (language: Language) => ["plans", language] as const,
  currentPosition: (isLocationAvailable: boolean) => ["current-position", isLocationAvailable] as const,
};
