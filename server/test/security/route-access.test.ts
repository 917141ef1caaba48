import { afterAll, expect, it } from "vitest";
import { OPERATIONS } from "../support/api-operations.ts";
import { createTestApp } from "../support/test-app.ts";
import { createTestUser } from "../support/test-users.ts";

// Routes that serve paid content are listed too: they answer for free content, and check access for the rest.
const PUBLIC_ROUTES = [
  "GET /health",
  "GET /areas",
  "GET /areas/{id}",
  "GET /areas/{id}/package",
  "GET /areas/{id}/package/manifest",
  "GET /cities",
  "GET /cities/{id}",
  "GET /search",
  "GET /tracks/{id}/playback",
  "GET /videos/{id}/playback",
  "GET /drive-stories",
  "GET /nearby",
  "GET /route",
  "GET /media/public/{fileName}",
  "GET /media/private/{fileName}",
  "GET /plans",
  "POST /auth/code/request",
  "POST /auth/code/verify",
  "POST /auth/apple/nonce",
  "POST /auth/apple",
  "POST /auth/guest",
];

const routes = OPERATIONS.map(({ method, path }) => `${method} ${path}`);
const privateRoutes = routes.filter((route) => !PUBLIC_ROUTES.includes(route));

const { app, database, startInstance, destroyApp } = await createTestApp();
afterAll(destroyApp);

function sendRequest(route: string, headers = {}) {
  const [method, path] = route.split(" ");
  return app.inject({ method, url: path.replaceAll(/\{.+?\}/g, "value"), headers });
}

it("finds private routes in openapi.json", () => {
  expect(privateRoutes).toContain("DELETE /account");
});

it.each(privateRoutes)("answers %s with 401 without a token", async (route) => {
  const response = await sendRequest(route);

  expect(response.statusCode).toBe(401);
});

it.each(privateRoutes)("answers %s with 401 for a deleted account's token", async (route) => {
  const { headers } = await createTestUser(app, database);
  await sendRequest("DELETE /account", headers);

  const response = await sendRequest(route, headers);

  expect(response.statusCode).toBe(401);
});

it.each(["GET /entitlement", "GET /trips", "GET /history"])("forbids caching the response of %s", async (route) => {
  const { headers } = await createTestUser(app, database);

  const response = await sendRequest(route, headers);

  expect(response.headers["cache-control"]).toBe("private, no-store");
});

it("requires a token on a route that declares no authentication mode", async () => {
  const instance = await startInstance();
  instance.get("/undeclared", () => "secret");

  const response = await instance.inject("/undeclared");

  expect(response.statusCode).toBe(401);
});
