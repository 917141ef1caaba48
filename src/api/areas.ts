import type { Language } from "@/constants/languages";
import type { ApiClient } from "./client";
import type { Area } from "./types";

export function fetchArea(api: ApiClient, id: string, language: Language): Promise<Area> {
  return api.callOperation((http) => http.GET("/areas/{id}", { params: { path: { id }, query: { language } } }));
}
