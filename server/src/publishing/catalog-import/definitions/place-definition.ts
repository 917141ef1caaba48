import { placeKindSchema } from "../../../modules/nearby/schemas.ts";
import {
  createDecimalSchema,
  createKeywordSchema,
  createMappingSchema,
  createPartialSchema,
  createTextSchema,
} from "../../catalog-files/field-schemas.ts";
import { createListSchema, idSchema, nameSchema, noteSchema, positionShape } from "./common-fields.ts";
import type { DefinitionFile } from "./definition-file.ts";

const placeShape = {
  id: idSchema,
  kind: createKeywordSchema(placeKindSchema.options),
  name: nameSchema,
  ...positionShape,
  cuisine: createTextSchema(200).optional(),
  stars: createDecimalSchema(1, 7).optional(),
  openingHours: createTextSchema(255).optional(),
  note: noteSchema.optional(),
};

export const placeListSchemas = {
  complete: createMappingSchema({
    credit: createTextSchema(200).optional(),
    places: createListSchema(createMappingSchema(placeShape)),
  }),
  partial: createPartialSchema({ places: createListSchema(createPartialSchema(placeShape)) }),
};

export type PlaceListFile = DefinitionFile<typeof placeListSchemas>;
