import { randomUUID } from "node:crypto";
import type { App } from "../../src/app-types.ts";
import type { Database } from "../../src/database/connection.ts";
import { upsertUser } from "../../src/modules/account/repository.ts";
import { signToken } from "../../src/modules/auth/tokens.ts";
import { insertGrantIfAbsent } from "../../src/modules/entitlements/repository.ts";

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function getIncorrectCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

export function buildBearerHeaders(token: string) {
  return { authorization: `Bearer ${token}` };
}

/** A signed-in account. `durationDays` gives it a membership, and `areaId` the unlock of that area. */
export async function createTestUser(
  app: App,
  database: Database,
  { durationDays, areaId }: { durationDays?: number; areaId?: string } = {},
) {
  const email = generateEmail();
  const user = await upsertUser(database, { provider: "email", subject: email, email });

  if (durationDays !== undefined || areaId !== undefined) {
    await insertGrantIfAbsent(database, {
      source: "operator",
      transactionId: randomUUID(),
      userId: user.id,
      planId: "test-plan",
      areaId: areaId ?? null,
      durationDays: durationDays ?? null,
      grantedAt: new Date(),
    });
  }

  const token = signToken(app.jwt, user);
  return { id: user.id, email, token, headers: buildBearerHeaders(token) };
}

export async function createTestGuest(app: App) {
  const { token, user } = (await app.inject({ method: "POST", url: "/auth/guest" })).json();
  return { id: user.id, token, headers: buildBearerHeaders(token) };
}
