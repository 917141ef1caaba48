import type { FastifyBaseLogger } from "fastify";
import type { App } from "../../app-types.ts";
import { deleteExpiredCredentials } from "../auth/repository.ts";
import { listPendingRevocations } from "./repository.ts";
import { type AccountDependencies, attemptAppleRevocation } from "./service.ts";

const MAINTENANCE_INTERVAL_MS = 3_600_000;

/** Idempotent, so every server instance can run it. */
export async function runAccountMaintenance(
  dependencies: AccountDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  await deleteExpiredCredentials(dependencies.database, new Date());
  for (const revocation of await listPendingRevocations(dependencies.database)) {
    await attemptAppleRevocation(dependencies, revocation, logger);
  }
}

export function scheduleAccountMaintenance(app: App, dependencies: AccountDependencies): void {
  const timer = setInterval(() => {
    runAccountMaintenance(dependencies, app.log).catch((error: unknown) => {
      app.log.error({ err: error }, "Account maintenance failed");
    });
  }, MAINTENANCE_INTERVAL_MS).unref();

  app.addHook("onClose", () => clearInterval(timer));
}
