import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError } from "../api-error.ts";
import type { App } from "../app-types.ts";
import { isDatabaseUnavailableError } from "../database/errors.ts";

/** `sendFile` puts the Content-Range of a 416 response in `headers`. */
type RequestError = FastifyError & { headers?: Record<string, string> };

function convertToApiError(error: RequestError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailableError(error)) return new ApiError("service_unavailable", "The database is unavailable");

  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) return new ApiError("payload_too_large", error.message);
  if (statusCode === 416) return new ApiError("range_not_satisfiable", error.message);
  if (statusCode === 429) return new ApiError("rate_limited", error.message);
  if (statusCode === 503) return new ApiError("service_unavailable", "The server is overloaded");
  if (statusCode < 500) return new ApiError("invalid_request", error.message);
  return new ApiError("internal_error", "Internal server error");
}

export function sendErrorResponse(error: RequestError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
  if (statusCode === 416) reply.headers(error.headers ?? {});
  reply.code(statusCode).send({ code, message });
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler(sendErrorResponse);

  app.setNotFoundHandler(() => {
    throw new ApiError("not_found", "No route or file matches the request method and path");
  });
}
