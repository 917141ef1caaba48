import { z } from "zod";

export const purchaseBodySchema = z.object({
  receipt: z.string().min(1).max(16_000).describe("The payment provider's proof of payment. It identifies the plan."),
  areaId: z.string().max(100).optional().describe("Required for an area unlock, and ignored for a membership plan."),
});

export type PurchaseBody = z.infer<typeof purchaseBodySchema>;
