import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  apple_token_invalid: 400,
  unauthorized: 401,
  account_deleted: 401,
  payment_rejected: 402,
  account_required: 403,
  content_locked: 403,
  media_url_invalid: 403,
  not_found: 404,
  trip_changed: 409,
  trip_limit_reached: 409,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  route_not_covered: 422,
  rate_limited: 429,
  too_many_attempts: 429,
  internal_error: 500,
  service_unavailable: 503,
  apple_unavailable: 503,
  mail_unavailable: 503,
  purchases_unavailable: 503,
  routing_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({ code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]), message: z.string() })
  .meta({ id: "ErrorResponse" });

/** A refusal that is sent to the client. `message` is for developers; the app selects its text by `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}
