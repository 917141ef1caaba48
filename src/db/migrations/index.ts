import { CREATE_DOCUMENTS } from "./create-documents";
import { CREATE_DOWNLOADS } from "./create-downloads";
import { CREATE_DRIVE_TABLES } from "./create-drive-tables";
import { CREATE_PENDING_RECEIPTS } from "./create-pending-receipts";
import { CREATE_PLAY_HISTORY } from "./create-play-history";
import { CREATE_TRIP_TABLES } from "./create-trip-tables";

/** Append only: `PRAGMA user_version` holds the number of migrations that a database has had. */
export const MIGRATIONS: string[] = [
  CREATE_DOCUMENTS,
  CREATE_PENDING_RECEIPTS,
  CREATE_PLAY_HISTORY,
  CREATE_DRIVE_TABLES,
  CREATE_DOWNLOADS,
  CREATE_TRIP_TABLES,
];
