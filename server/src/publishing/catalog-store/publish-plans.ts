import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../database/connection.ts";
import type { CatalogTables } from "../../modules/catalog/tables.ts";
import type { PlanRecord } from "../catalog-records.ts";

function toPlanRow({ name, description, ...columns }: PlanRecord, sortOrder: number): CatalogTables["plans"] {
  const textColumns = { nameJson: JSON.stringify(name), descriptionJson: JSON.stringify(description) };
  return { ...columns, ...textColumns, sortOrder, status: "listed" };
}

/** Returns the number of plans that were added, changed or withdrawn. */
export async function publishPlans(database: Database, plans: PlanRecord[]): Promise<number> {
  const storedRows = await database.selectFrom("plans").selectAll().where("status", "=", "listed").execute();
  const changedRows = plans
    .map(toPlanRow)
    .filter((row) => !storedRows.some((stored) => isDeepStrictEqual(stored, row)));
  const withdrawnRows = storedRows.filter((stored) => !plans.some((plan) => plan.id === stored.id));

  for (const row of changedRows) await database.replaceInto("plans").values(row).execute();
  for (const { id } of withdrawnRows) {
    await database.updateTable("plans").set({ status: "withdrawn" }).where("id", "=", id).execute();
  }
  return changedRows.length + withdrawnRows.length;
}
