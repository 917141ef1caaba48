import { onTestFinished, vi } from "vitest";
import { parseDevelopmentConfig } from "../../dev/development-config.ts";
import { fakePaymentVerifier } from "../../dev/fake-payment-verifier.ts";
import type { App, AppDependencies } from "../../src/app-types.ts";
import { buildApp } from "../../src/app.ts";
import type { MailMessage } from "../../src/modules/auth/mailer.ts";
import { createTestStorage } from "./test-storage.ts";
import { buildBearerHeaders } from "./test-users.ts";

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Freezes `Date` at `time` until the test ends. Timers keep running. */
export function setClock(time: string | number) {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceClock(durationMs: number) {
  setClock(Date.now() + durationMs);
}

/** An app on an empty database, with a mailer that records messages. `startInstance` adds an app on the same database. */
export async function createAccountFixture(defaultOverrides: Partial<AppDependencies> = {}) {
  const storage = await createTestStorage();
  const sentMessages: MailMessage[] = [];
  const logLines: string[] = [];
  const apps: App[] = [];
  const dependencies: AppDependencies = {
    config: parseDevelopmentConfig({ DATA_DIRECTORY: storage.dataDirectory, LOG_LEVEL: "debug" }),
    database: storage.database,
    mailer: { sendMail: async (message) => void sentMessages.push(message) },
    paymentVerifier: fakePaymentVerifier,
    logStream: { write: (line) => logLines.push(line) },
    ...defaultOverrides,
  };

  async function startInstance(overrides: Partial<AppDependencies> = {}) {
    const instance = await buildApp({ ...dependencies, ...overrides });
    apps.push(instance);
    return instance;
  }

  const app = await startInstance();

  /** Returns the code that was mailed. */
  async function requestCode(email: string) {
    const response = await app.inject({ method: "POST", url: "/auth/code/request", body: { email } });
    const code = sentMessages.at(-1)?.text.match(/\d{6}/)?.[0];
    if (response.statusCode !== 200 || !code) throw new Error(`The code request failed: ${response.body}`);
    return code;
  }

  function verifyCode(body: { email: string; code: string; guestToken?: string }, instance = app) {
    return instance.inject({ method: "POST", url: "/auth/code/verify", body });
  }

  async function signIn(email: string, guestToken?: string) {
    const { token, user } = (await verifyCode({ email, code: await requestCode(email), guestToken })).json();
    return { id: user.id, token, headers: buildBearerHeaders(token) };
  }

  async function destroyFixture() {
    await Promise.all(apps.map((instance) => instance.close()));
    await storage.destroyStorage();
  }

  return { ...storage, app, dependencies, logLines, startInstance, requestCode, verifyCode, signIn, destroyFixture };
}
