import { CREATE_DOCUMENTS } from "./create-documents";
import { CREATE_PENDING_RECEIPTS } from "./create-pending-receipts";

/** Append only: `PRAGMA user_version` holds the number of migrations that a database has had. */
export const MIGRATIONS: string[] = [CREATE_DOCUMENTS, CREATE_PENDING_RECEIPTS];
