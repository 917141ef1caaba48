import { randomUUID } from "node:crypto";
import { ApiError } from "../../api-error.ts";
import type { Database } from "../../database/connection.ts";
import type { User } from "./schemas.ts";
import type { PendingAppleRevocation } from "./tables.ts";

const USER_COLUMNS = ["id", "provider", "email"] as const;

interface Identity {
  provider: User["provider"];
  subject: string;
  email?: string;
  encryptedAppleToken?: string;
}

export function findUser(database: Database, userId: string): Promise<User | undefined> {
  return database.selectFrom("users").select(USER_COLUMNS).where("id", "=", userId).executeTakeFirst();
}

/** An email account and an Apple account can have the same address. */
export function listUsersByEmail(database: Database, email: string): Promise<User[]> {
  return database.selectFrom("users").select(USER_COLUMNS).where("email", "=", email).execute();
}

/** For an existing user, an omitted property of `identity` keeps its stored value. */
export async function upsertUser(database: Database, identity: Identity): Promise<User> {
  await database
    .insertInto("users")
    .values({ ...identity, id: randomUUID(), createdAt: new Date() })
    .onDuplicateKeyUpdate(identity)
    .execute();

  return database
    .selectFrom("users")
    .select(USER_COLUMNS)
    .where("provider", "=", identity.provider)
    .where("subject", "=", identity.subject)
    .executeTakeFirstOrThrow();
}

export async function findEncryptedAppleToken(database: Database, userId: string): Promise<string | null> {
  const row = await database
    .selectFrom("users")
    .select("encryptedAppleToken")
    .where("id", "=", userId)
    .executeTakeFirst();
  return row?.encryptedAppleToken ?? null;
}

/** Foreign keys delete the user's trips and history, and unlink the grants, within this statement. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom("users").where("id", "=", userId).execute();
}

export async function insertDeletedAccount(database: Database, userId: string): Promise<void> {
  await database.insertInto("deletedAccounts").values({ userId }).execute();
}

export async function isAccountDeleted(database: Database, userId: string): Promise<boolean> {
  const row = await database.selectFrom("deletedAccounts").selectAll().where("userId", "=", userId).executeTakeFirst();
  return row !== undefined;
}

/** Holds the user's row lock until `transaction` ends. */
export function lockUser(transaction: Database, userId: string): Promise<User | undefined> {
  return transaction.selectFrom("users").select(USER_COLUMNS).where("id", "=", userId).forUpdate().executeTakeFirst();
}

/** Serializes one user's writes, with each other and with the user's deletion, across server instances. */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw new ApiError("unauthorized", "The user was deleted during the request");
    return callback(transaction);
  });
}

export async function insertPendingRevocation(database: Database, revocation: PendingAppleRevocation): Promise<void> {
  await database.insertInto("pendingAppleRevocations").values(revocation).execute();
}

export function listPendingRevocations(database: Database): Promise<PendingAppleRevocation[]> {
  return database.selectFrom("pendingAppleRevocations").selectAll().execute();
}

export async function deletePendingRevocation(database: Database, userId: string): Promise<void> {
  await database.deleteFrom("pendingAppleRevocations").where("userId", "=", userId).execute();
}
