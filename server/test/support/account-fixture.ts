import { fakePaymentVerifier } from "../../dev/fake-payment-verifier.ts";
import type { AppDependencies } from "../../src/app-types.ts";
import type { MailMessage } from "../../src/modules/auth/mailer.ts";
import { createTestApp } from "./test-app.ts";
import { buildBearerHeaders } from "./test-users.ts";

/** A test app that accepts fake receipts and records its mail, with helpers that sign in through the API. */
export async function createAccountFixture(overrides: Parameters<typeof createTestApp>[0] = {}) {
  const sentMessages: MailMessage[] = [];
  const fakes = {
    mailer: { sendMail: async (message: MailMessage) => void sentMessages.push(message) },
    paymentVerifier: fakePaymentVerifier,
    ...overrides,
  };
  const testApp = await createTestApp(fakes);
  const { app } = testApp;

  function startInstance(instanceOverrides: Partial<AppDependencies> = {}) {
    return testApp.startInstance({ ...fakes, ...instanceOverrides });
  }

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

  return { ...testApp, startInstance, requestCode, verifyCode, signIn };
}
