import { flatten, sumBy } from "es-toolkit";
import SearchableMap from "minisearch/SearchableMap";
import type { LocalizedText } from "../../localized-text.ts";
import { getEditSimilarity, scoreTermMatches, scoreWholeNameMatch } from "./scoring.ts";
import type { IndexedName, QueryTerm } from "./scoring.ts";
import { TermIndex } from "./term-index.ts";
import { tokenizeText } from "./tokenizer.ts";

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

/** A query term with the names that it matches. Each list has the most popular first. */
interface ExpandedTerm<Item> extends QueryTerm {
  entryLists: NameEntry<Item>[][];
  entryCount: number;
}

interface NameMatch<Item> {
  item: Item;
  score: number;
}

export interface SearchTolerance {
  maxTermEditCount: number;
  /** For the whole name, without its spaces. */
  maxNameEditCount: number;
  maxUnmatchedTermCount: number;
}

function getAllowedEditCount(text: string, maxEditCount: number): number {
  return Math.min(maxEditCount, Math.floor(text.length / CHARACTERS_PER_EDIT));
}

/** A name that lacks at most N query terms has one of the N + 1 rarest. Returns the most popular first. */
function listCandidates<Item>(terms: ExpandedTerm<Item>[], tolerance: SearchTolerance): NameEntry<Item>[] {
  const entryLists = terms
    .toSorted((first, second) => first.entryCount - second.entryCount)
    .slice(0, tolerance.maxUnmatchedTermCount + 1)
    .flatMap((term) => term.entryLists);
  if (entryLists.length <= 1) return entryLists[0] ?? [];
  return flatten(entryLists).sort((first, second) => second.popularity - first.popularity);
}

/**
 * Unlike `MiniSearch.search`, this scores only the names that contain the query's rarest term, so a common term such as
 * "museum" does not make a query slower as the catalog grows.
 */
export class NameIndex<Item extends NamedItem> {
  readonly #termIndex = new TermIndex<NameEntry<Item>>();
  readonly #entriesByJoinedTerms = new SearchableMap<NameEntry<Item>[]>();

  /** Items must be added with the most popular first. */
  addItems(items: Item[]): void {
    for (const item of items) {
      const cityTerms = tokenizeText(Object.values(item.cityName ?? {}).join(" "));
      for (const name of new Set(Object.values(item.name))) {
        const terms = tokenizeText(name);
        const entry = { item, terms, joinedTerms: terms.join(""), cityTerms, popularity: item.popularity };
        this.#entriesByJoinedTerms.fetch(entry.joinedTerms, () => []).push(entry);
        for (const term of new Set([...terms, ...cityTerms])) this.#termIndex.addEntry(term, entry);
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
  #matchWholeName(queryTerms: string[], { maxNameEditCount }: SearchTolerance): NameMatch<Item>[] {
    const joinedQuery = queryTerms.join("");
    const results = this.#entriesByJoinedTerms.fuzzyGet(
      joinedQuery,
      getAllowedEditCount(joinedQuery, maxNameEditCount),
    );
    return [...results.values()].flatMap(([entries, editCount]) => {
      const similarity = getEditSimilarity(joinedQuery, editCount);
      return entries.map((entry) => ({ item: entry.item, score: scoreWholeNameMatch(entry, similarity) }));
    });
  }

  #matchTerms(queryTerms: string[], tolerance: SearchTolerance): NameMatch<Item>[] {
    const joinedQuery = queryTerms.join("");
    const expandedTerms = queryTerms.map((text, index) => {
      const isLastTerm = index === queryTerms.length - 1;
      const maxEditCount = getAllowedEditCount(text, tolerance.maxTermEditCount);
      return this.#expandTerm(text, { maxEditCount, isPrefix: isLastTerm || maxEditCount > 0 });
    });

    const matches = [];
    for (const entry of listCandidates(expandedTerms, tolerance)) {
      const { score, unmatchedTermCount } = scoreTermMatches(entry, expandedTerms, joinedQuery);
      if (unmatchedTermCount <= tolerance.maxUnmatchedTermCount) matches.push({ item: entry.item, score });
      if (matches.length === MAX_RANKED_COUNT) break;
    }
    return matches;
  }

  #expandTerm(
    text: string,
    { maxEditCount, isPrefix }: { maxEditCount: number; isPrefix: boolean },
  ): ExpandedTerm<Item> {
    const termIndex = this.#termIndex;
    const entryLists = [isPrefix ? termIndex.getEntriesByPrefix(text) : termIndex.getEntriesByTerm(text)];
    const editCountsByTerm = new Map<string, number>();
    for (const { term, editCount } of termIndex.findSimilarTerms(text, maxEditCount)) {
      if (term.startsWith(text)) continue;
      editCountsByTerm.set(term, editCount);
      entryLists.push(termIndex.getEntriesByTerm(term));
    }
    return { text, isPrefix, editCountsByTerm, entryLists, entryCount: sumBy(entryLists, (entries) => entries.length) };
  }
}
