import type { Schemas } from "./types";

export type ErrorResponse = Schemas["ErrorResponse"];

/** The server answered and refused the request. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorResponse["code"];
  readonly status: number;

  constructor(status: number, { code, message }: ErrorResponse) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** No answer came from the API: no network, a timeout, or a captive portal's page in its place. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
}

/** True when `error` is an `ApiError` with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: ErrorResponse["code"][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
