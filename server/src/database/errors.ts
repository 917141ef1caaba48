export const QUERY_TIMEOUT_ERROR_CODE = "PROTOCOL_SEQUENCE_TIMEOUT";

/** Failures that mysql2 does not mark as fatal, although a retry can succeed later. */
const TRANSIENT_ERROR_CODES = new Set([
  "ER_CON_COUNT_ERROR",
  "ER_CONNECTION_KILLED",
  "ER_LOCK_DEADLOCK",
  "ER_LOCK_WAIT_TIMEOUT",
  "ER_QUERY_INTERRUPTED",
  "ER_SERVER_SHUTDOWN",
  QUERY_TIMEOUT_ERROR_CODE,
]);

/** mysql2 sets `fatal` when a connection fails or is lost. `TimeoutError` ends the wait for a pooled one. */
export function isDatabaseUnavailableError(error: { name: string; code?: string; fatal?: boolean }): boolean {
  return error.fatal === true || error.name === "TimeoutError" || TRANSIENT_ERROR_CODES.has(error.code ?? "");
}
