import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { createTestApp } from "../support/test-app.ts";

const PRIVATE_TEXT = "ada@example.com at 43.7311";

let logLines = [];
const { app, destroyApp } = await createTestApp({
  environment: { LOG_LEVEL: "debug" },
  logStream: { write: (line) => logLines.push(line) },
});
afterAll(destroyApp);
beforeEach(() => {
  logLines = [];
});

const PUBLIC_ROUTE = { config: { authentication: "public" } };
app.get("/throws", PUBLIC_ROUTE, () => {
  const cause = Object.assign(new RangeError(`Invalid value\n    at ${PRIVATE_TEXT}`), {
    code: "ER_TEST",
    sql: PRIVATE_TEXT,
  });
  throw new TypeError(PRIVATE_TEXT, { cause });
});
app.get("/logs-error", PUBLIC_ROUTE, (request, reply) => {
  request.log.error(new Error(PRIVATE_TEXT));
  reply.send("");
});
app.get("/sends-twice", PUBLIC_ROUTE, (_, reply) => {
  reply.send("");
  reply.send("");
});

describe("error responses", () => {
  it("hides the message of an unexpected error", async () => {
    const response = await app.inject("/throws");

    expect(response.statusCode).toBe(500);
    expect(response.json()).toEqual({ code: "internal_error", message: "Internal server error" });
  });

  it.each([
    ["an unknown path", "/unknown", "not_found"],
    ["invalid percent-encoding", "/areas/%E0%A4%A", "invalid_request"],
    ["an overlong path parameter", `/areas/${"a".repeat(256)}`, "invalid_request"],
  ])("uses the common shape for %s", async (_, url, code) => {
    expect((await app.inject(url)).json()).toEqual({ code, message: expect.any(String) });
  });
});

describe("the log", () => {
  it("has one line per request, with the route pattern", async () => {
    await app.inject("/areas/old-town?language=en");

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { method: "GET", route: "/areas/:id", statusCode: 404 },
    ]);
  });

  it("identifies an error by its type, stack and cause", async () => {
    await app.inject("/throws");

    expect(JSON.parse(logLines[0]).err).toMatchObject({
      type: "TypeError",
      stack: expect.stringContaining("errors-and-logs.test.ts"),
      cause: { type: "RangeError", code: "ER_TEST" },
    });
  });

  it.each(["/areas", "/nearby", "/unknown", "/entitlement", "/throws", "/logs-error", "/sends-twice"])(
    "holds no query string, coordinate, token or email address after %s",
    async (path) => {
      await app.inject({ url: `${path}?lat=43.7311&lng=7.4239`, headers: { authorization: "Bearer secret-token" } });

      expect(logLines).not.toEqual([]);
      expect(logLines.join("")).not.toMatch(/lat=|43\.7311|7\.4239|secret-token|ada@/);
    },
  );
});
