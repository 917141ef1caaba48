const CITY_TERM_FACTOR = 0.8;
const PHRASE_BONUS = 0.3;
const BONUS_PER_POPULARITY_POINT = 0.002;

/** One name of an area or a city, in one language. */
export interface IndexedName {
  terms: string[];
  /** The terms without separators. */
  joinedTerms: string;
  /** The terms of the area's city, in every language. */
  cityTerms: string[];
  popularity: number;
}

/** The indexed terms that one query term matches, each with a similarity between 0 and 1. */
export type TermMatches = Map<string, number>;

function getBestSimilarity(matches: TermMatches, terms: string[]): number {
  let similarity = 0;
  for (const term of terms) similarity = Math.max(similarity, matches.get(term) ?? 0);
  return similarity;
}

/** Adds how much of the query the name covers to how much of the name the query covers. */
export function scoreTermMatches(
  name: IndexedName,
  matchesByQueryTerm: TermMatches[],
  joinedQuery: string,
): { score: number; unmatchedTermCount: number } {
  let nameSimilaritySum = 0;
  let querySimilaritySum = 0;
  let unmatchedTermCount = 0;
  for (const matches of matchesByQueryTerm) {
    const nameSimilarity = getBestSimilarity(matches, name.terms);
    const similarity = nameSimilarity || CITY_TERM_FACTOR * getBestSimilarity(matches, name.cityTerms);
    nameSimilaritySum += nameSimilarity;
    querySimilaritySum += similarity;
    if (similarity === 0) unmatchedTermCount += 1;
  }

  const queryCoverage = querySimilaritySum / matchesByQueryTerm.length;
  const nameCoverage = Math.min(1, nameSimilaritySum / name.terms.length);
  const phraseBonus = name.joinedTerms.includes(joinedQuery) ? PHRASE_BONUS : 0;
  const score = queryCoverage + nameCoverage + phraseBonus + name.popularity * BONUS_PER_POPULARITY_POINT;
  return { score, unmatchedTermCount };
}

/** Uses the scale of `scoreTermMatches`, with `similarity` as both coverages. */
export function scoreWholeNameMatch(name: IndexedName, similarity: number): number {
  const phraseBonus = similarity === 1 ? PHRASE_BONUS : 0;
  return 2 * similarity + phraseBonus + name.popularity * BONUS_PER_POPULARITY_POINT;
}

export function getEditSimilarity(text: string, editCount: number): number {
  return 1 - editCount / text.length;
}
