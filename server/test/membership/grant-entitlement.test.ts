import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, it } from "vitest";
import { listUsersByEmail, upsertUser } from "../../src/modules/account/repository.ts";
import { getEntitlement } from "../../src/modules/entitlements/service.ts";
import { createAccountFixture } from "../support/account-fixture.ts";
import { publishPlanCatalog } from "../support/plan-catalog.ts";
import { createTestUser, generateEmail } from "../support/test-users.ts";

const COMMAND_PATH = path.join(import.meta.dirname, "../../src/cli/grant-entitlement.ts");

const fixture = await createAccountFixture();
const { app, database, databaseUrl, signIn } = fixture;
afterAll(fixture.destroyApp);
await publishPlanCatalog(fixture);

function runCommand(...args: string[]) {
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...args], { env: { DATABASE_URL: databaseUrl } });
}

it("unlocks an area for an existing account, whatever the case of the address", async () => {
  const user = await createTestUser(app, database);

  await runCommand("--email", user.email.toUpperCase(), "--plan-id", "area-unlock", "--area-id", "park");

  expect(await getEntitlement(database, user.id)).toMatchObject({ areaIds: ["park"], source: "operator" });
});

it("grants a membership before the first sign-in", async () => {
  const { stdout } = await runCommand("--email", "new@example.com", "--plan-id", "pass-7-day");

  const user = await signIn("new@example.com");

  expect(stdout).toContain("Granted pass-7-day to a new email account for new@example.com.");
  expect(await getEntitlement(database, user.id)).toMatchObject({ kind: "member" });
});

it("finds an Apple account by its address", async () => {
  const email = generateEmail();
  const user = await upsertUser(database, { provider: "apple", subject: "apple-user", email });

  await runCommand("--email", email, "--plan-id", "pass-7-day");

  expect(await getEntitlement(database, user.id)).toMatchObject({ kind: "member" });
});

it.each([
  [["--plan-id", "gold"], 'The plan id must be one of [pass-7-day, area-unlock], received "gold".\n'],
  [["--plan-id", "area-unlock"], 'Plan "area-unlock" requires an area id.\n'],
  [["--plan-id", "area-unlock", "--area-id", "atlantis"], 'No area has id "atlantis".\n'],
  [["--plan-id", "pass-7-day", "--area-id", "park"], 'Plan "pass-7-day" covers every area and takes no area id.\n'],
])("refuses %j and creates no account", async (args, expectedMessage) => {
  const email = generateEmail();

  const result = runCommand("--email", email, ...args);

  await expect(result).rejects.toMatchObject({ code: 1, stderr: expectedMessage });
  expect(await listUsersByEmail(database, email)).toEqual([]);
});
