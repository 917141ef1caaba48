import { z } from "zod";
import { createDecimalSchema, isMapping, matchKeyword } from "./field-schemas.ts";

const GEOMETRY_TYPES = ["Point", "MultiPoint", "LineString", "MultiLineString", "Polygon", "MultiPolygon"];
const OBJECT_TYPES = ["FeatureCollection", "Feature", ...GEOMETRY_TYPES];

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

export const collectionSchema = z.preprocess(
  convertToCollection,
  z.object({ features: z.array(z.preprocess(normalizeObject, featureSchema)) }),
);
