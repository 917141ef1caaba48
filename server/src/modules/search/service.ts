import { toAreaSummary } from "../areas/responses.ts";
import type { CatalogSnapshot } from "../catalog/catalog-snapshot.ts";
import { toCitySummary } from "../cities/responses.ts";
import type { SearchTolerance } from "./name-index.ts";
import type { SearchResults } from "./schemas.ts";
import { tokenizeText } from "./tokenizer.ts";

const MAX_AREA_COUNT = 20;
const MAX_CITY_COUNT = 5;
const MIN_TERM_COUNT_FOR_PARTIAL_MATCH = 3;

const FULL_MATCH_TOLERANCES = [
  { maxTermEditCount: 0, maxNameEditCount: 0, maxUnmatchedTermCount: 0 },
  { maxTermEditCount: 1, maxNameEditCount: 0, maxUnmatchedTermCount: 0 },
  { maxTermEditCount: 0, maxNameEditCount: 1, maxUnmatchedTermCount: 0 },
  { maxTermEditCount: 2, maxNameEditCount: 2, maxUnmatchedTermCount: 0 },
];
const PARTIAL_MATCH_TOLERANCE = { maxTermEditCount: 1, maxNameEditCount: 0, maxUnmatchedTermCount: 1 };

/** Strictest first, so that a correctly spelled query returns no approximate matches. */
function listTolerances(termCount: number): SearchTolerance[] {
  if (termCount === 0) return [];
  if (termCount < MIN_TERM_COUNT_FOR_PARTIAL_MATCH) return FULL_MATCH_TOLERANCES;
  return [...FULL_MATCH_TOLERANCES, PARTIAL_MATCH_TOLERANCE];
}

export function searchCatalog(snapshot: CatalogSnapshot, queryText: string, language: string): SearchResults {
  const queryTerms = tokenizeText(queryText);

  for (const tolerance of listTolerances(queryTerms.length)) {
    const areas = snapshot.areaNameIndex.findItems(queryTerms, tolerance);
    const cities = snapshot.cityNameIndex.findItems(queryTerms, tolerance);
    if (areas.length === 0 && cities.length === 0) continue;

    return {
      areas: areas.slice(0, MAX_AREA_COUNT).map((area) => toAreaSummary(area, language)),
      cities: cities.slice(0, MAX_CITY_COUNT).map((city) => toCitySummary(city, language)),
    };
  }
  return { areas: [], cities: [] };
}
