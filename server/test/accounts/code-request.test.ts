import { afterAll, describe, expect, it } from "vitest";
import { ApiError } from "../../src/api-error.ts";
import { createAccountFixture } from "../support/account-fixture.ts";
import { runConcurrently } from "../support/run-concurrently.ts";
import { advanceClock, MINUTE_MS, setClock } from "../support/test-clock.ts";
import { generateEmail } from "../support/test-users.ts";

const { app, requestCode, verifyCode, signIn, startInstance, destroyApp } = await createAccountFixture();
afterAll(destroyApp);

function postCodeRequest(email: string, instance = app) {
  return instance.inject({ method: "POST", url: "/auth/code/request", body: { email } });
}

describe("email addresses", () => {
  it.each([
    ["ana@example.com", "  Ana@Example.COM "],
    ["li@example.com", "ｌｉ＠ｅｘａｍｐｌｅ．ｃｏｍ"],
    ["ren\u00e9@example.com", "rene\u0301@example.com"],
  ])("signs %j and %j in to one account", async (email, variant) => {
    const firstUser = await signIn(email);

    const secondUser = await signIn(variant);

    expect(secondUser.id).toBe(firstUser.id);
  });

  it("keeps addresses that differ by an accent in separate accounts", async () => {
    const firstUser = await signIn("jose@example.com");

    const secondUser = await signIn("josé@example.com");

    expect(secondUser.id).not.toBe(firstUser.id);
  });

  it.each([
    "",
    "ana",
    "ana@example",
    "ana@example.com,bo@example.com",
    "Ana <ana@example.com>",
    "ana@example.com\r\nBcc: bo@example.com",
  ])("refuses the address %j", async (email) => {
    const response = await postCodeRequest(email);

    expect(response.json().code).toBe("invalid_request");
  });
});

describe("request limits", () => {
  it("sends 5 of 10 codes requested concurrently for one address on two instances", async () => {
    const instances = [await startInstance(), await startInstance()];
    const email = generateEmail();

    const responses = await runConcurrently(10, (index) => postCodeRequest(email, instances[index % 2]));

    const statusCodes = responses.map((response) => response.statusCode).toSorted();
    expect(statusCodes).toEqual([200, 200, 200, 200, 200, 429, 429, 429, 429, 429]);
  });

  it("reports the rest of the hour as the resend delay of the fifth code", async () => {
    setClock("2027-01-01T10:00:00Z");
    const email = generateEmail();
    await runConcurrently(4, () => postCodeRequest(email));
    setClock("2027-01-01T10:20:00Z");

    const response = await postCodeRequest(email);

    expect(response.json()).toEqual({ expiresInSec: 600, resendAfterSec: 2400 });
  });

  it("sends a code again an hour after the limit was reached", async () => {
    const email = generateEmail();
    await runConcurrently(5, () => postCodeRequest(email));
    advanceClock(60 * MINUTE_MS);

    const response = await postCodeRequest(email);

    expect(response.statusCode).toBe(200);
  });

  it("limits one IP address to 180 requests", async () => {
    const instance = await startInstance();

    const responses = await runConcurrently(181, () => postCodeRequest(generateEmail(), instance));

    const refusals = responses.filter((response) => response.statusCode !== 200);
    expect(refusals.map((response) => response.json().code)).toEqual(["rate_limited"]);
  });
});

describe("a failed delivery", () => {
  const mailer = { sendMail: () => Promise.reject(new ApiError("mail_unavailable", "SMTP delivery failed")) };

  it("does not count against the address's limit", async () => {
    const failingInstance = await startInstance({ mailer });
    const email = generateEmail();
    await runConcurrently(5, () => postCodeRequest(email, failingInstance));

    const response = await postCodeRequest(email);

    expect(response.statusCode).toBe(200);
  });

  it("keeps the previous code valid", async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await postCodeRequest(email, await startInstance({ mailer }));

    const response = await verifyCode({ email, code });

    expect(response.statusCode).toBe(200);
  });
});
