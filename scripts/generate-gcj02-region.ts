// Extracts the one polygon that the app needs from country-coder, whose data would add 700 KB to the bundle.
import { readFileSync, writeFileSync } from "node:fs";
import { feature } from "@rapideditor/country-coder";

const MAINLAND_CHINA_WIKIDATA_ID = "Q19188";
const LICENSE_PATH = "node_modules/@rapideditor/country-coder/LICENSE.md";
const OUTPUT_PATH = "src/assets/gcj02-region.json";

const geometry = feature(MAINLAND_CHINA_WIKIDATA_ID)?.geometry;
if (geometry?.type !== "MultiPolygon" || geometry.coordinates.length !== 1) {
  throw new Error(`The geometry of ${MAINLAND_CHINA_WIKIDATA_ID} must be a MultiPolygon with one polygon`);
}
const [outerRing, ...holes] = geometry.coordinates.flat();
writeFileSync(OUTPUT_PATH, JSON.stringify({ license: readFileSync(LICENSE_PATH, "utf8"), outerRing, holes }));
