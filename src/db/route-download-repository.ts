import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { RouteDownload } from "@/domain/trip/route-download";

interface RouteDownloadRepository {
  listDownloads: () => Promise<RouteDownload[]>;
  /** The ids of downloaded trips that no owner has any longer. */
  listOrphanedTripIds: () => Promise<string[]>;
  /** Lets `listOrphanedTripIds` find the files of a download that never finishes. */
  registerTrip: (tripId: string) => Promise<void>;
  writeDownload: (download: RouteDownload) => Promise<void>;
  deleteDownload: (tripId: string) => Promise<void>;
}

export function createRouteDownloadRepository(connection: SqlConnection): RouteDownloadRepository {
  return {
    async listDownloads() {
      const query = "SELECT json FROM route_downloads WHERE json IS NOT NULL";
      const rows = await connection.getAllAsync<{ json: string }>(query, []);
      return rows.map((row) => JSON.parse(row.json) as RouteDownload);
    },
    async listOrphanedTripIds() {
      const rows = await connection.getAllAsync<{ tripId: string }>(
        "SELECT trip_id AS tripId FROM route_downloads WHERE trip_id NOT IN (SELECT id FROM trips WHERE json IS NOT NULL)",
        [],
      );
      return rows.map((row) => row.tripId);
    },
    async registerTrip(tripId) {
      await connection.runAsync("INSERT OR IGNORE INTO route_downloads (trip_id) VALUES (?)", [tripId]);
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
