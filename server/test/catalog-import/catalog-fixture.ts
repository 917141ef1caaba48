import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { stringify } from "yaml";
import { validateCatalog } from "../../src/publishing/catalog-import/validate-catalog.ts";
import { buildLine, buildPosition, buildRectangle } from "../support/metric-grid.ts";

export function readFixture(name) {
  return fs.readFileSync(path.join(import.meta.dirname, "fixtures", name));
}

export function buildSvg(color = "teal") {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600"><rect width="800" height="600" fill="${color}"/></svg>`;
}

export function buildCollection(...features) {
  return { type: "FeatureCollection", features };
}

function serializeContent(name, content) {
  if (typeof content === "string" || Buffer.isBuffer(content)) return content;
  return /json$/i.test(name) ? JSON.stringify(content) : stringify(content);
}

/** Writes `files` to a directory named `name`, which is removed after the test. A null content omits the file. */
export function writeDirectory(files, name = "park") {
  const parentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "waytale-catalog-"));
  onTestFinished(() => fs.rmSync(parentDirectory, { recursive: true }));
  const directory = path.join(parentDirectory, name);
  fs.mkdirSync(directory);
  for (const [fileName, content] of Object.entries(files)) {
    if (content === null) continue;
    const filePath = path.join(directory, fileName);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, serializeContent(fileName, content));
  }
  return directory;
}

export function writeFile(name, content) {
  return path.join(writeDirectory({ [name]: content }), name);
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

export async function findErrors(files, directoryName) {
  return (await validateCatalog(writeDirectory(files, directoryName))).getErrors();
}

export async function findWarnings(files, directoryName) {
  return (await validateCatalog(writeDirectory(files, directoryName))).getWarnings();
}
