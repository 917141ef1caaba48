import { afterAll, expect, it } from "vitest";
import { listUsersByEmail, upsertUser } from "../../src/modules/account/repository.ts";
import { getEntitlement } from "../../src/modules/entitlements/service.ts";
import { createAccountFixture } from "../support/account-fixture.ts";
import { publishPlanCatalog } from "../support/plan-catalog.ts";
import { runCommand } from "../support/run-command.ts";
import { createTestUser, generateEmail } from "../support/test-users.ts";

const fixture = await createAccountFixture();
const { app, database, signIn } = fixture;
afterAll(fixture.destroyApp);
await publishPlanCatalog(fixture);

function runGrantCommand(...options: string[]) {
  return runCommand(fixture, ["grant-entitlement.ts", ...options]);
}

it("unlocks an area for an existing account, whatever the case of the address", async () => {
  const user = await createTestUser(app, database);

  const { exitCode } = runGrantCommand(
    "--email",
    user.email.toUpperCase(),
    "--plan-id",
    "area-unlock",
    "--area-id",
    "park",
  );

  expect(exitCode).toBe(0);
  expect(await getEntitlement(database, user.id)).toMatchObject({ areaIds: ["park"], source: "operator" });
});

it("grants a membership before the first sign-in", async () => {
  const email = generateEmail();
  runGrantCommand("--email", email, "--plan-id", "pass-7-day");

  const user = await signIn(email);

  expect(await getEntitlement(database, user.id)).toMatchObject({ kind: "member" });
});

it("reports that it created an account", () => {
  const { exitCode, stdout } = runGrantCommand("--email", "new@example.com", "--plan-id", "pass-7-day");

  expect(exitCode).toBe(0);
  expect(stdout).toContain("Granted pass-7-day to a new email account for new@example.com.");
});

it("finds an Apple account by its address", async () => {
  const email = generateEmail();
  const user = await upsertUser(database, { provider: "apple", subject: "apple-user", email });

  const { exitCode } = runGrantCommand("--email", email, "--plan-id", "pass-7-day");

  expect(exitCode).toBe(0);
  expect(await getEntitlement(database, user.id)).toMatchObject({ kind: "member" });
});

it.each([
  [["--plan-id", "gold"], 'The plan id must be one of [pass-7-day, area-unlock], received "gold".\n'],
  [["--plan-id", "area-unlock"], 'Plan "area-unlock" requires an area id.\n'],
  [["--plan-id", "area-unlock", "--area-id", "atlantis"], 'No area has id "atlantis".\n'],
  [["--plan-id", "pass-7-day", "--area-id", "park"], 'Plan "pass-7-day" covers every area and takes no area id.\n'],
])("refuses %j and creates no account", async (options, expectedMessage) => {
  const email = generateEmail();

  const result = runGrantCommand("--email", email, ...options);

  expect(result).toMatchObject({ exitCode: 1, stderr: expectedMessage });
  expect(await listUsersByEmail(database, email)).toEqual([]);
});
