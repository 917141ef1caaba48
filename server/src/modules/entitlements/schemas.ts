import { z } from "zod";

export const entitlementSchema = z
  .object({
    userId: z.uuid(),
    kind: z.enum(["none", "member", "area"]).describe("`member` only while expiresAt is in the future."),
    areaIds: z.array(z.string()).describe("Area unlocks. They never expire, and apply whatever the kind."),
    expiresAt: z.iso.datetime().nullable().describe("The end of the current or the last membership."),
    source: z.string().describe("The source of the latest grant: a payment provider, `operator` or `none`."),
    checkedAt: z.iso.datetime().describe("The server's time."),
  })
  .meta({ id: "Entitlement" });

export type Entitlement = z.infer<typeof entitlementSchema>;
