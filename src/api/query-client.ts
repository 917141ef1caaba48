import { QueryCache, QueryClient, MutationCache } from "@tanstack/react-query";
import { MINUTE_MS } from "@/constants/units";
import { NetworkError } from "./errors";

const CATALOG_STALE_TIME_MS = 5 * MINUTE_MS;
const OFFLINE_REFETCH_INTERVAL_MS = 15_000;

export function createQueryClient(onError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Queries also read downloads and SQLite, so they must run without a network.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: CATALOG_STALE_TIME_MS,
        refetchInterval: (query) => query.state.error instanceof NetworkError && OFFLINE_REFETCH_INTERVAL_MS,
      },
      mutations: { networkMode: "always" },
    },
  });
}
