const PREFIX_SIMILARITY = 0.8;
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

export interface QueryTerm {
  text: string;
  /** Whether it also matches the indexed terms that start with `text`. */
  isPrefix: boolean;
  /** The indexed terms of which it can be a misspelling. */
  editCountsByTerm: Map<string, number>;
}

/** Between 0 and 1. */
function getSimilarity({ text, isPrefix, editCountsByTerm }: QueryTerm, term: string): number {
  if (term === text) return 1;
  if (isPrefix && term.startsWith(text)) return PREFIX_SIMILARITY;
  const editCount = editCountsByTerm.get(term);
  return editCount === undefined ? 0 : getEditSimilarity(text, editCount);
}

function getBestSimilarity(queryTerm: QueryTerm, terms: string[]): number {
  let similarity = 0;
  for (const term of terms) similarity = Math.max(similarity, getSimilarity(queryTerm, term));
  return similarity;
}

/** Adds how much of the query the name covers to how much of the name the query covers. */
export function scoreTermMatches(
  name: IndexedName,
  queryTerms: QueryTerm[],
  joinedQuery: string,
): { score: number; unmatchedTermCount: number } {
  let nameSimilaritySum = 0;
  let querySimilaritySum = 0;
  let unmatchedTermCount = 0;
  for (const queryTerm of queryTerms) {
    const nameSimilarity = getBestSimilarity(queryTerm, name.terms);
    const similarity = nameSimilarity || CITY_TERM_FACTOR * getBestSimilarity(queryTerm, name.cityTerms);
    nameSimilaritySum += nameSimilarity;
    querySimilaritySum += similarity;
    if (similarity === 0) unmatchedTermCount += 1;
  }

  const queryCoverage = querySimilaritySum / queryTerms.length;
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
