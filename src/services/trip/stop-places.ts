import type { NearbyPlace } from "@/api/nearby";
import type { AreaSummary, CitySummary } from "@/api/types";
import type { StopPlace } from "@/domain/trip/trip";

export function toAreaPlace({ id, name, center, coverUrl, thumbnailUrl }: AreaSummary): StopPlace {
  return { kind: "area", refId: id, name, ...center, imageUrl: coverUrl, thumbnailUrl };
}

export function toCityPlace({ id, name, center, imageUrl, thumbnailUrl }: CitySummary): StopPlace {
  return { kind: "city", refId: id, name, ...center, imageUrl, thumbnailUrl };
}

export function toFoodOrHotelPlace({ id, kind, name, lat, lng }: NearbyPlace): StopPlace {
  return { kind, refId: id, name, lat, lng, imageUrl: null, thumbnailUrl: null };
}
