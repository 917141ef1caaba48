import { once } from "node:events";
import http from "node:http";
import * as fc from "fast-check";
import { describe, expect, it, onTestFinished } from "vitest";
import { OPERATIONS } from "../support/api-operations.ts";
import { createHttpClient, signInByEmail } from "../support/http-client.ts";
import { startProductionFixture } from "../support/production-fixture.ts";
import { createRequestArbitrary } from "../support/request-arbitraries.ts";
import { buildBearerHeaders, generateEmail } from "../support/test-users.ts";

/** With the sign-ins of the tests, this stays below the 180 requests that a sign-in route allows. */
const REQUESTS_PER_ROUTE = 100;
const TRIP_ID = "0b0e7c52-3c5d-4f0a-8d55-6f1f1b2c9e01";

const { inbox, serverUrl } = await startProductionFixture();

async function createAccountHeaders() {
  const token = await signInByEmail(createHttpClient(serverUrl), inbox.httpUrl, generateEmail());
  return { ...buildBearerHeaders(token), "content-type": "application/json" };
}

it.each(OPERATIONS)("never answers a generated $method $path with 500", async (operation) => {
  const accountHeaders = await createAccountHeaders();

  const property = fc.asyncProperty(createRequestArbitrary(operation), async ({ url, headers, body }) => {
    const options = { method: operation.method, headers: { ...accountHeaders, ...headers }, body };

    const response = await fetch(serverUrl + url, options);

    expect({ status: response.status, body: await response.text() }).not.toMatchObject({ status: 500 });
  });

  await fc.assert(property, { seed: 8, numRuns: REQUESTS_PER_ROUTE });
});

describe.each(OPERATIONS.filter(({ bodySchema }) => bodySchema))(
  "the body of $method $path",
  async ({ method, path }) => {
    const url = serverUrl + path.replace("{id}", TRIP_ID);
    const headers = await createAccountHeaders();

    it("is refused before it is sent when its declared length is 1 GB", async () => {
      const request = http.request(url, { method, headers: { ...headers, "content-length": 1e9 } });
      onTestFinished(() => void request.destroy());

      request.flushHeaders();
      const [response] = await once(request, "response");

      expect(response.statusCode).toBe(413);
    });

    it("is refused when it has 100,000 levels of nesting", async () => {
      const body = "[".repeat(100_000) + "]".repeat(100_000);

      const error = await (await fetch(url, { method, headers, body })).json();

      expect(error).toEqual({ code: "invalid_request", message: "body must be nested at most 16 levels deep" });
    });
  },
);

it("refuses an array of 100,000 invalid items with one message", async () => {
  const options = { method: "POST", headers: await createAccountHeaders() };
  const body = JSON.stringify({ entries: Array(100_000).fill({}) });

  const response = await fetch(`${serverUrl}/history`, { ...options, body });

  expect((await response.json()).message).toBe("body/entries Too big: expected array to have <=200 items");
});
