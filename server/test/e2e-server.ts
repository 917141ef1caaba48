// Runs the dev server on a temporary database for the app's end-to-end tests, and drops the database afterwards.
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { runEntryPoint } from "../src/operator-error.ts";
import { createTestStorage } from "./support/test-storage.ts";

const DEV_ENTRY_PATH = path.join(import.meta.dirname, "..", "dev", "main.ts");

await runEntryPoint(async () => {
  const { databaseUrl, dataDirectory, destroyStorage } = await createTestStorage();
  const server = spawn(process.execPath, [DEV_ENTRY_PATH], {
    env: { ...process.env, DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory },
    stdio: "inherit",
  });
  // Playwright signals the whole process group. This process outlives the server in order to clean up.
  process.on("SIGTERM", () => undefined);

  await once(server, "exit");
  await destroyStorage();
});
