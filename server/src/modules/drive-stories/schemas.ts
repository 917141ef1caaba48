import polylineCodec from "@googlemaps/polyline-codec";
import { z } from "zod";
import { getPathLengthM } from "../../geo/segments.ts";
import { positionSchema } from "../../schemas/position.ts";
import {
  completePositionCheck,
  createNumberParameter,
  languageQuerySchema,
  positionQuerySchema,
} from "../../schemas/query-parameters.ts";
import { createPageQuerySchema } from "../catalog/pagination.ts";
import { audioTrackSchema } from "../tracks/schemas.ts";

const DEFAULT_RADIUS_M = 50_000;
const MAX_RADIUS_M = 500_000;
const MAX_ROUTE_LENGTH_M = 6_000_000;
const MAX_ENCODED_ROUTE_LENGTH = 4000;
/** A number is continuation characters (`_` to `~`) and one final character (`?` to `^`). A point is two numbers. */
const ENCODED_POLYLINE_PATTERN = /^(([_-~]{0,5}[?-^]){2}){2,}$/;

export const storyCategorySchema = z.enum(["story", "food", "geography"]);

export const driveStorySchema = z
  .object({
    id: z.string(),
    category: storyCategorySchema,
    title: z.string(),
    audioId: z.string(),
    track: audioTrackSchema,
    anchor: positionSchema,
    radiusM: z.int(),
    regionCode: z.string().nullable(),
    imageUrl: z.string(),
    thumbnailUrl: z.string(),
  })
  .meta({ id: "DriveStory" });

export const driveStoryPageSchema = z
  .object({ stories: z.array(driveStorySchema), nextCursor: z.string().nullable() })
  .meta({ id: "DriveStoryPage" });

const encodedRouteSchema = z
  .string()
  .max(MAX_ENCODED_ROUTE_LENGTH)
  .regex(ENCODED_POLYLINE_PATTERN, "must be an encoded polyline of at least 2 points")
  .describe("An encoded polyline of precision 5. Selects the stories along it, in driving order.")
  .transform((encodedRoute) => polylineCodec.decode(encodedRoute).map(([lat, lng]) => ({ lat, lng })))
  .refine((path) => z.array(positionSchema).safeParse(path).success, "must hold valid coordinates at precision 5")
  .refine((path) => getPathLengthM(path) <= MAX_ROUTE_LENGTH_M, `must be at most ${MAX_ROUTE_LENGTH_M / 1000} km long`);

export const driveStoryQuerySchema = z
  .object({
    ...languageQuerySchema.shape,
    ...createPageQuerySchema({ defaultLimit: 50, maxLimit: 200 }).shape,
    ...positionQuerySchema.partial().shape,
    radiusM: createNumberParameter(z.number().positive().max(MAX_RADIUS_M))
      .default(DEFAULT_RADIUS_M)
      .describe("With lat and lng, selects the stories anchored within this distance, nearest first."),
    route: encodedRouteSchema.optional(),
    region: z.string().trim().min(1).max(100).optional(),
    category: storyCategorySchema.optional(),
  })
  .check(completePositionCheck)
  .refine(({ lat, route }) => lat === undefined || route === undefined, "route cannot be combined with lat and lng");

export type DriveStory = z.infer<typeof driveStorySchema>;
export type DriveStoryQuery = z.infer<typeof driveStoryQuerySchema>;
