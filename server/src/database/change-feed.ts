import type { z } from "zod";
import type { changePageSchema } from "../schemas/sync.ts";
import type { Database } from "./connection.ts";

type ChangePage<Row> = z.infer<typeof changePageSchema> & { rows: Row[] };

/**
 * Revisions order one user's writes to `table` independently of any device's clock. The caller must hold the user's
 * row lock, which makes revision order equal to commit order.
 */
export async function getNextRevision(
  transaction: Database,
  table: "trips" | "historyEntries",
  userId: string,
): Promise<number> {
  const latestRow = await transaction
    .selectFrom(table)
    .select("revision")
    .where("userId", "=", userId)
    .orderBy("revision", "desc")
    .limit(1)
    .executeTakeFirst();
  return (latestRow?.revision ?? 0) + 1;
}

/** `rows` holds up to `pageSize + 1` rows after `cursor`, in revision order. */
export function buildChangePage<Row extends { revision: number }>(
  rows: Row[],
  cursor: string,
  pageSize: number,
): ChangePage<Row> {
  const pageRows = rows.slice(0, pageSize);
  return {
    rows: pageRows,
    nextCursor: pageRows.at(-1)?.revision.toString() ?? cursor,
    hasMore: rows.length > pageSize,
  };
}
