import type { CatalogTables } from "../modules/catalog/tables.ts";
import type { AccountTables } from "../modules/account/tables.ts";
import type { EntitlementTables } from "../modules/entitlements/tables.ts";

/** The intersection of each module's table types. */
export type Tables = CatalogTables & AccountTables & EntitlementTables;
