import { randomUUID } from "node:crypto";
import type { FastifyBaseLogger } from "fastify";
import { ApiError } from "../../api-error.ts";
import type { AppDependencies } from "../../app-types.ts";
import type { Database } from "../../database/connection.ts";
import { transferGrants } from "../entitlements/repository.ts";
import {
  deletePendingRevocation,
  deleteUser,
  findEncryptedAppleToken,
  findUser,
  insertDeletedAccount,
  insertPendingRevocation,
  isAccountDeleted,
  lockUser,
  runUserTransaction,
  upsertUser,
} from "./repository.ts";
import type { User } from "./schemas.ts";
import type { PendingAppleRevocation } from "./tables.ts";

export type AccountDependencies = Pick<AppDependencies, "database" | "appleClient">;

export function createGuest(database: Database): Promise<User> {
  return upsertUser(database, { provider: "guest", subject: randomUUID() });
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const user = await findUser(database, userId);
  if (user) return user;

  // The app erases its local rows on account_deleted, so a user lost in a database restore must not receive it.
  if (await isAccountDeleted(database, userId)) throw new ApiError("account_deleted", "The account has been deleted");
  throw new ApiError("unauthorized", "The bearer token's user does not exist");
}

/** Moves the guest's grants to the account and deletes the guest. Does nothing unless `guestId` is a guest's id. */
export async function mergeGuestIntoAccount(database: Database, guestId: string, accountId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const guest = await lockUser(transaction, guestId);
    if (guest?.provider !== "guest") return;

    await lockUser(transaction, accountId);
    await transferGrants(transaction, guestId, accountId);
    await deleteUser(transaction, guestId);
  });
}

/** A failure is logged and leaves `revocation` pending for the maintenance task. */
export async function attemptAppleRevocation(
  { database, appleClient }: AccountDependencies,
  revocation: PendingAppleRevocation,
  logger: FastifyBaseLogger,
): Promise<void> {
  if (!appleClient) return;
  try {
    await appleClient.revokeToken(revocation.encryptedAppleToken);
    await deletePendingRevocation(database, revocation.userId);
  } catch (error) {
    logger.warn({ err: error }, "Apple token revocation failed and remains pending");
  }
}

export async function deleteAccount(
  dependencies: AccountDependencies,
  userId: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const revocation = await runUserTransaction(dependencies.database, userId, async (transaction) => {
    const encryptedAppleToken = await findEncryptedAppleToken(transaction, userId);
    await deleteUser(transaction, userId);
    await insertDeletedAccount(transaction, userId);
    if (encryptedAppleToken === null) return null;

    await insertPendingRevocation(transaction, { userId, encryptedAppleToken });
    return { userId, encryptedAppleToken };
  });

  if (revocation) await attemptAppleRevocation(dependencies, revocation, logger);
}
