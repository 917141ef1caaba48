import createClient, { type Client } from "openapi-fetch";
import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import { ApiError, NetworkError, type ErrorResponse } from "./errors";
import type { paths } from "./schema";

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiClientOptions {
  apiUrl: string;
  network: NetworkAdapter;
  /** Called after each request, with whether the API answered it. */
  onReachabilityChange: (isReachable: boolean) => void;
}

export interface ApiClient {
  /** Calls one typed operation and returns its body. Rejects with an `ApiError` or a `NetworkError`. */
  callOperation: <Data>(operation: (http: Client<paths>) => Promise<{ data?: Data }>) => Promise<Data>;
  /** For media and packages. The timeout covers `readResponse`, which receives only a successful response. */
  sendRequest: <Body>(
    request: Request,
    readResponse: (response: Response) => Promise<Body>,
    timeoutMs?: number,
  ) => Promise<Body>;
  /** Makes an API-relative media URL absolute. A local file URI is returned unchanged. */
  resolveMediaUrl: (url: string) => string;
}

async function readJsonText(response: Response): Promise<string> {
  const contentType = response.headers.get("Content-Type");
  if (!contentType?.includes("application/json")) {
    throw new Error(`Content-Type must be application/json, received ${String(contentType)}`);
  }
  return response.text();
}

async function bufferJsonResponse(response: Response): Promise<Response> {
  const body = response.status === 204 ? null : await readJsonText(response);
  return new Response(body, { status: response.status });
}

export function createApiClient({ apiUrl, network, onReachabilityChange }: ApiClientOptions): ApiClient {
  const sendRequest: ApiClient["sendRequest"] = async (request, readResponse, timeoutMs = REQUEST_TIMEOUT_MS) => {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await network.fetch(request, { signal: abortController.signal });
      if (!response.ok) throw new ApiError(response.status, JSON.parse(await readJsonText(response)) as ErrorResponse);
      const body = await readResponse(response);
      onReachabilityChange(true);
      return body;
    } catch (error) {
      onReachabilityChange(error instanceof ApiError);
      throw error instanceof ApiError ? error : new NetworkError("The API did not answer", { cause: error });
    } finally {
      clearTimeout(timer);
    }
  };

  const http = createClient<paths>({ baseUrl: apiUrl, fetch: (request) => sendRequest(request, bufferJsonResponse) });

  return {
    async callOperation<Data>(operation: (http: Client<paths>) => Promise<{ data?: Data }>) {
      const { data } = await operation(http);
      // sendRequest rejects for every error response, so `data` is the successful body.
      return data as Data;
    },
    sendRequest,
    resolveMediaUrl: (url) => (url.startsWith("/") ? apiUrl + url : url),
  };
}
