import { performance } from "node:perf_hooks";
import type { Database } from "../../database/connection.ts";
import { buildCatalogSnapshot, type CatalogSnapshot } from "./catalog-snapshot.ts";
import { getCatalogVersion, loadCatalogListings } from "./repository.ts";

export interface CatalogCache {
  getSnapshot: () => Promise<CatalogSnapshot>;
}

/** Compares its version with the database's at most once per `refreshIntervalMs`. Concurrent callers share a load. */
export function createCatalogCache(database: Database, refreshIntervalMs: number): CatalogCache {
  let snapshot: CatalogSnapshot | undefined;
  let pendingRefresh: Promise<CatalogSnapshot> | undefined;
  let nextRefreshAtMs = 0;

  async function refreshSnapshot(): Promise<CatalogSnapshot> {
    try {
      const version = await getCatalogVersion(database);
      if (snapshot?.version !== version) snapshot = buildCatalogSnapshot(await loadCatalogListings(database));
      nextRefreshAtMs = performance.now() + refreshIntervalMs;
      return snapshot;
    } finally {
      pendingRefresh = undefined;
    }
  }

  function getSnapshot(): Promise<CatalogSnapshot> {
    if (snapshot && performance.now() < nextRefreshAtMs) return Promise.resolve(snapshot);
    pendingRefresh ??= refreshSnapshot();
    return pendingRefresh;
  }

  return { getSnapshot };
}
