import type { Language } from "@/constants/languages";
import type { ApiClient } from "./client";
import type { City, Schemas } from "./types";

export function fetchCityPage(api: ApiClient, language: Language, cursor?: string): Promise<Schemas["CityPage"]> {
  return api.callOperation((http) => http.GET("/cities", { params: { query: { language, cursor } } }));
}

export function fetchCity(api: ApiClient, id: string, language: Language): Promise<City> {
  return api.callOperation((http) => http.GET("/cities/{id}", { params: { path: { id }, query: { language } } }));
}
