import type { Language } from "@/constants/languages";
import type { Position } from "@/domain/geo/position";
import type { ApiClient } from "./client";
import type { Area, AreaSummary, Schemas } from "./types";

export interface AreaFilter {
  /** With a position the nearest areas come first, otherwise the most popular. */
  position: Position | null;
  cityId?: string;
  type?: AreaSummary["type"];
}

interface AreaPageQuery extends AreaFilter {
  language: Language;
  cursor?: string;
  limit?: number;
}

export function fetchAreaPage(api: ApiClient, { position, ...query }: AreaPageQuery): Promise<Schemas["AreaPage"]> {
  return api.callOperation((http) =>
    http.GET("/areas", { params: { query: { ...query, lat: position?.lat, lng: position?.lng } } }),
  );
}

export function fetchArea(api: ApiClient, id: string, language: Language): Promise<Area> {
  return api.callOperation((http) => http.GET("/areas/{id}", { params: { path: { id }, query: { language } } }));
}
