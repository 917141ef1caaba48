import type { App, AppDependencies } from "../../app-types.ts";
import { buildCatalogSnapshot, type CatalogSnapshot } from "./catalog-snapshot.ts";
import { getCatalogVersion, loadCatalogListings } from "./repository.ts";

export interface CatalogCache {
  getSnapshot: () => Promise<CatalogSnapshot>;
}

/**
 * Polls the catalog version, and serves the previous snapshot while the next one loads. With a
 * `CATALOG_REFRESH_INTERVAL_MS` of 0, each caller instead waits for the current version.
 */
export function createCatalogCache(app: App, { config, database }: AppDependencies): CatalogCache {
  const isPolling = config.CATALOG_REFRESH_INTERVAL_MS > 0;
  let snapshot: CatalogSnapshot | undefined;
  let pendingRefresh: Promise<CatalogSnapshot> | undefined;

  async function loadCurrentSnapshot(): Promise<CatalogSnapshot> {
    const version = await getCatalogVersion(database);
    if (snapshot?.version !== version) snapshot = await buildCatalogSnapshot(await loadCatalogListings(database));
    return snapshot;
  }

  /** Concurrent callers share one load. */
  function refreshSnapshot(): Promise<CatalogSnapshot> {
    pendingRefresh ??= loadCurrentSnapshot().finally(() => (pendingRefresh = undefined));
    return pendingRefresh;
  }

  // Builds the indexes ahead of the first request.
  app.addHook("onListen", async () => {
    await refreshSnapshot();
  });

  if (isPolling) {
    const timer = setInterval(() => {
      refreshSnapshot().catch((error: unknown) => app.log.error({ err: error }, "Catalog refresh failed"));
    }, config.CATALOG_REFRESH_INTERVAL_MS).unref();
    app.addHook("onClose", () => clearInterval(timer));
  }

  return { getSnapshot: () => (snapshot && isPolling ? Promise.resolve(snapshot) : refreshSnapshot()) };
}
