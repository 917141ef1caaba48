import type { Feature, LineString, MultiLineString, MultiPoint, MultiPolygon, Point, Polygon } from "geojson";
import { getLineParts, getPolygonParts } from "../../geo/geojson-geometry.ts";
import { isWalkable, type OsmTags } from "../path-network/way-rules.ts";
import { CatalogFileError } from "./catalog-file-error.ts";
import { isBlank } from "./field-schemas.ts";
import { collectionSchema } from "./geojson-schemas.ts";
import { readJsonFile } from "./structured-file.ts";

const ONEWAY_VALUES = ["yes", "no", "-1"];

type CatalogGeometry = Point | MultiPoint | LineString | MultiLineString | Polygon | MultiPolygon;

function normalizeTagValue(key: string, value: string): string {
  const text = value.trim().replaceAll(/\s+/g, " ");
  if (key.startsWith("name")) return text;
  const keyword = text.normalize("NFKC").toLowerCase();
  if (keyword === "true") return "yes";
  return keyword === "false" ? "no" : keyword;
}

function convertToTags(properties: Record<string, unknown> | null | undefined): OsmTags {
  const tags = new Map<string, string>();
  for (const [inputKey, value] of Object.entries(properties ?? {})) {
    const key = inputKey.trim().toLowerCase();
    const isScalar = typeof value === "string" || typeof value === "number" || typeof value === "boolean";
    if (isScalar && !isBlank(value)) tags.set(key, normalizeTagValue(key, String(value)));
  }
  return Object.fromEntries(tags);
}

/** An unknown value must not pass: `highway: stairs` would put steps on a senior route. */
function findLineTagProblems({ highway, oneway }: OsmTags): string[] {
  const problems: string[] = [];
  // `foot=yes` makes every known kind of highway walkable.
  const isKnownHighway = isWalkable({ highway, foot: "yes" });
  if (highway === undefined) {
    problems.push("highway is required");
  } else if (!isKnownHighway) {
    problems.push(`highway must be an OpenStreetMap value such as footway, steps or primary, received "${highway}"`);
  }
  if (oneway !== undefined && !ONEWAY_VALUES.includes(oneway)) {
    problems.push(`oneway must be one of ${ONEWAY_VALUES.join(", ")}, received "${oneway}"`);
  }
  return problems;
}

/** Properties become OSM-style tags: strings, trimmed and, except for names, in lower case. Rings are closed. */
export async function readFeatureFile(filePath: string): Promise<Feature<CatalogGeometry, OsmTags>[]> {
  const { features } = await readJsonFile(filePath, collectionSchema);
  return features.map(({ geometry, properties }) => ({
    type: "Feature",
    geometry,
    properties: convertToTags(properties),
  }));
}

/** Reads paths or roads. A MultiLineString becomes one feature per line. */
export async function readLineFile(filePath: string): Promise<Feature<LineString, OsmTags>[]> {
  const lines: Feature<LineString, OsmTags>[] = [];
  const problems: string[] = [];
  for (const [index, feature] of (await readFeatureFile(filePath)).entries()) {
    const { geometry } = feature;
    if (geometry.type !== "LineString" && geometry.type !== "MultiLineString") {
      problems.push(`features[${index}].geometry.type must be LineString, received "${geometry.type}"`);
      continue;
    }
    for (const problem of findLineTagProblems(feature.properties)) {
      problems.push(`features[${index}].properties.${problem}`);
    }
    for (const coordinates of getLineParts(geometry)) {
      lines.push({ ...feature, geometry: { type: "LineString", coordinates } });
    }
  }
  if (problems.length > 0) throw new CatalogFileError(filePath, problems);
  return lines;
}

export async function readBoundaryFile(filePath: string): Promise<Polygon> {
  const polygons = (await readFeatureFile(filePath)).flatMap(({ geometry }) => getPolygonParts(geometry));
  const [coordinates] = polygons;
  if (coordinates === undefined || polygons.length > 1) {
    throw new CatalogFileError(filePath, `features must hold exactly one Polygon, received ${polygons.length}`);
  }
  return { type: "Polygon", coordinates };
}
