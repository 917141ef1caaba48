import { range } from "es-toolkit";
import SearchableMap from "minisearch/SearchableMap";

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (!values) valuesByKey.set(key, [value]);
  else if (values.at(-1) !== value) values.push(value);
}

/** The term itself, and the term without each of its characters. Two terms that are one edit apart share one. */
function listDeletionKeys(term: string): string[] {
  return [term, ...range(term.length).map((index) => term.slice(0, index) + term.slice(index + 1))];
}

/** For two terms that share a deletion key: "parc" is one edit from "park" and from "prac", but not from "arch". */
function isWithinOneEdit(first: string, second: string): boolean {
  if (first.length !== second.length) return true;
  const [index = 0, ...otherIndexes] = range(first.length).filter((position) => first[position] !== second[position]);
  if (otherIndexes.length === 0) return true;
  return otherIndexes.length === 1 && first[index] === second[index + 1] && first[index + 1] === second[index];
}

/**
 * An inverted index in which a lookup by prefix or with one edit does not slow down as the vocabulary grows. Lists of
 * entries keep the order in which the entries were added.
 */
export class TermIndex<Entry> {
  readonly #entriesByTerm = new SearchableMap<Entry[]>();
  readonly #entriesByPrefix = new Map<string, Entry[]>();
  readonly #termsByDeletionKey = new Map<string, string[]>();

  addEntry(term: string, entry: Entry): void {
    const entries = this.#entriesByTerm.fetch(term, () => []);
    if (entries.length === 0) {
      for (const key of listDeletionKeys(term)) appendValue(this.#termsByDeletionKey, key, term);
    }
    entries.push(entry);
    for (const length of range(1, term.length + 1)) appendValue(this.#entriesByPrefix, term.slice(0, length), entry);
  }

  getEntriesByTerm(term: string): Entry[] {
    return this.#entriesByTerm.get(term) ?? [];
  }

  getEntriesByPrefix(prefix: string): Entry[] {
    return this.#entriesByPrefix.get(prefix) ?? [];
  }

  findSimilarTerms(queryTerm: string, maxEditCount: number): { term: string; editCount: number }[] {
    if (maxEditCount === 0) return [];
    if (maxEditCount === 1) {
      const terms = new Set(listDeletionKeys(queryTerm).flatMap((key) => this.#termsByDeletionKey.get(key) ?? []));
      return [...terms]
        .filter((term) => isWithinOneEdit(queryTerm, term))
        .map((term) => ({ term, editCount: term === queryTerm ? 0 : 1 }));
    }
    const results = this.#entriesByTerm.fuzzyGet(queryTerm, maxEditCount);
    return [...results].map(([term, [, editCount]]) => ({ term, editCount }));
  }
}
