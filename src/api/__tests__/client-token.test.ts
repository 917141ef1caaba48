import { buildErrorResponse, createFakeNetwork } from "@/test/fakes/fake-network";
import { fetchArea } from "../areas";
import { createApiClient } from "../client";

/** Its API answers every GET with the Authorization header, and rejects the token "expired". */
function createTestClient(token) {
  const network = createFakeNetwork();
  network.addRoute("GET", "/*", ({ request }) => {
    const authorization = request.headers.get("Authorization");
    return authorization === "Bearer expired" ? buildErrorResponse(401, "unauthorized") : { authorization };
  });
  const api = createApiClient({ apiUrl: "https://api.waytale.test", network, onReachabilityChange: jest.fn() });
  api.setToken(token);
  return api;
}

it("sends the token as a bearer header", async () => {
  const api = createTestClient("token-1");

  expect(await fetchArea(api, "le-rocher", "en")).toEqual({ authorization: "Bearer token-1" });
});

it.each(["https://api.waytale.test/media/cover.jpg", "https://api.waytale.test.other.test/areas"])(
  "sends no token to %s",
  async (url) => {
    const api = createTestClient("token-1");

    expect(await api.sendRequest(new Request(url), (response) => response.json())).toEqual({ authorization: null });
  },
);

it("repeats a catalog request without a token that the server rejects", async () => {
  const api = createTestClient("expired");

  expect(await fetchArea(api, "le-rocher", "en")).toEqual({ authorization: null });
});

it("keeps a bound client on its token after the token changes", async () => {
  const api = createTestClient("token-1");
  const boundApi = api.bindToken();

  api.setToken("token-2");

  expect(await fetchArea(boundApi, "le-rocher", "en")).toEqual({ authorization: "Bearer token-1" });
});
