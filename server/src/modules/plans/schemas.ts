import { z } from "zod";

export const planKindSchema = z.enum(["area", "member"]);

const planSchema = z
  .object({
    id: z.string(),
    kind: planKindSchema,
    name: z.string(),
    description: z.string(),
    durationDays: z.int().nullable().describe("Null for an area unlock."),
    price: z.number().describe("In major units, such as 3.99."),
    currency: z.string().describe("An ISO 4217 code."),
  })
  .meta({ id: "Plan" });

export const planListSchema = z
  .object({
    isPurchasable: z.boolean().describe("False when the server has no payment verifier."),
    plans: z.array(planSchema),
  })
  .meta({ id: "PlanList" });

export type Plan = z.infer<typeof planSchema>;
