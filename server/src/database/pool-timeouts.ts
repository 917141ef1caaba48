import { callbackify } from "node:util";
import type { MysqlPool, MysqlPoolConnection } from "kysely";
import type { Pool, PoolConnection, ResultSetHeader } from "mysql2";
import { QUERY_TIMEOUT_ERROR_CODE } from "./errors.ts";

function waitForConnection(pool: Pool, timeoutMs: number): Promise<PoolConnection> {
  return new Promise((resolve, reject) => {
    let isTimedOut = false;
    const timer = setTimeout(() => {
      isTimedOut = true;
      reject(new DOMException(`No pooled connection was available within ${timeoutMs} ms`, "TimeoutError"));
    }, timeoutMs);

    pool.getConnection((error, connection) => {
      clearTimeout(timer);
      if (error) reject(error);
      else if (isTimedOut) connection.release();
      else resolve(connection);
    });
  });
}

function applyQueryTimeout(connection: PoolConnection, timeoutMs: number): MysqlPoolConnection {
  return {
    config: connection.config,
    threadId: connection.threadId,
    connect: (callback) => connection.connect(callback),
    destroy: () => connection.destroy(),
    release: () => connection.release(),
    query: (sql, values: unknown[], callback) =>
      connection.query<ResultSetHeader>({ sql, values, timeout: timeoutMs }, (error, result) => {
        // mysql2 would queue later queries behind the unanswered one. Closing also rolls back an open transaction.
        if (error?.code === QUERY_TIMEOUT_ERROR_CODE) connection.destroy();
        callback?.(error, result);
      }),
  };
}

/** Limits the wait for a connection, and each query, to `timeoutMs`. The result cannot stream rows. */
export function applyPoolTimeouts(pool: Pool, timeoutMs: number): MysqlPool {
  async function acquireConnection(): Promise<MysqlPoolConnection> {
    return applyQueryTimeout(await waitForConnection(pool, timeoutMs), timeoutMs);
  }

  return { getConnection: callbackify(acquireConnection), end: (callback) => pool.end(callback) };
}
