import closeWithGrace from "close-with-grace";
import type { App, AppDependencies } from "./app-types.ts";
import { buildApp } from "./app.ts";
import type { ServerConfig } from "./config.ts";
import { OperatorError } from "./operator-error.ts";

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

async function listenOnConfiguredPort(app: App, { HOST, PORT }: ServerConfig): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${String(code)}). Free the port, or set HOST and PORT.`);
  }
}

/** Returns the server's address. On SIGTERM or SIGINT, requests in progress finish before the process exits. */
export async function startServer(dependencies: AppDependencies): Promise<string> {
  const app = await buildApp(dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, "Shutting down after an uncaught error");
    // `close` ends only the connections that are idle at that moment, and waits for the other keep-alive ones.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS).unref();
    await app.close();
    await dependencies.database.destroy();
  });

  return listenOnConfiguredPort(app, dependencies.config);
}
