import { createHmac, randomInt } from "node:crypto";
import { ApiError } from "../../api-error.ts";
import type { AppDependencies } from "../../app-types.ts";
import type { Database } from "../../database/connection.ts";
import { upsertUser } from "../account/repository.ts";
import type { User } from "../account/schemas.ts";
import { decrementRequestCount, lockOrCreateSignInCode, lockSignInCode, updateSignInCode } from "./repository.ts";
import type { CodeRequestResult } from "./schemas.ts";
import { buildSignInMessage } from "./sign-in-message.ts";

const CODE_LENGTH = 6;
const CODE_LIFETIME_MIN = 10;
const MAX_FAILED_ATTEMPTS = 5;
const MAX_REQUESTS_PER_WINDOW = 5;
const REQUEST_WINDOW_MS = 3_600_000;
const RESEND_DELAY_SEC = 30;

function computeKeyedHash(secret: string, values: string[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(values)).digest("hex");
}

function createTooManyAttemptsError(): ApiError {
  return new ApiError("too_many_attempts", `The code is void after ${MAX_FAILED_ATTEMPTS} failed attempts`);
}

/** Counts a request against the address's limit, and returns the delay in seconds before the next one. */
function reserveCodeRequest(database: Database, emailHash: string): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const now = new Date();
    const row = await lockOrCreateSignInCode(transaction, emailHash, now);

    const isWindowOpen = row.requestCount > 0 && row.requestWindowEndsAt > now;
    const requestCount = isWindowOpen ? row.requestCount + 1 : 1;
    const requestWindowEndsAt = isWindowOpen ? row.requestWindowEndsAt : new Date(now.getTime() + REQUEST_WINDOW_MS);
    const remainingWindowSec = Math.ceil((requestWindowEndsAt.getTime() - now.getTime()) / 1000);
    if (requestCount > MAX_REQUESTS_PER_WINDOW) {
      throw new ApiError("rate_limited", `Too many codes requested for the address, retry in ${remainingWindowSec} s`);
    }

    await updateSignInCode(transaction, emailHash, { requestCount, requestWindowEndsAt });
    return requestCount === MAX_REQUESTS_PER_WINDOW ? remainingWindowSec : RESEND_DELAY_SEC;
  });
}

/** Returns the refusal instead of throwing it, because a rollback would discard the failed attempt. */
function consumeCode(database: Database, emailHash: string, codeHash: string): Promise<ApiError | null> {
  return database.transaction().execute(async (transaction) => {
    const row = await lockSignInCode(transaction, emailHash);
    if (!row?.codeHash || row.expiresAt <= new Date()) {
      return new ApiError("code_expired", "The code has expired, was already used or was never requested");
    }
    if (row.failedAttemptCount >= MAX_FAILED_ATTEMPTS) return createTooManyAttemptsError();

    if (row.codeHash === codeHash) {
      await updateSignInCode(transaction, emailHash, { codeHash: null, requestCount: 0 });
      return null;
    }

    const failedAttemptCount = row.failedAttemptCount + 1;
    await updateSignInCode(transaction, emailHash, { failedAttemptCount });
    if (failedAttemptCount === MAX_FAILED_ATTEMPTS) return createTooManyAttemptsError();
    return new ApiError("code_incorrect", "The code does not match the latest code sent to the address");
  });
}

/** A failed delivery keeps the previous code valid and does not count against the address's limit. */
export async function sendSignInCode(
  { config, database, mailer }: AppDependencies,
  { email, language }: { email: string; language: string },
): Promise<CodeRequestResult> {
  const emailHash = computeKeyedHash(config.JWT_SECRET, [email]);
  const resendAfterSec = await reserveCodeRequest(database, emailHash);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  try {
    await mailer.sendMail(buildSignInMessage({ email, language, code, lifetimeMin: CODE_LIFETIME_MIN }));
  } catch (error) {
    await decrementRequestCount(database, emailHash);
    throw error;
  }

  const expiresInSec = CODE_LIFETIME_MIN * 60;
  await updateSignInCode(database, emailHash, {
    codeHash: computeKeyedHash(config.JWT_SECRET, [email, code]),
    expiresAt: new Date(Date.now() + expiresInSec * 1000),
    failedAttemptCount: 0,
  });
  return { expiresInSec, resendAfterSec };
}

export async function signInWithCode(
  { config, database }: AppDependencies,
  { email, code }: { email: string; code: string },
): Promise<User> {
  const emailHash = computeKeyedHash(config.JWT_SECRET, [email]);
  const codeHash = computeKeyedHash(config.JWT_SECRET, [email, code]);
  const refusal = await consumeCode(database, emailHash, codeHash);
  if (refusal) throw refusal;

  return upsertUser(database, { provider: "email", subject: email, email });
}
