import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "./sql-connection";

export function openNativeSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync("waytale.db");
}
