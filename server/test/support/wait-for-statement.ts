import { sql } from "kysely";
import { vi } from "vitest";

/** Resolves once a connection to `database` is running a statement that matches the LIKE pattern. */
export function waitForStatement(database, statementPattern) {
  async function isStatementRunning() {
    const { rows } = await sql`
      SELECT id FROM information_schema.processlist
      WHERE db = DATABASE() AND info LIKE ${statementPattern}`.execute(database);
    return rows.length > 0;
  }

  return vi.waitUntil(isStatementRunning, { timeout: 20_000 });
}
