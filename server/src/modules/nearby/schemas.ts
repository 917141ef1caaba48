import { z } from "zod";
import { positionSchema } from "../../schemas/position.ts";
import { createNumberParameter, languageQuerySchema, positionQuerySchema } from "../../schemas/query-parameters.ts";

export const placeKindSchema = z.enum(["food", "hotel"]);

const placeSchema = z
  .object({
    id: z.string(),
    kind: placeKindSchema,
    name: z.string(),
    ...positionSchema.shape,
    distanceM: z.int(),
    source: z.enum(["catalog", "osm"]),
    isRecommended: z.boolean().describe("True for a place from the catalog."),
    cuisine: z.string().nullable(),
    stars: z.number().nullable(),
    openingHours: z.string().nullable(),
    note: z.string().nullable(),
    credit: z.string().nullable(),
  })
  .meta({ id: "Place" });

export const nearbyPlacesSchema = z
  .object({ places: z.array(placeSchema) })
  .meta({ id: "NearbyPlaces", description: "Nearest first, up to 50 km away." });

export const nearbyQuerySchema = z.object({
  ...languageQuerySchema.shape,
  ...positionQuerySchema.shape,
  kind: placeKindSchema,
  limit: createNumberParameter(z.int().min(1).max(100)).default(20),
});

export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
export type PlaceKind = z.infer<typeof placeKindSchema>;
export type Place = z.infer<typeof placeSchema>;
