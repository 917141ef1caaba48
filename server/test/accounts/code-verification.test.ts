import { afterAll, describe, expect, it } from "vitest";
import { runAccountMaintenance } from "../../src/modules/account/maintenance.ts";
import { createAccountFixture } from "../support/account-fixture.ts";
import { runConcurrently } from "../support/run-concurrently.ts";
import { advanceClock, MINUTE_MS } from "../support/test-clock.ts";
import { generateEmail, getIncorrectCode } from "../support/test-users.ts";

const fixture = await createAccountFixture();
const { app, database, requestCode, verifyCode, startInstance } = fixture;
afterAll(fixture.destroyApp);

function deleteStoredCodes() {
  return database.deleteFrom("signInCodes").execute();
}

function listStoredCodes() {
  return database.selectFrom("signInCodes").selectAll().execute();
}

describe("code verification", () => {
  it("returns a session for the mailed code", async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const response = await verifyCode({ email, code });

    expect(response.json()).toMatchObject({ token: expect.any(String), user: { provider: "email", email } });
  });

  it("accepts a pasted code that contains spaces", async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const response = await verifyCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });

    expect(response.statusCode).toBe(200);
  });

  it("reports an incorrect code", async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const response = await verifyCode({ email, code: getIncorrectCode(code) });

    expect(response.json().code).toBe("code_incorrect");
  });

  it("refuses a code that was mailed to another address", async () => {
    const code = await requestCode(generateEmail());

    const response = await verifyCode({ email: generateEmail(), code });

    expect(response.json().code).toBe("code_expired");
  });

  it("accepts a code after 9 minutes", async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    advanceClock(9 * MINUTE_MS);

    const response = await verifyCode({ email, code });

    expect(response.statusCode).toBe(200);
  });

  it("reports an expired code after 10 minutes", async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    advanceClock(10 * MINUTE_MS);

    const response = await verifyCode({ email, code });

    expect(response.json().code).toBe("code_expired");
  });

  it("accepts a code once when it arrives three times concurrently", async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await runConcurrently(3, () => verifyCode({ email, code }));

    expect(responses.map((response) => response.statusCode).toSorted()).toEqual([200, 400, 400]);
  });

  it.each([
    { failedAttemptCount: 4, expectedStatus: 200 },
    { failedAttemptCount: 5, expectedStatus: 429 },
  ])(
    "answers the correct code with $expectedStatus after $failedAttemptCount failed attempts",
    async ({ failedAttemptCount, expectedStatus }) => {
      const email = generateEmail();
      const code = await requestCode(email);
      await runConcurrently(failedAttemptCount, () => verifyCode({ email, code: getIncorrectCode(code) }));

      const response = await verifyCode({ email, code });

      expect(response.statusCode).toBe(expectedStatus);
    },
  );

  it("accepts a new code after the previous one became void", async () => {
    const email = generateEmail();
    const voidCode = await requestCode(email);
    await runConcurrently(5, () => verifyCode({ email, code: getIncorrectCode(voidCode) }));

    const response = await verifyCode({ email, code: await requestCode(email) });

    expect(response.statusCode).toBe(200);
  });

  it("checks 5 of 50 incorrect codes that arrive concurrently on two instances", async () => {
    await deleteStoredCodes();
    const instances = [await startInstance(), await startInstance()];
    const email = generateEmail();
    const code = getIncorrectCode(await requestCode(email));

    const responses = await runConcurrently(50, (index) => verifyCode({ email, code }, instances[index % 2]));

    const responsesByErrorCode = Object.groupBy(responses, (response) => response.json().code);
    expect(responsesByErrorCode.code_incorrect).toHaveLength(4);
    expect(responsesByErrorCode.too_many_attempts).toHaveLength(46);
    expect(await listStoredCodes()).toMatchObject([{ failedAttemptCount: 5 }]);
  });
});

describe("code storage", () => {
  it("holds the address and the code only as hashes", async () => {
    await deleteStoredCodes();

    await requestCode(generateEmail());

    const sha256Hash = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect(await listStoredCodes()).toMatchObject([{ emailHash: sha256Hash, codeHash: sha256Hash }]);
  });

  it.each([
    { elapsedMin: 59, expectedRowCount: 1 },
    { elapsedMin: 61, expectedRowCount: 0 },
  ])(
    "has $expectedRowCount rows after maintenance at $elapsedMin minutes",
    async ({ elapsedMin, expectedRowCount }) => {
      await deleteStoredCodes();
      await requestCode(generateEmail());
      advanceClock(elapsedMin * MINUTE_MS);

      await runAccountMaintenance({ database }, app.log);

      expect(await listStoredCodes()).toHaveLength(expectedRowCount);
    },
  );
});
