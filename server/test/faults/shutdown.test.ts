import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, expect, it, vi } from "vitest";
import { spawnServer } from "../support/server-process.ts";
import { createTestStorage } from "../support/test-storage.ts";

const storage = await createTestStorage();
afterAll(storage.destroyStorage);

function isRefusingConnections(serverUrl) {
  return fetch(`${serverUrl}/health`).then(
    () => false,
    () => true,
  );
}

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
