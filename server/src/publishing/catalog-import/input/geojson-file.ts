import type { Feature, LineString, MultiLineString, MultiPoint, MultiPolygon, Point, Polygon } from "geojson";
import { z } from "zod";
import { isWalkable } from "../../path-network/way-rules.ts";
import { CatalogFileError } from "./catalog-file-error.ts";
import { createDecimalSchema, isBlank, isMapping, matchKeyword } from "./field-schemas.ts";
import { readJsonFile } from "./structured-file.ts";

const GEOMETRY_TYPES = ["Point", "MultiPoint", "LineString", "MultiLineString", "Polygon", "MultiPolygon"];
const OBJECT_TYPES = ["FeatureCollection", "Feature", ...GEOMETRY_TYPES];
const ONEWAY_VALUES = ["yes", "no", "-1"];

type Tags = Record<string, string>;
type CatalogGeometry = Point | MultiPoint | LineString | MultiLineString | Polygon | MultiPolygon;

/** Lower-cases the member names of a GeoJSON object and restores the letter case of its `type`. */
function normalizeObject(input: unknown): unknown {
  if (!isMapping(input)) return input;
  const members = Object.fromEntries(Object.entries(input).map(([key, value]) => [key.trim().toLowerCase(), value]));
  return typeof members.type === "string" ? { ...members, type: matchKeyword(members.type, OBJECT_TYPES) } : members;
}

/** Editors export a single shape as a FeatureCollection, a Feature or a bare geometry. */
function convertToCollection(input: unknown): unknown {
  const root = normalizeObject(input);
  if (!isMapping(root) || root.type === "FeatureCollection") return root;
  return { features: [root.type === "Feature" ? root : { geometry: root }] };
}

function normalizeTagValue(key: string, value: string): string {
  const text = value.trim().replaceAll(/\s+/g, " ");
  if (key.startsWith("name")) return text;
  const keyword = text.normalize("NFKC").toLowerCase();
  if (keyword === "true") return "yes";
  return keyword === "false" ? "no" : keyword;
}

function convertToTags(properties: Record<string, unknown> | null | undefined): Tags {
  const tags = new Map<string, string>();
  for (const [inputKey, value] of Object.entries(properties ?? {})) {
    const key = inputKey.trim().toLowerCase();
    const isScalar = typeof value === "string" || typeof value === "number" || typeof value === "boolean";
    if (isScalar && !isBlank(value)) tags.set(key, normalizeTagValue(key, String(value)));
  }
  return Object.fromEntries(tags);
}

/** An unknown value must not pass: `highway: stairs` would put steps on a senior route. */
function findLineTagProblems({ highway, oneway }: Tags): string[] {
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

function closeRing(ring: number[][]): number[][] {
  const isClosed = String(ring[0]) === String(ring.at(-1));
  return isClosed ? ring : [...ring, ...ring.slice(0, 1)];
}

const degreesSchema = createDecimalSchema(-180, 180);
const coordinateSchema = z.tuple([degreesSchema, degreesSchema], z.unknown()).transform(([lng, lat], context) => {
  if (Math.abs(lat) > 90) {
    context.addIssue(`has latitude and longitude swapped: GeoJSON order is [lng, lat], received [${lng}, ${lat}]`);
  }
  return [lng, lat];
});
const lineSchema = z.array(coordinateSchema).min(2, "must have at least 2 positions");
const ringSchema = z
  .array(coordinateSchema)
  .transform(closeRing)
  .refine((ring) => ring.length >= 4, "must have at least 3 distinct positions");
const polygonSchema = z.array(ringSchema).min(1, "must have an outer ring");

const geometrySchema = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("Point"), coordinates: coordinateSchema }),
    z.object({ type: z.literal("MultiPoint"), coordinates: z.array(coordinateSchema) }),
    z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
    z.object({ type: z.literal("MultiLineString"), coordinates: z.array(lineSchema) }),
    z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
    z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema) }),
  ],
  `must be one of ${GEOMETRY_TYPES.join(", ")}`,
);

const featureSchema = z.object({
  geometry: z.preprocess(normalizeObject, geometrySchema),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

const collectionSchema = z.preprocess(
  convertToCollection,
  z.object({ features: z.array(z.preprocess(normalizeObject, featureSchema)) }),
);

/** Properties become OSM-style tags: strings, trimmed and, except for names, in lower case. Rings are closed. */
export async function readFeatureFile(filePath: string): Promise<Feature<CatalogGeometry, Tags>[]> {
  const { features } = await readJsonFile(filePath, collectionSchema);
  return features.map(({ geometry, properties }) => ({
    type: "Feature",
    geometry,
    properties: convertToTags(properties),
  }));
}

/** Reads paths or roads. A MultiLineString becomes one feature per line. */
export async function readLineFile(filePath: string): Promise<Feature<LineString, Tags>[]> {
  const lines: Feature<LineString, Tags>[] = [];
  const problems: string[] = [];
  for (const [index, feature] of (await readFeatureFile(filePath)).entries()) {
    const { geometry } = feature;
    if (geometry.type !== "LineString" && geometry.type !== "MultiLineString") {
      problems.push(`features[${index}].geometry.type must be LineString, received "${geometry.type}"`);
      continue;
    }
    for (const problem of findLineTagProblems(feature.properties))
      problems.push(`features[${index}].properties.${problem}`);
    const parts = geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates;
    for (const coordinates of parts) lines.push({ ...feature, geometry: { type: "LineString", coordinates } });
  }
  if (problems.length > 0) throw new CatalogFileError(filePath, problems);
  return lines;
}

export async function readBoundaryFile(filePath: string): Promise<Polygon> {
  const polygons = (await readFeatureFile(filePath)).flatMap(({ geometry }) => {
    if (geometry.type === "MultiPolygon") return geometry.coordinates;
    return geometry.type === "Polygon" ? [geometry.coordinates] : [];
  });
  const [coordinates] = polygons;
  if (coordinates === undefined || polygons.length > 1) {
    throw new CatalogFileError(filePath, `features must hold exactly one Polygon, received ${polygons.length}`);
  }
  return { type: "Polygon", coordinates };
}
