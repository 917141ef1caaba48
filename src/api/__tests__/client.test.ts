import { buildErrorResponse, createFakeNetwork } from "@/test/fakes/fake-network";
import { fetchArea } from "../areas";
import { createApiClient } from "../client";
import { NetworkError } from "../errors";

function createTestClient() {
  const network = createFakeNetwork();
  const onReachabilityChange = jest.fn();
  const api = createApiClient({ apiUrl: "https://api.waytale.test", network, onReachabilityChange });
  return { api, network, onReachabilityChange };
}

it("returns the response body", async () => {
  const { api, network } = createTestClient();
  network.addRoute("GET", "/areas/:id", ({ params, query }) => ({ id: params.id, language: query.language }));

  await expect(fetchArea(api, "le-rocher", "zh")).resolves.toEqual({ id: "le-rocher", language: "zh" });
});

it("rejects with the server's error code", async () => {
  const { api, network } = createTestClient();
  network.addRoute("GET", "/areas/:id", () => buildErrorResponse(503, "service_unavailable"));

  await expect(fetchArea(api, "le-rocher", "en")).rejects.toMatchObject({ status: 503, code: "service_unavailable" });
});

it.each(["offline", "captive-portal"])("rejects with a NetworkError when the network is %s", async (condition) => {
  const { api, network } = createTestClient();
  network.setCondition(condition);

  await expect(fetchArea(api, "le-rocher", "en")).rejects.toBeInstanceOf(NetworkError);
});

it("times out after 10 s without a response", async () => {
  const { api, network } = createTestClient();
  network.setCondition("unresponsive");

  const result = fetchArea(api, "le-rocher", "en").catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toBeInstanceOf(NetworkError);
});

it("sends no request whose signal is already aborted", async () => {
  const { api, network } = createTestClient();
  const request = new Request("https://api.waytale.test/media/cover.jpg");

  await api.sendRequest(request, (response) => response.text(), AbortSignal.abort()).catch(() => undefined);

  expect(network.requestLog).toEqual([]);
});

it("reports the API as reachable when it refuses a request", async () => {
  const { api, onReachabilityChange } = createTestClient();

  await fetchArea(api, "unknown", "en").catch(() => undefined);

  expect(onReachabilityChange.mock.calls).toEqual([[true]]);
});

it.each([
  ["/media/cover.jpg", "https://api.waytale.test/media/cover.jpg"],
  ["file:///downloads/cover.jpg", "file:///downloads/cover.jpg"],
])("resolves the media URL %s to %s", (url, expectedUrl) => {
  expect(createTestClient().api.resolveMediaUrl(url)).toBe(expectedUrl);
});

it("aborts a body that is still streaming after the request resolved", async () => {
  const { api, network } = createTestClient();
  network.addRoute("GET", "/package", () => ({}));
  const fetchSpy = jest.spyOn(network, "fetch");
  const abortController = new AbortController();
  const request = new Request(`${api.baseUrl}/package`);
  await api.sendRequest(request, (response) => Promise.resolve(response.body), abortController.signal);

  abortController.abort();

  const [, fetchOptions] = fetchSpy.mock.calls[0];
  expect(fetchOptions.signal.aborted).toBe(true);
});
