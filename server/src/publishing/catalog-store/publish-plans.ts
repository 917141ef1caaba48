import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../database/connection.ts";
import type { CatalogTables } from "../../modules/catalog/tables.ts";
import type { PlanRecord } from "../catalog-records.ts";

function toPlanRow({ name, description, ...columns }: PlanRecord, sortOrder: number): CatalogTables["plans"] {
  return { ...columns, nameJson: JSON.stringify(name), descriptionJson: JSON.stringify(description), sortOrder };
}

/** Returns the number of plans that were added, changed or removed. */
export async function publishPlans(database: Database, plans: PlanRecord[]): Promise<number> {
  const storedRows = await database.selectFrom("plans").selectAll().execute();
  const changedRows = plans
    .map(toPlanRow)
    .filter((row) => !storedRows.some((stored) => isDeepStrictEqual(stored, row)));
  const removedRows = storedRows.filter((stored) => !plans.some((plan) => plan.id === stored.id));

  for (const row of changedRows) await database.replaceInto("plans").values(row).execute();
  for (const { id } of removedRows) await database.deleteFrom("plans").where("id", "=", id).execute();
  return changedRows.length + removedRows.length;
}
