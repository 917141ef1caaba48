import { CREATE_DOCUMENTS } from "./create-documents";

/** Append only: `PRAGMA user_version` holds the number of migrations that a database has had. */
export const MIGRATIONS: string[] = [CREATE_DOCUMENTS];
