import SearchableMap from "minisearch/SearchableMap";
import type { LocalizedText } from "../../localized-text.ts";
import { getEditSimilarity, scoreTermMatches, scoreWholeNameMatch } from "./scoring.ts";
import type { IndexedName, TermMatches } from "./scoring.ts";
import { tokenizeText } from "./tokenizer.ts";

const PREFIX_SIMILARITY = 0.8;
/** A text tolerates one edit for each of this many characters. */
const CHARACTERS_PER_EDIT = 3;
/** Of the names that match a broad query, only this many of the most popular are ranked. */
const MAX_RANKED_COUNT = 100;

interface NamedItem {
  name: LocalizedText;
  cityName?: LocalizedText;
  popularity: number;
}

interface NameEntry<Item> extends IndexedName {
  item: Item;
}

export interface SearchTolerance {
  maxEditCount: number;
  maxUnmatchedTermCount: number;
}

function getAllowedEditCount(text: string, { maxEditCount }: SearchTolerance): number {
  return Math.min(maxEditCount, Math.floor(text.length / CHARACTERS_PER_EDIT));
}

/**
 * An inverted index on MiniSearch's radix tree. Unlike `MiniSearch.search`, it scores only the names that contain the
 * query's rarest term, so a common term such as "museum" does not make a query slower as the catalog grows.
 */
export class NameIndex<Item extends NamedItem> {
  readonly #entriesByTerm = new SearchableMap<NameEntry<Item>[]>();
  readonly #entriesByJoinedTerms = new SearchableMap<NameEntry<Item>[]>();

  /** Items must be added with the most popular first. */
  addItems(items: Item[]): void {
    for (const item of items) {
      const cityTerms = tokenizeText(Object.values(item.cityName ?? {}).join(" "));
      for (const name of new Set(Object.values(item.name))) {
        const terms = tokenizeText(name);
        const entry = { item, terms, joinedTerms: terms.join(""), cityTerms, popularity: item.popularity };
        this.#entriesByJoinedTerms.fetch(entry.joinedTerms, () => []).push(entry);
        for (const term of new Set([...terms, ...cityTerms])) this.#entriesByTerm.fetch(term, () => []).push(entry);
      }
    }
  }

  /** Returns the best match first. */
  findItems(queryTerms: string[], tolerance: SearchTolerance): Item[] {
    const matches = [...this.#matchWholeName(queryTerms, tolerance), ...this.#matchTerms(queryTerms, tolerance)];
    matches.sort((first, second) => second.score - first.score);
    return [...new Set(matches.map((match) => match.item))];
  }

  /** Also finds a name whose spaces are missing or misplaced in the query. */
  #matchWholeName(queryTerms: string[], tolerance: SearchTolerance): { item: Item; score: number }[] {
    const joinedQuery = queryTerms.join("");
    const results = this.#entriesByJoinedTerms.fuzzyGet(joinedQuery, getAllowedEditCount(joinedQuery, tolerance));
    return [...results.values()].flatMap(([entries, editCount]) => {
      const similarity = getEditSimilarity(joinedQuery, editCount);
      return entries.map((entry) => ({ item: entry.item, score: scoreWholeNameMatch(entry, similarity) }));
    });
  }

  #matchTerms(queryTerms: string[], tolerance: SearchTolerance): { item: Item; score: number }[] {
    const joinedQuery = queryTerms.join("");
    const matchesByQueryTerm = queryTerms.map((term, index) => {
      const isLastTerm = index === queryTerms.length - 1;
      const editCount = getAllowedEditCount(term, tolerance);
      return this.#expandTerm(term, { editCount, isPrefix: isLastTerm || editCount > 0 });
    });

    const matches = [];
    for (const entry of this.#findCandidates(matchesByQueryTerm, tolerance)) {
      const { score, unmatchedTermCount } = scoreTermMatches(entry, matchesByQueryTerm, joinedQuery);
      if (unmatchedTermCount <= tolerance.maxUnmatchedTermCount) matches.push({ item: entry.item, score });
      if (matches.length === MAX_RANKED_COUNT) break;
    }
    return matches;
  }

  #expandTerm(queryTerm: string, options: { editCount: number; isPrefix: boolean }): TermMatches {
    const matches: TermMatches = new Map();
    for (const [term, [, editCount]] of this.#entriesByTerm.fuzzyGet(queryTerm, options.editCount)) {
      matches.set(term, getEditSimilarity(queryTerm, editCount));
    }
    if (!options.isPrefix) return matches;

    for (const term of this.#entriesByTerm.atPrefix(queryTerm).keys()) {
      if (term !== queryTerm) matches.set(term, PREFIX_SIMILARITY);
    }
    return matches;
  }

  /** A name that lacks at most N query terms has one of the N + 1 rarest. Returns the most popular first. */
  #findCandidates(matchesByQueryTerm: TermMatches[], { maxUnmatchedTermCount }: SearchTolerance): NameEntry<Item>[] {
    return matchesByQueryTerm
      .map((matches) => this.#getPostings(matches))
      .sort((first, second) => first.entryCount - second.entryCount)
      .slice(0, maxUnmatchedTermCount + 1)
      .flatMap(({ entryLists }) => entryLists.flat())
      .sort((first, second) => second.popularity - first.popularity);
  }

  #getPostings(matches: TermMatches): { entryLists: NameEntry<Item>[][]; entryCount: number } {
    const entryLists = [...matches.keys()].map((term) => this.#entriesByTerm.get(term) ?? []);
    let entryCount = 0;
    for (const entries of entryLists) entryCount += entries.length;
    return { entryLists, entryCount };
  }
}
