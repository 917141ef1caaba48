import { afterAll, expect, it } from "vitest";
import { z } from "zod";
import { createTestApp } from "../support/test-app.ts";

const ROUTE_OPTIONS = {
  config: { authentication: "public" },
  schema: { response: { 200: z.object({ users: z.array(z.object({ id: z.string() })) }) } },
};

const { app, destroyApp } = await createTestApp();
afterAll(destroyApp);
app.get("/undeclared-field", ROUTE_OPTIONS, () => ({ users: [{ id: "ada", email: "ada@example.com" }] }));
app.get("/invalid-field", ROUTE_OPTIONS, () => ({ users: [{ id: 1 }] }));

it("strips a response field that the schema does not declare", async () => {
  const response = await app.inject("/undeclared-field");

  expect(response.json()).toEqual({ users: [{ id: "ada" }] });
});

it("answers internal_error instead of a response that violates its schema", async () => {
  const response = await app.inject("/invalid-field");

  expect(response.json()).toEqual({ code: "internal_error", message: "Internal server error" });
});
