import { URL, URLPattern } from "node:url";
import type { ErrorResponse } from "@/api/errors";
import { createEmitter } from "@/utils/subscription";

type NetworkCondition = "online" | "offline" | "unresponsive" | "captive-portal";

interface RouteRequest {
  request: Request;
  params: Record<string, string | undefined>;
  query: Record<string, string>;
}

/** Returns a Response, or a value to send as JSON with status 200. */
type RouteHandler = (routeRequest: RouteRequest) => unknown;

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

export function buildErrorResponse(status: number, code: ErrorResponse["code"]) {
  return Response.json({ code, message: code }, { status });
}

export function buildCaptivePortalResponse() {
  return new Response("<h1>Log in</h1>", { headers: { "Content-Type": "text/html" } });
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_, reject) => signal.addEventListener("abort", () => reject(new Error("Aborted"))));
}

/** A network with an in-memory API behind it. A request without a route gets 404. */
export function createFakeNetwork() {
  const routes: { method: string; pattern: URLPattern; handler: RouteHandler }[] = [];
  const connectionChanges = createEmitter<boolean>();
  /** Every attempted request, as "GET /areas/le-rocher". */
  const requestLog: string[] = [];
  let condition: NetworkCondition = "online";

  async function dispatchRequest(request: Request, url: URL) {
    for (const { method, pattern, handler } of routes) {
      const match = method === request.method && pattern.exec({ pathname: url.pathname });
      if (!match) continue;
      const result = await handler({
        request,
        params: match.pathname.groups,
        query: Object.fromEntries(url.searchParams),
      });
      return result instanceof Response ? result : Response.json(result);
    }
    return buildErrorResponse(404, "not_found");
  }

  return {
    requestLog,
    subscribe: connectionChanges.subscribe,
    async fetch(request: Request, { signal }: { signal: AbortSignal }) {
      const url = new URL(request.url);
      requestLog.push(`${request.method} ${url.pathname}`);
      if (condition === "offline") throw new TypeError("Network request failed");
      if (condition === "unresponsive") return rejectOnAbort(signal);
      if (condition === "captive-portal") return buildCaptivePortalResponse();
      return Promise.race([dispatchRequest(request, url), rejectOnAbort(signal)]);
    },
    /** A later route takes precedence. `pathname` may have parameters, as in "/areas/:id". */
    addRoute(method: string, pathname: string, handler: RouteHandler) {
      routes.unshift({ method, pattern: new URLPattern({ pathname }), handler });
    },
    setCondition(value: NetworkCondition) {
      condition = value;
      connectionChanges.emit(value !== "offline");
    },
  };
}
