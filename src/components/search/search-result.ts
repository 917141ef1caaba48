import type { AreaSummary, CitySummary } from "@/api/types";

export type SearchResult = { kind: "area"; area: AreaSummary } | { kind: "city"; city: CitySummary };
