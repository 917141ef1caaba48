import { z } from "zod";
import { planKindSchema } from "../../../modules/plans/schemas.ts";
import {
  createDecimalSchema,
  createIntegerSchema,
  createKeywordSchema,
  createMappingSchema,
  createPartialSchema,
} from "../../catalog-files/field-schemas.ts";
import { createListSchema, idSchema, nameSchema, noteSchema } from "./common-fields.ts";
import type { DefinitionFile } from "./definition-file.ts";

const planShape = {
  id: idSchema,
  kind: createKeywordSchema(planKindSchema.options),
  name: nameSchema,
  description: noteSchema,
  durationDays: createIntegerSchema(1, 3660).optional(),
  price: createDecimalSchema(0, 100_000_000),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "must be a three-letter currency code such as USD"),
};

const planSchema = createMappingSchema(planShape)
  .refine((plan) => plan.kind !== "member" || plan.durationDays !== undefined, {
    path: ["durationDays"],
    error: "is required when kind is member",
  })
  .refine((plan) => plan.kind !== "area" || plan.durationDays === undefined, {
    path: ["durationDays"],
    error: "must be absent when kind is area, because an area unlock does not expire",
  });

export const planListSchemas = {
  complete: createMappingSchema({ plans: createListSchema(planSchema) }),
  partial: createPartialSchema({ plans: createListSchema(createPartialSchema(planShape)) }),
};

export type PlanListFile = DefinitionFile<typeof planListSchemas>;
