import { afterAll, expect, it } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { grantPlanByEmail } from "../../src/modules/entitlements/operator-grant.ts";
import { createHttpClient, requestSignInCode, signInByEmail } from "../support/http-client.ts";
import { publishPlanCatalog } from "../support/plan-catalog.ts";
import { buildArea, publishRecords } from "../support/record-builders.ts";
import { runConcurrently } from "../support/run-concurrently.ts";
import { spawnSharedServer } from "../support/server-process.ts";
import { createTestStorage } from "../support/test-storage.ts";
import { generateEmail, getIncorrectCode } from "../support/test-users.ts";

const PAID_TRACK_PATH = "/tracks/area.park.palace/playback";

const storage = await createTestStorage();
await publishPlanCatalog(storage);
const inbox = await startSmtpInbox();
const servers = [1, 2].map(() => spawnSharedServer(storage, { SMTP_URL: inbox.smtpUrl }));
afterAll(async () => {
  await Promise.all(servers.map((server) => server.killServer()));
  await inbox.close();
  await storage.destroyStorage();
});
const serverUrls = await Promise.all(servers.map((server) => server.waitForUrl()));

/** Returns one client for each instance. */
function createClients(token) {
  return serverUrls.map((serverUrl) => createHttpClient(serverUrl, token));
}

async function signInOnFirstInstance(email) {
  return createClients(await signInByEmail(createHttpClient(serverUrls[0]), inbox.httpUrl, email));
}

/** Sends the requests at once, alternating between the instances, and returns their sorted status codes. */
async function postToBothInstances(requestCount, path, body) {
  const clients = createClients();
  const responses = await runConcurrently(requestCount, (index) => clients[index % 2].sendRequest("POST", path, body));
  return responses.map((response) => response.status).sort();
}

it("accepts a code that the other instance sent", async () => {
  const [firstClient, secondClient] = createClients();
  const email = generateEmail();
  const code = await requestSignInCode(firstClient, inbox.httpUrl, email);

  const session = await secondClient.requestJson("POST", "/auth/code/verify", { email, code });

  expect(session.user.email).toBe(email);
});

it("sends an address 5 codes in total", async () => {
  const statusCodes = await postToBothInstances(8, "/auth/code/request", { email: generateEmail() });

  expect(statusCodes).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);
});

it("voids a code at the fifth incorrect attempt in total", async () => {
  const email = generateEmail();
  const code = await requestSignInCode(createHttpClient(serverUrls[0]), inbox.httpUrl, email);

  const statusCodes = await postToBothInstances(6, "/auth/code/verify", { email, code: getIncorrectCode(code) });

  expect(statusCodes).toEqual([400, 400, 400, 400, 429, 429]);
});

it("unlocks a track on both instances as soon as a plan is granted", async () => {
  const email = generateEmail();
  const clients = await signInOnFirstInstance(email);
  const requestTrack = () => Promise.all(clients.map((client) => client.sendRequest("GET", PAID_TRACK_PATH)));
  const responsesBeforeGrant = await requestTrack();

  await grantPlanByEmail(storage.database, { email, planId: "pass-7-day" });

  expect(responsesBeforeGrant).toMatchObject([{ status: 403 }, { status: 403 }]);
  expect(await requestTrack()).toMatchObject([{ status: 200 }, { status: 200 }]);
});

it("serves a media URL that the other instance signed", async () => {
  const email = generateEmail();
  await grantPlanByEmail(storage.database, { email, planId: "pass-7-day" });
  const [firstClient] = await signInOnFirstInstance(email);
  const { mediaUrl } = await firstClient.requestJson("GET", PAID_TRACK_PATH);

  const response = await fetch(serverUrls[1] + mediaUrl);

  expect(await response.text()).toBe("Audio: About palace");
});

it("refuses the token of an account that the other instance deleted", async () => {
  const [firstClient, secondClient] = await signInOnFirstInstance(generateEmail());
  await firstClient.requestJson("GET", "/trips");

  await secondClient.requestJson("DELETE", "/account");

  expect((await firstClient.sendRequest("GET", "/trips")).status).toBe(401);
});

it("finds a newly published area on both instances without a restart", async () => {
  const searchInstances = () =>
    Promise.all(createClients().map((client) => client.requestJson("GET", "/search?q=lighthouse")));
  await searchInstances();

  await publishRecords(storage, { areas: [buildArea({ id: "lighthouse" })] });

  const expectedResults = { areas: [{ id: "lighthouse" }] };
  await expect.poll(searchInstances, { timeout: 20_000 }).toMatchObject([expectedResults, expectedResults]);
});
