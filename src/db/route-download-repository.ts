import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { PendingRouteDownload, RouteDownload } from "@/domain/trip/route-download";
import { selectJsonValues } from "./json-rows";

interface RouteDownloadRepository {
  listDownloads: () => Promise<RouteDownload[]>;
  /** The ids of downloaded trips that no owner has any longer. */
  listOrphanedTripIds: () => Promise<string[]>;
  listPendingDownloads: () => Promise<PendingRouteDownload[]>;
  writePendingDownload: (pendingDownload: PendingRouteDownload) => Promise<void>;
  /** Keeps the row, so that `listOrphanedTripIds` finds the files of a download that failed. */
  clearPendingDownload: (tripId: string) => Promise<void>;
  /** Also clears the trip's pending download. */
  writeDownload: (download: RouteDownload) => Promise<void>;
  deleteDownload: (tripId: string) => Promise<void>;
}

export function createRouteDownloadRepository(connection: SqlConnection): RouteDownloadRepository {
  return {
    listDownloads: () => selectJsonValues(connection, "SELECT json FROM route_downloads WHERE json IS NOT NULL"),
    async listOrphanedTripIds() {
      const rows = await connection.getAllAsync<{ tripId: string }>(
        "SELECT trip_id AS tripId FROM route_downloads WHERE trip_id NOT IN (SELECT id FROM trips WHERE json IS NOT NULL)",
        [],
      );
      return rows.map((row) => row.tripId);
    },
    listPendingDownloads: () =>
      selectJsonValues(connection, "SELECT pending_json AS json FROM route_downloads WHERE pending_json IS NOT NULL"),
    async writePendingDownload(pendingDownload) {
      await connection.runAsync(
        `INSERT INTO route_downloads (trip_id, pending_json) VALUES (?, ?)
         ON CONFLICT (trip_id) DO UPDATE SET pending_json = excluded.pending_json`,
        [pendingDownload.tripId, JSON.stringify(pendingDownload)],
      );
    },
    async clearPendingDownload(tripId) {
      await connection.runAsync("UPDATE route_downloads SET pending_json = NULL WHERE trip_id = ?", [tripId]);
    },
    async writeDownload(download) {
      const statement = "INSERT OR REPLACE INTO route_downloads (trip_id, json) VALUES (?, ?)";
      await connection.runAsync(statement, [download.tripId, JSON.stringify(download)]);
    },
    async deleteDownload(tripId) {
      await connection.runAsync("DELETE FROM route_downloads WHERE trip_id = ?", [tripId]);
    },
  };
}
