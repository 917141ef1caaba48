import type { Language } from "@/constants/languages";
import type { ApiClient } from "./client";
import type { Schemas } from "./types";

export type SearchResults = Schemas["SearchResults"];

export function fetchSearchResults(api: ApiClient, query: string, language: Language): Promise<SearchResults> {
  return api.callOperation((http) => http.GET("/search", { params: { query: { q: query, language } } }));
}
