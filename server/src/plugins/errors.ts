import type { FastifyError } from "fastify";
import { ApiError } from "../api-error.ts";
import type { App } from "../app-types.ts";

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) return new ApiError("payload_too_large", error.message);
  if (statusCode === 416) return new ApiError("range_not_satisfiable", error.message);
  if (statusCode === 429) return new ApiError("rate_limited", error.message);
  if (statusCode < 500) return new ApiError("invalid_request", error.message);
  return new ApiError("internal_error", "Internal server error");
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode, code, message } = convertToApiError(error);
    if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
    return reply.code(statusCode).send({ code, message });
  });

  app.setNotFoundHandler(() => {
    throw new ApiError("not_found", "No route matches the request method and path");
  });
}
