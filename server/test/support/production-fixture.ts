import { afterAll } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { publishPlanCatalog } from "./plan-catalog.ts";
import { spawnSharedServer } from "./server-process.ts";
import { createTestStorage } from "./test-storage.ts";

/** Runs the production entry point, with published plans and a local inbox, until the calling file's tests end. */
export async function startProductionFixture() {
  const storage = await createTestStorage();
  await publishPlanCatalog(storage);
  const inbox = await startSmtpInbox();
  const server = spawnSharedServer(storage, { SMTP_URL: inbox.smtpUrl });
  afterAll(async () => {
    await server.killServer();
    await inbox.close();
    await storage.destroyStorage();
  });
  return { storage, inbox, serverUrl: await server.waitForUrl() };
}
