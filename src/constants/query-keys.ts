import type { Language } from "./languages";

export const QUERY_KEYS = {
  area: (areaId: string, language: Language) => ["area", areaId, language] as const,
};
