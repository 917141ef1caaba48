import type { Database } from "../../database/connection.ts";
import type { EntitlementGrant } from "./tables.ts";

/** Oldest first. */
export function listGrants(database: Database, userId: string): Promise<EntitlementGrant[]> {
  return database
    .selectFrom("entitlementGrants")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("grantedAt")
    .execute();
}

/** Inserts `grant` unless its transaction is already recorded, and returns the stored row. */
export async function insertGrantIfAbsent(database: Database, grant: EntitlementGrant): Promise<EntitlementGrant> {
  const { source, transactionId } = grant;
  await database.insertInto("entitlementGrants").values(grant).onDuplicateKeyUpdate({ source }).execute();

  return database
    .selectFrom("entitlementGrants")
    .selectAll()
    .where("source", "=", source)
    .where("transactionId", "=", transactionId)
    .executeTakeFirstOrThrow();
}

export async function transferGrants(database: Database, sourceUserId: string, targetUserId: string): Promise<void> {
  await database
    .updateTable("entitlementGrants")
    .set({ userId: targetUserId })
    .where("userId", "=", sourceUserId)
    .execute();
}

export async function updateGrantOwner(database: Database, grant: EntitlementGrant, userId: string): Promise<void> {
  await database
    .updateTable("entitlementGrants")
    .set({ userId })
    .where("source", "=", grant.source)
    .where("transactionId", "=", grant.transactionId)
    .execute();
}

export async function countUsersWithUnlock(database: Database, areaId: string): Promise<number> {
  const { userCount } = await database
    .selectFrom("entitlementGrants")
    .select(({ fn }) => fn.count<number>("userId").distinct().as("userCount"))
    .where("areaId", "=", areaId)
    .executeTakeFirstOrThrow();
  return userCount;
}
