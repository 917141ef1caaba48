import type { Database } from "../../database/connection.ts";
import { localizeText, parseLocalizedText } from "../../localized-text.ts";
import type { Plan } from "./schemas.ts";

export async function listPlans(database: Database, language: string): Promise<Plan[]> {
  const rows = await database
    .selectFrom("plans")
    .select(["id", "kind", "nameJson", "descriptionJson", "durationDays", "price", "currency"])
    .where("status", "=", "listed")
    .orderBy("sortOrder")
    .execute();

  return rows.map(({ nameJson, descriptionJson, ...plan }) => ({
    ...plan,
    name: localizeText(parseLocalizedText(nameJson), language),
    description: localizeText(parseLocalizedText(descriptionJson), language),
  }));
}

/** Includes withdrawn plans, because a receipt can arrive long after its payment. */
export function listPlanTerms(database: Database): Promise<Pick<Plan, "id" | "kind" | "durationDays">[]> {
  return database.selectFrom("plans").select(["id", "kind", "durationDays"]).orderBy("sortOrder").execute();
}
