import * as fc from "fast-check";
import { afterAll, describe, expect, it } from "vitest";
import { buildArea, buildCity, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const testApp = await createTestApp();
const { app, getJson } = testApp;
afterAll(testApp.destroyApp);

await publishRecords(testApp, {
  cities: [buildCity(), buildCity({ id: "beijing", name: { en: "Beijing", zh: "北京", fr: "Pékin" } })],
  areas: [
    buildArea({ id: "oceanographic", name: { en: "Oceanographic Museum", fr: "Musée océanographique" } }),
    buildArea({ id: "forbidden-city", cityId: "beijing", name: { en: "Forbidden City", zh: "故宫博物院" } }),
    buildArea({ id: "capital", cityId: "beijing", name: { en: "Capital Museum" }, popularity: 80 }),
    buildArea({ id: "park", name: { en: "Central Park" }, popularity: 0 }),
    buildArea({ id: "zoo", name: { en: "Central Park Zoo" }, popularity: 100 }),
    buildArea({ id: "palace", name: { en: "Prince’s Palace", pl: "Łazienki", de: "Schloß", da: "Børsen" } }),
  ],
});

function requestSearch(queryText) {
  return getJson(`/search?q=${encodeURIComponent(queryText)}`);
}

async function searchAreaIds(queryText) {
  return (await requestSearch(queryText)).areas.map((area) => area.id);
}

describe("GET /search", () => {
  it.each([
    ["a prefix", "ocean", "oceanographic"],
    ["a prefix of each word", "ocean mus", "oceanographic"],
    ["other letter case and stray spaces", "  FORBIDDEN   city ", "forbidden-city"],
    ["another word order", "city forbidden", "forbidden-city"],
    ["an extra word", "the forbidden city", "forbidden-city"],
    ["a missing space", "forbiddencity", "forbidden-city"],
    ["a missing letter", "forbiden", "forbidden-city"],
    ["a misspelling and a missing space", "forbidencity", "forbidden-city"],
    ["two incorrect letters", "forbitten", "forbidden-city"],
    ["transposed letters", "frobidden", "forbidden-city"],
    ["another language without accents", "musee oceanographique", "oceanographic"],
    ["a missing apostrophe", "princes", "palace"],
    ["l for ł", "laz", "palace"],
    ["ss for ß", "schloss", "palace"],
    ["o for ø", "bors", "palace"],
    ["the start of a Chinese name", "故宫", "forbidden-city"],
    ["the end of a Chinese name", "博物院", "forbidden-city"],
    ["a Chinese city and name without a space", "北京故宫", "forbidden-city"],
    ["a word and the city", "museum monaco", "oceanographic"],
  ])("matches %s", async (_, queryText, expectedId) => {
    expect(await searchAreaIds(queryText)).toEqual([expectedId]);
  });

  it("ranks an exact name above a longer, more popular one", async () => {
    expect(await searchAreaIds("central park")).toEqual(["park", "zoo"]);
  });

  it("ranks equal matches by popularity", async () => {
    expect(await searchAreaIds("museum")).toEqual(["capital", "oceanographic"]);
  });

  it("returns a city together with its areas", async () => {
    expect(await requestSearch("pekin")).toMatchObject({
      cities: [{ id: "beijing" }],
      areas: [{ id: "capital" }, { id: "forbidden-city" }],
    });
  });

  it("returns names in the requested language", async () => {
    const { areas } = await getJson("/search?q=forbidden&language=zh");

    expect(areas[0].name).toBe("故宫博物院");
  });

  it.each(["", "   ", "%*?", "qqqqqqqq"])("returns nothing for %j", async (queryText) => {
    expect(await requestSearch(queryText)).toEqual({ areas: [], cities: [] });
  });

  it("refuses a query of more than 200 characters", async () => {
    expect((await app.inject(`/search?q=${"a".repeat(201)}`)).statusCode).toBe(400);
  });

  it("answers any Unicode text", async () => {
    const property = fc.asyncProperty(fc.string({ unit: "binary", maxLength: 50 }), async (queryText) => {
      expect((await app.inject(`/search?q=${encodeURIComponent(queryText)}`)).statusCode).toBe(200);
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
