import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { afterAll, expect, it } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { publishPlanCatalog } from "../support/plan-catalog.ts";
import { createTestStorage } from "../support/test-storage.ts";
import { buildBearerHeaders } from "../support/test-users.ts";

const MAIN_PATH = path.join(import.meta.dirname, "../../src/main.ts");

const storage = await createTestStorage();
await publishPlanCatalog(storage);
const inbox = await startSmtpInbox();

const environment = {
  DATABASE_URL: storage.databaseUrl,
  DATA_DIRECTORY: storage.dataDirectory,
  HOST: "127.0.0.1",
  PORT: "0",
};
const secrets = {
  JWT_SECRET: "j".repeat(32),
  MEDIA_URL_SECRET: "m".repeat(32),
  SMTP_URL: inbox.smtpUrl,
  MAIL_FROM: "Waytale <hello@example.com>",
};

const server = spawn(process.execPath, [MAIN_PATH], {
  env: { ...environment, ...secrets },
  stdio: ["ignore", "pipe", "inherit"],
});
const serverUrl = await readServerUrl();

afterAll(async () => {
  server.kill();
  await once(server.stdout.resume(), "end");
  await inbox.close();
  await storage.destroyStorage();
});

async function readServerUrl() {
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) return url;
  }
  throw new Error("The server exited before it logged its address");
}

async function getJson(url: string, headers = {}) {
  return (await fetch(new URL(url, serverUrl), { headers })).json();
}

async function postJson(url: string, body = {}, headers = {}) {
  const response = await fetch(new URL(url, serverUrl), {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

it("refuses to start without its secrets, and names them", async () => {
  const result = promisify(execFile)(process.execPath, [MAIN_PATH], { env: environment, timeout: 50_000 });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Invalid configuration\. JWT_SECRET.*MEDIA_URL_SECRET.*SMTP_URL.*MAIL_FROM.*\n$/),
  });
});

it("lists the plans as not purchasable", async () => {
  const planList = await getJson("/plans");

  expect(planList).toMatchObject({ isPurchasable: false, plans: [{ id: "pass-7-day" }, { id: "area-unlock" }] });
});

it("refuses a fake receipt and grants nothing", async () => {
  const headers = buildBearerHeaders((await postJson("/auth/guest")).token);

  const refusal = await postJson("/purchases", { receipt: "fake:pass-7-day:1" }, headers);

  expect(refusal.code).toBe("purchases_unavailable");
  expect(await getJson("/entitlement", headers)).toMatchObject({ kind: "none" });
});

it("signs in with a code sent through SMTP_URL", async () => {
  await postJson("/auth/code/request", { email: "ana@example.com" });
  const { code } = await getJson(`${inbox.httpUrl}/messages/latest?to=ana@example.com`);

  const session = await postJson("/auth/code/verify", { email: "ana@example.com", code });

  expect(session.user.email).toBe("ana@example.com");
});
