import { randomUUID } from "node:crypto";
import { ApiError } from "../../api-error.ts";
import type { Database } from "../../database/connection.ts";
import { listUsersByEmail, runUserTransaction, upsertUser } from "../account/repository.ts";
import type { User } from "../account/schemas.ts";
import { resolveGrantTerms } from "./grant-terms.ts";
import { insertGrantIfAbsent } from "./repository.ts";

export interface OperatorGrantOptions {
  email: string;
  planId: string;
  areaId?: string;
}

/**
 * Grants the plan to the email account of `email`, otherwise to an Apple account with that address. With neither it
 * creates the email account, so that a sale can precede the first sign-in.
 */
export async function grantPlanByEmail(
  database: Database,
  { email, planId, areaId }: OperatorGrantOptions,
): Promise<{ user: User; isNewAccount: boolean }> {
  const terms = await resolveGrantTerms(database, planId, areaId);
  if (areaId !== undefined && terms.areaId === null) {
    throw new ApiError("invalid_request", `Plan "${planId}" covers every area and takes no area id`);
  }

  const candidates = await listUsersByEmail(database, email);
  const existingUser = candidates.find(({ provider }) => provider === "email") ?? candidates[0];
  const user = existingUser ?? (await upsertUser(database, { provider: "email", subject: email, email }));

  const grant = { ...terms, source: "operator", transactionId: randomUUID(), userId: user.id, grantedAt: new Date() };
  await runUserTransaction(database, user.id, (transaction) => insertGrantIfAbsent(transaction, grant));
  return { user, isNewAccount: existingUser === undefined };
}
