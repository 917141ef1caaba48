import { afterAll, describe, expect, it } from "vitest";
import { createTestApp } from "../support/test-app.ts";

const { app, startInstance, destroyApp } = await createTestApp({
  environment: { CORS_ORIGINS: "https://app.example" },
});
afterAll(destroyApp);

describe("CORS", () => {
  it("answers the preflight of a listed origin without a token", async () => {
    const headers = { origin: "https://app.example", "access-control-request-method": "DELETE" };

    const response = await app.inject({ method: "OPTIONS", url: "/account", headers });

    expect(response.statusCode).toBe(204);
    expect(response.headers).toMatchObject({
      "access-control-allow-origin": "https://app.example",
      "access-control-allow-methods": "GET, HEAD, POST, PUT, DELETE",
    });
  });

  it("exposes the headers that a resumed download reads", async () => {
    const response = await app.inject({ url: "/health", headers: { origin: "https://app.example" } });

    expect(response.headers["access-control-expose-headers"]).toContain("content-range, etag");
  });

  it.each(["https://app.example", ""])("allows no other origin with CORS_ORIGINS=%j", async (origins) => {
    const instance = await startInstance({ environment: { CORS_ORIGINS: origins } });

    const response = await instance.inject({ url: "/health", headers: { origin: "https://other.example" } });

    expect(response.headers["access-control-allow-origin"]).toBeUndefined();
  });
});
