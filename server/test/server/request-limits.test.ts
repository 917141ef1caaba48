import { afterAll, describe, expect, it } from "vitest";
import { createTestApp } from "../support/test-app.ts";

const { app, startInstance, destroyApp } = await createTestApp();
afterAll(destroyApp);

function postJson(body) {
  return app.inject({
    method: "POST",
    url: "/auth/code/verify",
    headers: { "content-type": "application/json" },
    body,
  });
}

async function requestThroughProxy(instance, clientAddress) {
  const headers = { "x-forwarded-for": clientAddress };
  return (await instance.inject({ url: "/cities", remoteAddress: "10.0.0.1", headers })).statusCode;
}

describe("request bodies", () => {
  it("refuses more than 256 KiB", async () => {
    const response = await postJson(JSON.stringify({ email: "a".repeat(256 * 1024) }));

    expect(response.statusCode).toBe(413);
    expect(response.json().code).toBe("payload_too_large");
  });

  it.each([17, 100_000])("refuses %i levels of nesting", async (depth) => {
    const response = await postJson("[".repeat(depth) + "]".repeat(depth));

    expect(response.json()).toEqual({ code: "invalid_request", message: "body must be nested at most 16 levels deep" });
  });

  it("refuses malformed JSON", async () => {
    const response = await postJson('{"email":');

    expect(response.statusCode).toBe(400);
    expect(response.json().code).toBe("invalid_request");
  });
});

describe("the rate limit", () => {
  it("allows 6,000 requests a minute from one address by default", async () => {
    expect((await app.inject("/cities")).headers["x-ratelimit-limit"]).toBe("6000");
  });

  it("refuses a request over the limit and says when to retry", async () => {
    const instance = await startInstance({ environment: { RATE_LIMIT_PER_MINUTE: "1" } });
    await instance.inject("/cities");

    const response = await instance.inject("/areas");

    expect(response.statusCode).toBe(429);
    expect(response.json().code).toBe("rate_limited");
    expect(response.headers["retry-after"]).toMatch(/^\d+$/);
  });

  it.each(["/health", `/media/public/${"0".repeat(32)}.jpg`, "/areas/old-town/package"])(
    "does not count %s against the other routes",
    async (url) => {
      const instance = await startInstance({ environment: { RATE_LIMIT_PER_MINUTE: "1" } });
      await instance.inject(url);

      expect((await instance.inject("/cities")).statusCode).toBe(200);
    },
  );

  it("ignores X-Forwarded-For by default", async () => {
    const instance = await startInstance({ environment: { RATE_LIMIT_PER_MINUTE: "1" } });
    await requestThroughProxy(instance, "203.0.113.1");

    expect(await requestThroughProxy(instance, "203.0.113.2")).toBe(429);
  });

  it("counts each client behind a trusted proxy separately", async () => {
    const environment = { RATE_LIMIT_PER_MINUTE: "1", TRUSTED_PROXIES: "192.0.2.1, 10.0.0.0/8" };
    const instance = await startInstance({ environment });
    await requestThroughProxy(instance, "203.0.113.1");

    expect(await requestThroughProxy(instance, "203.0.113.2")).toBe(200);
  });
});

describe("overload protection", () => {
  it("answers service_unavailable while the event loop is delayed", async () => {
    const instance = await startInstance({ environment: { MAX_EVENT_LOOP_DELAY_MS: "1" } });

    async function requestAfterBlocking() {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 200);
      return (await instance.inject("/cities")).json().code;
    }

    await expect.poll(requestAfterBlocking, { timeout: 20_000 }).toBe("service_unavailable");
  });
});
