import { z } from "zod";

export const userSchema = z
  .object({
    id: z.uuid(),
    provider: z.enum(["guest", "email", "apple"]),
    email: z.string().nullable().describe("Null for a guest, and for an Apple account that shares no address."),
  })
  .meta({ id: "User" });

export type User = z.infer<typeof userSchema>;
