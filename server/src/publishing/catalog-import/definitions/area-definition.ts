import type { z } from "zod";
import {
  areaTypeSchema,
  bestVisitTimeSchema,
  facilityKindSchema,
  routeAudienceSchema,
} from "../../../modules/areas/schemas.ts";
import {
  createIntegerSchema,
  createKeywordSchema,
  createMappingSchema,
  createPartialSchema,
  createTextSchema,
} from "../../catalog-files/field-schemas.ts";
import {
  countryCodeSchema,
  createListSchema,
  flagSchema,
  idSchema,
  languageSchema,
  mediaIdSchema,
  nameSchema,
  noteSchema,
  popularitySchema,
  positionShape,
  titledMediaShape,
} from "./common-fields.ts";
import type { DefinitionFile } from "./definition-file.ts";

const DEFAULT_TRIGGER_RADIUS_M = 30;

const durationMinSchema = createIntegerSchema(1, 24 * 60);

const spotShape = {
  id: mediaIdSchema,
  name: nameSchema,
  ...positionShape,
  triggerRadiusM: createIntegerSchema(1, 1000).default(DEFAULT_TRIGGER_RADIUS_M),
  hallName: nameSchema.optional(),
  exhibitNumber: createTextSchema(20).optional(),
  isPreview: flagSchema,
  videoId: idSchema.optional(),
};

const facilityShape = {
  id: idSchema,
  kind: createKeywordSchema(facilityKindSchema.options),
  name: nameSchema.optional(),
  ...positionShape,
  isCustomersOnly: flagSchema,
};

const routeShape = {
  id: idSchema,
  name: nameSchema,
  audience: createKeywordSchema(routeAudienceSchema.options),
  durationMin: durationMinSchema,
  spotIds: createListSchema(idSchema).min(1, "must have at least one id"),
  startFacilityId: idSchema.optional(),
  endFacilityId: idSchema.optional(),
};

const areaShape = {
  id: idSchema,
  type: createKeywordSchema(areaTypeSchema.options),
  name: nameSchema,
  cityId: idSchema,
  countryCode: countryCodeSchema,
  center: createMappingSchema(positionShape).optional(),
  defaultLanguage: languageSchema,
  popularity: popularitySchema,
  freeSpotCount: createIntegerSchema(0, 5000),
  visitDurationMin: durationMinSchema,
  bestVisitTime: createKeywordSchema(bestVisitTimeSchema.options).default("any"),
  visitorNote: noteSchema.optional(),
  credit: nameSchema.optional(),
  mapCredit: createTextSchema(200).optional(),
  intro: createMappingSchema({ title: nameSchema }).optional(),
  spots: createListSchema(createMappingSchema(spotShape)).min(1, "must have at least one spot"),
  facilities: createListSchema(createMappingSchema(facilityShape)).default([]),
  routes: createListSchema(createMappingSchema(routeShape)).default([]),
  videos: createListSchema(createMappingSchema(titledMediaShape)).default([]),
};

export const areaSchemas = {
  complete: createMappingSchema(areaShape),
  partial: createPartialSchema({
    ...areaShape,
    spots: createListSchema(createPartialSchema(spotShape)),
    facilities: createListSchema(createPartialSchema(facilityShape)).default([]),
    routes: createListSchema(createPartialSchema(routeShape)).default([]),
    videos: createListSchema(createPartialSchema(titledMediaShape)).default([]),
  }),
};

export const overlayBoundsSchema = createMappingSchema({
  swLat: positionShape.lat,
  swLng: positionShape.lng,
  neLat: positionShape.lat,
  neLng: positionShape.lng,
}).superRefine((bounds, context) => {
  for (const [minKey, maxKey] of [
    ["swLat", "neLat"],
    ["swLng", "neLng"],
  ] as const) {
    if (bounds[minKey] < bounds[maxKey]) continue;
    const message = `must be less than ${maxKey} (${bounds[maxKey]}), received ${bounds[minKey]}; the bounds are inverted`;
    context.addIssue({ code: "custom", path: [minKey], message });
  }
});

export type AreaFile = DefinitionFile<typeof areaSchemas>;
export type AreaDefinition = z.output<typeof areaSchemas.complete>;
