import type { Database } from "../../database/connection.ts";
import type { SignInCodeRow } from "./tables.ts";

/** Holds the row lock until `transaction` ends. */
export function lockSignInCode(transaction: Database, emailHash: string): Promise<SignInCodeRow | undefined> {
  return transaction
    .selectFrom("signInCodes")
    .selectAll()
    .where("emailHash", "=", emailHash)
    .forUpdate()
    .executeTakeFirst();
}

/** Like `lockSignInCode`, but first inserts an empty row if the address has none. The upsert takes the lock. */
export async function lockOrCreateSignInCode(
  transaction: Database,
  emailHash: string,
  now: Date,
): Promise<SignInCodeRow> {
  await transaction
    .insertInto("signInCodes")
    .values({ emailHash, expiresAt: now, failedAttemptCount: 0, requestCount: 0, requestWindowEndsAt: now })
    .onDuplicateKeyUpdate({ emailHash })
    .execute();

  return transaction.selectFrom("signInCodes").selectAll().where("emailHash", "=", emailHash).executeTakeFirstOrThrow();
}

export async function updateSignInCode(
  database: Database,
  emailHash: string,
  changes: Partial<SignInCodeRow>,
): Promise<void> {
  await database.updateTable("signInCodes").set(changes).where("emailHash", "=", emailHash).execute();
}

export async function decrementRequestCount(database: Database, emailHash: string): Promise<void> {
  await database
    .updateTable("signInCodes")
    .set((builder) => ({ requestCount: builder("requestCount", "-", 1) }))
    .where("emailHash", "=", emailHash)
    .where("requestCount", ">", 0)
    .execute();
}

export async function insertAppleNonce(database: Database, nonce: string, expiresAt: Date): Promise<void> {
  await database.insertInto("appleNonces").values({ nonce, expiresAt }).execute();
}

/** Returns true at most once for an issued, unexpired nonce. */
export async function consumeAppleNonce(database: Database, nonce: string, now: Date): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom("appleNonces")
    .where("nonce", "=", nonce)
    .where("expiresAt", ">", now)
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}

export async function deleteExpiredCredentials(database: Database, now: Date): Promise<void> {
  await database.deleteFrom("appleNonces").where("expiresAt", "<", now).execute();
  await database
    .deleteFrom("signInCodes")
    .where("expiresAt", "<", now)
    .where("requestWindowEndsAt", "<", now)
    .execute();
}
