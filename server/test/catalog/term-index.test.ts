import { expect, it } from "vitest";
import { TermIndex } from "../../src/modules/search/term-index.ts";

function buildIndex(...terms) {
  const index = new TermIndex();
  for (const term of terms) index.addEntry(term, "entry");
  return index;
}

it.each(["prk", "parrk", "parc", "prak", "aprk"])("finds a term one edit from %s", (queryTerm) => {
  expect(buildIndex("park").findSimilarTerms(queryTerm, 1)).toEqual([{ term: "park", editCount: 1 }]);
});

it.each(["arks", "prok", "karp"])("finds no term one edit from %s", (queryTerm) => {
  expect(buildIndex("park").findSimilarTerms(queryTerm, 1)).toEqual([]);
});

it("lists an entry once when two of its terms share the prefix", () => {
  expect(buildIndex("park", "paris").getEntriesByPrefix("par")).toEqual(["entry"]);
});
