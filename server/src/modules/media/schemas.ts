import { z } from "zod";

export const fileParamsSchema = z.object({
  fileName: z.string().regex(/^[0-9a-f]{32}\.[a-z0-9]{3,4}$/, "must be a content hash and an extension"),
});

export const signatureQuerySchema = z.object({ expires: z.string().optional(), signature: z.string().optional() });
