import { buildLine, buildPosition, buildRectangle } from "./metric-grid.ts";
import { readFixture } from "./read-fixture.ts";

export function buildSvg(color = "teal") {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600"><rect width="800" height="600" fill="${color}"/></svg>`;
}

export function buildCollection(...features) {
  return { type: "FeatureCollection", features };
}

export function prefixPaths(directory, files) {
  return Object.fromEntries(Object.entries(files).map(([name, content]) => [`${directory}/${name}`, content]));
}

export function buildNarrationFiles(id, language = "en") {
  return {
    [`narration/${language}/${id}.txt`]: `About the ${id}.`,
    [`narration/${language}/${id}.m4a`]: readFixture("aac-3s.m4a"),
  };
}

export const GATE = { id: "gate", name: "Gate", ...buildPosition(0, 0) };
export const TOWER = { id: "tower", name: "Tower", ...buildPosition(120, 0) };
export const ROUTE = { id: "main", name: "Main", audience: "general", durationMin: 20, spotIds: ["gate", "tower"] };
export const PLACE = { id: "cafe", kind: "food", name: "Café", ...buildPosition(300, 0) };
export const STORY = { id: "bridge", category: "story", title: "The bridge", ...buildPosition(5000, 0) };
export const PLAN = {
  id: "week",
  kind: "member",
  name: "Week",
  description: "Everything",
  durationDays: 7,
  price: 7.99,
  currency: "USD",
};

/** A valid area with two spots, 120 m apart on one footway. `fields` overrides area.yaml. */
export function buildAreaFiles(fields = {}) {
  return {
    "area.yaml": {
      id: "park",
      type: "scenic",
      name: "Park",
      cityId: "town",
      countryCode: "IT",
      defaultLanguage: "en",
      freeSpotCount: 1,
      visitDurationMin: 60,
      spots: [GATE, TOWER],
      routes: [ROUTE],
      ...fields,
    },
    "boundary.geojson": buildRectangle([-50, -50, 200, 100]),
    "paths.geojson": buildCollection(buildLine("0,0 120,0")),
    "images/cover.svg": buildSvg(),
    ...buildNarrationFiles("intro"),
    ...buildNarrationFiles("gate"),
    ...buildNarrationFiles("tower"),
  };
}

export function buildCityFiles(fields = {}) {
  const city = { id: "town", name: "Town", countryCode: "IT", center: buildPosition(500, 500), defaultLanguage: "en" };
  return { "city.yaml": { ...city, ...fields }, "images/cover.svg": buildSvg() };
}

export function buildStoryFiles(story = STORY) {
  return {
    "stories.yaml": { regionCode: "IT-21", defaultLanguage: "en", stories: [story] },
    [`images/${story.id}.svg`]: buildSvg(),
    ...buildNarrationFiles(story.id),
  };
}

export function buildCatalogFiles(areaFiles = buildAreaFiles()) {
  return { ...prefixPaths("areas/park", areaFiles), ...prefixPaths("cities/town", buildCityFiles()) };
}
