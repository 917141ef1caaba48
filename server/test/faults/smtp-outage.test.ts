import { afterAll, expect, it } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { createHttpClient, requestSignInCode } from "../support/http-client.ts";
import { runConcurrently } from "../support/run-concurrently.ts";
import { spawnServer } from "../support/server-process.ts";
import { startTcpProxy } from "../support/tcp-proxy.ts";
import { createTestStorage } from "../support/test-storage.ts";
import { generateEmail } from "../support/test-users.ts";

const MAX_CODES_PER_HOUR = 5;

const storage = await createTestStorage();
const inbox = await startSmtpInbox();
afterAll(storage.destroyStorage);
afterAll(inbox.close);

async function startProxiedServer() {
  const proxy = await startTcpProxy(inbox.smtpUrl);
  const serverUrl = await spawnServer(storage, { SMTP_URL: proxy.url }).waitForUrl();
  return { proxy, client: createHttpClient(serverUrl) };
}

it.each([
  ["refuses connections", (proxy) => proxy.stopProxy()],
  ["never answers", (proxy) => proxy.setDiscardingData(true)],
])("answers mail_unavailable when the SMTP server %s", async (_, interruptService) => {
  const { proxy, client } = await startProxiedServer();
  await interruptService(proxy);

  const response = await client.sendRequest("POST", "/auth/code/request", { email: generateEmail() });

  expect(response).toMatchObject({ status: 503, body: { code: "mail_unavailable" } });
});

it("delivers a code after the outage, however many deliveries failed during it", async () => {
  const { proxy, client } = await startProxiedServer();
  const email = generateEmail();
  await proxy.stopProxy();
  await runConcurrently(MAX_CODES_PER_HOUR, () => client.sendRequest("POST", "/auth/code/request", { email }));

  await proxy.restartProxy();

  expect(await requestSignInCode(client, inbox.httpUrl, email)).toMatch(/^\d{6}$/);
});

it("accepts an earlier code after a failed delivery", async () => {
  const { proxy, client } = await startProxiedServer();
  const email = generateEmail();
  const code = await requestSignInCode(client, inbox.httpUrl, email);
  await proxy.stopProxy();
  await client.sendRequest("POST", "/auth/code/request", { email });

  const response = await client.sendRequest("POST", "/auth/code/verify", { email, code });

  expect(response).toMatchObject({ status: 200, body: { user: { email } } });
});
