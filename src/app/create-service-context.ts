import { createStore } from "jotai";
import type { Adapters } from "@/adapters/adapters";
import { createApiClient } from "@/api/client";
import { ApiError, NetworkError } from "@/api/errors";
import { createQueryClient } from "@/api/query-client";
import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { localMediaUrisAtom } from "@/atoms/local-media-atoms";
import { openDatabase } from "@/db/database";
import { InsufficientSpaceError } from "@/domain/download/free-space";
import type { ServiceContext } from "@/services/service-context";

export async function createServiceContext(adapters: Adapters): Promise<ServiceContext> {
  function reportError(error: unknown): void {
    const isExpected =
      error instanceof NetworkError ||
      error instanceof InsufficientSpaceError ||
      (error instanceof ApiError && error.status < 500);
    if (!isExpected) adapters.crashReporter.captureError(error);
  }

  const store = createStore();
  const api = createApiClient({
    apiUrl: adapters.appInfo.apiUrl,
    network: adapters.network,
    findLocalUri: (url) => store.get(localMediaUrisAtom).get(url),
    onReachabilityChange: (isReachable) => store.set(isOnlineAtom, isReachable),
  });
  const database = await openDatabase(await adapters.openSqlConnection());

  return { adapters, api, database, queryClient: createQueryClient(reportError), store, reportError };
}
