import { callbackify, promisify } from "node:util";
import type { MysqlPool, MysqlPoolConnection } from "kysely";
import type { Pool, PoolConnection, ResultSetHeader } from "mysql2";
import pTimeout from "p-timeout";
import { QUERY_TIMEOUT_ERROR_CODE } from "./errors.ts";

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
  const getConnection = promisify(pool.getConnection.bind(pool));

  async function acquireConnection(): Promise<MysqlPoolConnection> {
    const pendingConnection = getConnection();
    try {
      return applyQueryTimeout(await pTimeout(pendingConnection, { milliseconds: timeoutMs }), timeoutMs);
    } catch (error) {
      // The pool cannot cancel a queued request, so a connection that arrives after the timeout is released.
      pendingConnection.then((connection) => connection.release()).catch(() => undefined);
      throw error;
    }
  }

  return { getConnection: callbackify(acquireConnection), end: (callback) => pool.end(callback) };
}
