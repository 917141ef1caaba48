import { z } from "zod";
import { positionSchema } from "../../schemas/position.ts";
import { completePositionCheck, languageQuerySchema, positionQuerySchema } from "../../schemas/query-parameters.ts";
import { createPageQuerySchema } from "../catalog/pagination.ts";
import { audioTrackSchema } from "../tracks/schemas.ts";
import { videoSchema } from "../videos/schemas.ts";

export const DEFAULT_AREA_LIMIT = 20;

export const areaTypeSchema = z.enum(["scenic", "museum", "city_guide"]);
export const facilityKindSchema = z.enum(["toilet", "ticket", "entrance", "exit", "other"]);
export const routeAudienceSchema = z.enum(["general", "family", "senior", "friends"]);
export const bestVisitTimeSchema = z.enum(["morning", "afternoon", "evening", "any"]);

const boundsSchema = z.object({ swLat: z.number(), swLng: z.number(), neLat: z.number(), neLng: z.number() });

const spotSchema = z
  .object({
    id: z.string(),
    areaId: z.string(),
    name: z.string(),
    ...positionSchema.shape,
    triggerRadiusM: z.int(),
    order: z.int().describe("Starts at 1."),
    hallName: z.string().nullable(),
    exhibitNumber: z.string().nullable(),
    audioId: z.string(),
    imageUrl: z.string(),
    thumbnailUrl: z.string(),
    videoId: z.string().nullable(),
  })
  .meta({ id: "Spot" });

const facilitySchema = z
  .object({
    id: z.string(),
    areaId: z.string(),
    kind: facilityKindSchema,
    name: z.string().nullable().describe("Null for an unnamed facility."),
    ...positionSchema.shape,
    source: z.enum(["catalog", "osm"]),
    isCustomersOnly: z.boolean(),
  })
  .meta({ id: "Facility" });

const routeSchema = z
  .object({
    id: z.string(),
    areaId: z.string(),
    name: z.string(),
    audience: routeAudienceSchema,
    durationMin: z.int(),
    distanceM: z.int(),
    hasSteps: z.boolean().describe("False means that no steps are mapped on the path."),
    spotIds: z.array(z.string()),
    path: z.array(positionSchema),
  })
  .meta({ id: "Route" });

export const areaSummarySchema = z
  .object({
    id: z.string(),
    type: areaTypeSchema,
    name: z.string(),
    cityId: z.string(),
    cityName: z.string(),
    countryCode: z.string(),
    center: positionSchema,
    bounds: boundsSchema.describe("The bounding box of the boundary."),
    coverUrl: z.string(),
    thumbnailUrl: z.string(),
    spotCount: z.int(),
    freeSpotCount: z.int(),
    visitDurationMin: z.int(),
    bestVisitTime: bestVisitTimeSchema,
    introTrack: audioTrackSchema,
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: "AreaSummary" });

export const areaSchema = areaSummarySchema
  .extend({
    names: z.array(z.string()).describe("The area's and its city's names in every language, for offline search."),
    language: z.string().describe("The requested language if the area has it, otherwise defaultLanguage."),
    defaultLanguage: z.string(),
    narrationLanguages: z.array(z.string()),
    visitorNote: z.string().nullable(),
    boundary: z.array(positionSchema),
    introAudioId: z.string(),
    mapOverlay: boundsSchema.extend({ imageUrl: z.string(), credit: z.string().nullable() }).nullable(),
    pathNetworkUrl: z.string().nullable().describe("A JSON file that holds a PathNetwork."),
    packageBytes: z.int().describe("The size of the full package."),
    freePackageBytes: z.int(),
    spots: z.array(spotSchema),
    facilities: z.array(facilitySchema),
    routes: z.array(routeSchema),
    tracks: z.array(audioTrackSchema),
    videos: z.array(videoSchema),
  })
  .meta({ id: "Area" });

export const areaPageSchema = z
  .object({ areas: z.array(areaSummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: "AreaPage" });

export const areaQuerySchema = z
  .object({
    ...languageQuerySchema.shape,
    ...createPageQuerySchema({ defaultLimit: DEFAULT_AREA_LIMIT, maxLimit: 100 }).shape,
    ...positionQuerySchema.partial().shape,
    cityId: z.string().min(1).max(100).optional(),
    type: areaTypeSchema.optional(),
  })
  .check(completePositionCheck);

export const pathNetworkSchema = z
  .object({
    nodes: z.array(z.tuple([z.number(), z.number()])).describe("[lat, lng] pairs."),
    ways: z.array(z.object({ nodeIndexes: z.array(z.int()), hasSteps: z.boolean(), isOneWay: z.boolean() })),
  })
  .meta({ id: "PathNetwork" });

export type AreaSummary = z.infer<typeof areaSummarySchema>;
export type Area = z.infer<typeof areaSchema>;
export type AreaQuery = z.infer<typeof areaQuerySchema>;
