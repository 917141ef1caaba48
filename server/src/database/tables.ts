import type { AccountTables } from "../modules/account/tables.ts";
import type { AuthTables } from "../modules/auth/tables.ts";
import type { CatalogTables } from "../modules/catalog/tables.ts";
import type { EntitlementTables } from "../modules/entitlements/tables.ts";
import type { HistoryTables } from "../modules/history/tables.ts";
import type { RoutingTables } from "../modules/routing/tables.ts";
import type { TripTables } from "../modules/trips/tables.ts";

/** The intersection of each module's table types. */
export type Tables = CatalogTables &
  AccountTables &
  AuthTables &
  EntitlementTables &
  TripTables &
  HistoryTables &
  RoutingTables;
