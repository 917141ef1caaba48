import type { SqlConnection } from "@/adapters/database/sql-connection";
import { createSerialQueue } from "@/utils/serial-queue";
import { MIGRATIONS } from "./migrations";

export interface Database extends SqlConnection {
  /** `task` must query through its argument: a query on the database itself would wait for the transaction. */
  runTransaction: <Result>(task: (transaction: SqlConnection) => Promise<Result>) => Promise<Result>;
}

/** A transaction is a BEGIN on the only connection, so the queue keeps unrelated queries out of it. */
function serializeConnection(connection: SqlConnection): Database {
  const enqueueTask = createSerialQueue();
  return {
    execAsync: (source) => enqueueTask(() => connection.execAsync(source)),
    runAsync: (source, params) => enqueueTask(() => connection.runAsync(source, params)),
    getFirstAsync: (source, params) => enqueueTask(() => connection.getFirstAsync(source, params)),
    getAllAsync: (source, params) => enqueueTask(() => connection.getAllAsync(source, params)),
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.execAsync("BEGIN IMMEDIATE");
        try {
          const result = await task(connection);
          await connection.execAsync("COMMIT");
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has already rolled back, and ROLLBACK would hide `error`.
          await connection.execAsync("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}

async function migrateDatabase(transaction: SqlConnection): Promise<void> {
  const row = await transaction.getFirstAsync<{ user_version: number }>("PRAGMA user_version", []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;

  for (const migration of pendingMigrations) await transaction.execAsync(migration);
  await transaction.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000;");
  const database = serializeConnection(connection);
  await database.runTransaction(migrateDatabase);
  return database;
}
