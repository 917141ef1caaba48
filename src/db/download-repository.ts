import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { Area } from "@/api/types";
import type { PackageRecord } from "@/domain/download/download-state";
import { selectJsonValues } from "./json-rows";

export interface DownloadRecord extends PackageRecord {
  /** The installed package's copy or, before there is one, the copy from which the download was started. */
  area: Area;
}

interface DownloadRepository {
  /** In the order in which the downloads were started. */
  listRecords: () => Promise<DownloadRecord[]>;
  writeRecord: (record: DownloadRecord) => Promise<void>;
  deleteRecord: (areaId: string) => Promise<void>;
}

export function createDownloadRepository(connection: SqlConnection): DownloadRepository {
  return {
    listRecords: () => selectJsonValues(connection, "SELECT json FROM downloads ORDER BY rowid"),
    async writeRecord(record) {
      await connection.runAsync(
        "INSERT INTO downloads (area_id, json) VALUES (?, ?) ON CONFLICT (area_id) DO UPDATE SET json = excluded.json",
        [record.area.id, JSON.stringify(record)],
      );
    },
    async deleteRecord(areaId) {
      await connection.runAsync("DELETE FROM downloads WHERE area_id = ?", [areaId]);
    },
  };
}
