// URLs and error messages can hold coordinates, tokens, sign-in codes and email addresses, so neither is logged.
// A request is logged by its route pattern, and an error by its type, code and stack frames.
import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from "fastify";
import type { AppDependencies } from "../app-types.ts";

const STACK_FRAME_PATTERN = /^ {4}at .*$/gm;

interface SerializedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: "[redacted]", stack: "" };

  const stackFrames = error.stack?.replace(error.message, "").match(STACK_FRAME_PATTERN) ?? [];
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    message: "[redacted]",
    stack: stackFrames.join("\n"),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Replaces Fastify's request log lines with one line per response. */
class RouteLogController extends LogController {
  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) request.log.error({ ...fields, err: error }, "Response failed");
    else request.log.info(fields, "Request completed");
  }

  override headersAlreadySent(_: unknown, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, "Reply was already sent");
  }
}

export function createLoggingOptions({
  config,
  logStream,
}: AppDependencies): Pick<FastifyServerOptions, "logger" | "logController"> {
  return {
    logController: new RouteLogController({ disableRequestLogging: true }),
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      serializers: { err: serializeError },
      hooks: {
        // Without a message argument, pino uses the message of the logged error.
        logMethod(args, method) {
          const [firstArgument, message] = args;
          const lacksMessage = typeof firstArgument === "object" && message === undefined;
          method.apply(this, lacksMessage ? [firstArgument, ""] : args);
        },
      },
    },
  };
}
