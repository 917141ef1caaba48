import { z } from "zod";
import { storyCategorySchema } from "../../../modules/drive-stories/schemas.ts";
import {
  createIntegerSchema,
  createKeywordSchema,
  createMappingSchema,
  createPartialSchema,
} from "../../catalog-files/field-schemas.ts";
import { createListSchema, languageSchema, nameSchema, positionShape, titledMediaShape } from "./common-fields.ts";
import type { DefinitionFile } from "./definition-file.ts";

const DEFAULT_STORY_RADIUS_M = 2000;

const storyShape = {
  ...titledMediaShape,
  category: createKeywordSchema(storyCategorySchema.options),
  ...positionShape,
  radiusM: createIntegerSchema(100, 20_000).default(DEFAULT_STORY_RADIUS_M),
};

const storyListShape = {
  regionCode: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z\d-]{2,32}$/, "must be a region code such as FR-PAC")
    .optional(),
  defaultLanguage: languageSchema,
  credit: nameSchema.optional(),
  stories: createListSchema(createMappingSchema(storyShape)),
};

export const storyListSchemas = {
  complete: createMappingSchema(storyListShape),
  partial: createPartialSchema({ ...storyListShape, stories: createListSchema(createPartialSchema(storyShape)) }),
};

export type StoryListFile = DefinitionFile<typeof storyListSchemas>;
