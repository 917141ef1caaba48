import { afterAll, describe, expect, it } from "vitest";
import { createHttpClient } from "../support/http-client.ts";
import { buildArea, publishRecords } from "../support/record-builders.ts";
import { runConcurrently } from "../support/run-concurrently.ts";
import { spawnServer } from "../support/server-process.ts";
import { startTcpProxy } from "../support/tcp-proxy.ts";
import { createTestStorage } from "../support/test-storage.ts";

const DATABASE_PATHS = ["/health", "/areas/old-town", "/nearby?lat=1&lng=1&kind=food", "/plans"];

const storage = await createTestStorage();
afterAll(storage.destroyStorage);
await publishRecords(storage, { areas: [buildArea({ id: "old-town" })] });

function getStatusCodes(client) {
  return Promise.all(DATABASE_PATHS.map(async (path) => (await client.sendRequest("GET", path)).status));
}

/** The server has loaded the catalog and has open connections in its pool. */
async function startProxiedServer() {
  const proxy = await startTcpProxy(storage.databaseUrl);
  const server = spawnServer(storage, { DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: "2000" });
  const client = createHttpClient(await server.waitForUrl());
  await getStatusCodes(client);
  return { proxy, client };
}

describe("when MySQL refuses connections", () => {
  it("answers 503, and recovers without a restart", async () => {
    const { proxy, client } = await startProxiedServer();

    await proxy.stopProxy();
    const statusCodesDuringOutage = await getStatusCodes(client);
    await proxy.restartProxy();

    expect(statusCodesDuringOutage).toEqual([503, 503, 503, 503]);
    expect(await getStatusCodes(client)).toEqual([200, 200, 200, 200]);
  });

  it("still lists areas from memory", async () => {
    const { proxy, client } = await startProxiedServer();

    await proxy.stopProxy();

    expect(await client.requestJson("GET", "/areas")).toMatchObject({ areas: [{ id: "old-town" }] });
  });
});

describe("when MySQL accepts connections but never answers", () => {
  it("answers 503, and recovers without a restart", async () => {
    const { proxy, client } = await startProxiedServer();

    proxy.setDiscardingData(true);
    const statusCodesDuringOutage = await getStatusCodes(client);
    proxy.setDiscardingData(false);

    expect(statusCodesDuringOutage).toEqual([503, 503, 503, 503]);
    expect(await getStatusCodes(client)).toEqual([200, 200, 200, 200]);
  });

  // With only the connect timeout, the pool's 10 connections would need 90 s to fail 300 requests.
  it("answers 503 to the requests that wait for a pooled connection", async () => {
    const { proxy, client } = await startProxiedServer();

    proxy.setDiscardingData(true);
    const errorCodes = await runConcurrently(300, async () => (await client.sendRequest("GET", "/plans")).body.code);

    expect(new Set(errorCodes)).toEqual(new Set(["service_unavailable"]));
  });
});
