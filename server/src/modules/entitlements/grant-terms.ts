import { ApiError } from "../../api-error.ts";
import type { Database } from "../../database/connection.ts";
import { isAreaPublished } from "../areas/repository.ts";
import { createAreaNotFoundError } from "../areas/service.ts";
import { listPlanTerms } from "../plans/repository.ts";
import type { EntitlementGrant } from "./tables.ts";

type GrantTerms = Pick<EntitlementGrant, "planId" | "areaId" | "durationDays">;

/** Validates `planId` and `areaId` against the catalog. A membership plan ignores `areaId`. */
export async function resolveGrantTerms(database: Database, planId: string, areaId?: string): Promise<GrantTerms> {
  const plans = await listPlanTerms(database);
  const plan = plans.find(({ id }) => id === planId);
  if (!plan) {
    const planIds = plans.map(({ id }) => id).join(", ");
    throw new ApiError("not_found", `The plan id must be one of [${planIds}], received "${planId}"`);
  }
  if (plan.kind === "member") return { planId, areaId: null, durationDays: plan.durationDays };

  if (areaId === undefined) throw new ApiError("invalid_request", `Plan "${planId}" requires an area id`);
  if (!(await isAreaPublished(database, areaId))) throw createAreaNotFoundError(areaId);
  return { planId, areaId, durationDays: null };
}
