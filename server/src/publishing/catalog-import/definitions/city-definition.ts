import { createMappingSchema, createPartialSchema } from "../../catalog-files/field-schemas.ts";
import {
  countryCodeSchema,
  createListSchema,
  idSchema,
  languageSchema,
  nameSchema,
  popularitySchema,
  positionShape,
  titledMediaShape,
} from "./common-fields.ts";
import type { DefinitionFile } from "./definition-file.ts";

const cityShape = {
  id: idSchema,
  name: nameSchema,
  countryCode: countryCodeSchema,
  center: createMappingSchema(positionShape),
  defaultLanguage: languageSchema,
  popularity: popularitySchema,
  credit: nameSchema.optional(),
  guides: createListSchema(createMappingSchema(titledMediaShape)).default([]),
  videos: createListSchema(createMappingSchema(titledMediaShape)).default([]),
};

export const citySchemas = {
  complete: createMappingSchema(cityShape),
  partial: createPartialSchema({
    ...cityShape,
    guides: createListSchema(createPartialSchema(titledMediaShape)).default([]),
    videos: createListSchema(createPartialSchema(titledMediaShape)).default([]),
  }),
};

export type CityFile = DefinitionFile<typeof citySchemas>;
