import { parseStorageConfig } from "../config.ts";
import { connectMigratedDatabase } from "../database/migrator.ts";
import type { CatalogStorage } from "../publishing/catalog-store/publication.ts";

/** The storage that `DATABASE_URL` and `DATA_DIRECTORY` name. Disposing it closes the database. */
export async function openStorage(): Promise<CatalogStorage & AsyncDisposable> {
  const config = parseStorageConfig(process.env);
  const database = await connectMigratedDatabase(config.DATABASE_URL);
  return { database, dataDirectory: config.DATA_DIRECTORY, [Symbol.asyncDispose]: () => database.destroy() };
}
