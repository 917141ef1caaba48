import createClient, { type Client } from "openapi-fetch";
import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import { ApiError, NetworkError, type ErrorResponse } from "./errors";
import type { paths } from "./schema";

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiClientOptions {
  apiUrl: string;
  network: NetworkAdapter;
  /** Returns the URI of a media URL's stored file, if it has one. */
  findLocalUri?: (url: string) => string | undefined;
  /** Called after each request, with whether the API answered it. */
  onReachabilityChange: (isReachable: boolean) => void;
}

export interface TokenRejection {
  token: string;
  isAccountDeleted: boolean;
}

export interface ApiClient {
  baseUrl: string;
  /** Calls one typed operation and returns its body. Rejects with an `ApiError` or a `NetworkError`. */
  callOperation: <Data>(operation: (http: Client<paths>) => Promise<{ data?: Data }>) => Promise<Data>;
  /** For media and packages. The timeout covers `readResponse`, which receives only a successful response. */
  sendRequest: <Body>(
    request: Request,
    readResponse: (response: Response) => Promise<Body>,
    signal?: AbortSignal,
  ) => Promise<Body>;
  /** Returns the URI of the stored file if there is one, otherwise an absolute URL. The result must not be persisted. */
  resolveMediaUrl: (url: string) => string;
  getToken: () => string | null;
  setToken: (token: string | null) => void;
  /** Returns a client that keeps the current token, whatever is set later. */
  bindToken: () => ApiClient;
  subscribeToTokenRejection: (listener: (rejection: TokenRejection) => void) => Unsubscribe;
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

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, network, findLocalUri, onReachabilityChange } = options;
  const tokenRejections = createEmitter<TokenRejection>();
  let currentToken: string | null = null;

  const sendSingleRequest: ApiClient["sendRequest"] = async (request, readResponse, signal) => {
    const abortController = new AbortController();
    const abortRequest = (): void => abortController.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    // The listener outlives this call, since `readResponse` can return a body that is still streaming.
    signal?.addEventListener("abort", abortRequest);
    try {
      if (signal?.aborted) throw new Error("signal was aborted before the request started");
      const response = await network.fetch(request, { signal: abortController.signal });
      if (!response.ok) throw new ApiError(response.status, JSON.parse(await readJsonText(response)) as ErrorResponse);
      const body = await readResponse(response);
      onReachabilityChange(true);
      return body;
    } catch (error) {
      if (signal?.aborted) throw error;
      onReachabilityChange(error instanceof ApiError);
      throw error instanceof ApiError ? error : new NetworkError("The API did not answer", { cause: error });
    } finally {
      clearTimeout(timer);
    }
  };

  const sendRequest: ApiClient["sendRequest"] = async (request, readResponse, signal) => {
    const token = currentToken;
    // Media URLs are public or signed, and shared caches skip a request that has a token.
    const acceptsToken = request.url.startsWith(`${apiUrl}/`) && !request.url.startsWith(`${apiUrl}/media/`);
    if (token === null || !acceptsToken) return sendSingleRequest(request, readResponse, signal);

    request.headers.set("Authorization", `Bearer ${token}`);
    try {
      return await sendSingleRequest(request, readResponse, signal);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      tokenRejections.emit({ token, isAccountDeleted: error.code === "account_deleted" });
      if (request.method !== "GET") throw error;

      // The catalog and free tracks need no token.
      request.headers.delete("Authorization");
      return sendSingleRequest(request, readResponse, signal);
    }
  };

  const http = createClient<paths>({ baseUrl: apiUrl, fetch: (request) => sendRequest(request, bufferJsonResponse) });

  return {
    baseUrl: apiUrl,
    async callOperation<Data>(operation: (http: Client<paths>) => Promise<{ data?: Data }>) {
      const { data } = await operation(http);
      // sendRequest rejects for every error response, so `data` is the successful body.
      return data as Data;
    },
    sendRequest,
    resolveMediaUrl: (url) => findLocalUri?.(url) ?? (url.startsWith("/") ? apiUrl + url : url),
    getToken: () => currentToken,
    setToken(token) {
      currentToken = token;
    },
    bindToken() {
      const boundClient = createApiClient(options);
      boundClient.setToken(currentToken);
      boundClient.subscribeToTokenRejection(tokenRejections.emit);
      return boundClient;
    },
    subscribeToTokenRejection: tokenRejections.subscribe,
  };
}
