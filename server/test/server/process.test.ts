import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/database-admin.ts";
import { startDatabaseProxy } from "../support/database-proxy.ts";
import { buildArea, publishRecords } from "../support/record-builders.ts";
import { spawnServer } from "../support/server-process.ts";
import { createTestStorage } from "../support/test-storage.ts";

const storage = await createTestStorage();
afterAll(storage.destroyStorage);
await publishRecords(storage, { areas: [buildArea({ id: "old-town" })] });

function isRefusingConnections(serverUrl) {
  return fetch(`${serverUrl}/health`).then(
    () => false,
    () => true,
  );
}

describe("the server process", () => {
  it("answers 503 while MySQL is unreachable, and recovers without a restart", async () => {
    const proxy = await startDatabaseProxy(storage.databaseUrl);
    onTestFinished(proxy.stopProxy);
    const environment = { DATABASE_URL: proxy.databaseUrl, CATALOG_REFRESH_INTERVAL_MS: "0" };
    const serverUrl = await spawnServer(storage, environment).waitForUrl();
    const paths = ["/health", "/areas", "/nearby?lat=1&lng=1&kind=food", "/tracks/area.old-town.intro/playback"];
    const getStatusCodes = () => Promise.all(paths.map(async (path) => (await fetch(serverUrl + path)).status));
    await getStatusCodes();

    await proxy.stopProxy();
    const statusCodesDuringOutage = await getStatusCodes();
    await proxy.restartProxy();

    expect(statusCodesDuringOutage).toEqual([503, 503, 503, 503]);
    expect(await getStatusCodes()).toEqual([200, 200, 200, 200]);
  });

  it("finishes a request in progress after SIGTERM, then exits with 0", async () => {
    const server = spawnServer(storage);
    const serverUrl = await server.waitForUrl();
    const headers = { "content-type": "application/json", expect: "100-continue" };
    const agent = new http.Agent({ keepAlive: true });
    const request = http.request(`${serverUrl}/auth/code/verify`, { method: "POST", headers, agent });
    await once(request, "continue");

    server.child.kill("SIGTERM");
    await vi.waitUntil(() => isRefusingConnections(serverUrl), { timeout: 10_000 });
    const [response] = await once(request.end('{"email":"ada@example.com","code":"123456"}'), "response");

    expect(await json(response)).toMatchObject({ code: "code_expired" });
    expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
  });

  it("exits with one line when the port is in use", async () => {
    await using otherServer = http.createServer();
    await once(otherServer.listen(0, "127.0.0.1"), "listening");
    const { port } = otherServer.address();

    const result = await spawnServer(storage, { PORT: String(port) }).waitForExit();

    expect(result).toEqual({
      exitCode: 1,
      output: `Cannot listen on 127.0.0.1:${port} (EADDRINUSE). Free the port, or set HOST and PORT.\n`,
    });
  });

  it("exits with one line when the database is not migrated", async () => {
    const databaseUrl = `${storage.databaseUrl}_empty`;
    await createDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const result = await spawnServer({ ...storage, databaseUrl }).waitForExit();

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^.*001-catalog.* Run `npm run migrate`\.\n$/),
    });
  });
});
