import path from "node:path";
import { connectDatabase } from "../src/database/connection.ts";
import { migrateDatabase } from "../src/database/migrator.ts";
import { runEntryPoint } from "../src/operator-error.ts";
import { importCatalog } from "../src/publishing/catalog-import/import-catalog.ts";
import { startServer } from "../src/start-server.ts";
import { createDatabase } from "./database-admin.ts";
import { parseDevelopmentConfig } from "./development-config.ts";
import { fakePaymentVerifier } from "./fake-payment-verifier.ts";
import { startSmtpInbox } from "./smtp-inbox.ts";

const SAMPLE_CATALOG_DIRECTORY = path.join(import.meta.dirname, "sample-catalog");

await runEntryPoint(async () => {
  const config = parseDevelopmentConfig(process.env);
  await createDatabase(config.DATABASE_URL);
  const database = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);

  console.log("Importing the sample catalog.");
  await importCatalog({ database, dataDirectory: config.DATA_DIRECTORY }, SAMPLE_CATALOG_DIRECTORY);

  const inbox = await startSmtpInbox({
    httpPort: Number(process.env.INBOX_PORT ?? 0),
    onMessage: ({ to, code }) => console.log(`Sign-in code for ${to}: ${String(code)}`),
  });
  const apiUrl = await startServer({ config, database, mailer: inbox.mailer, paymentVerifier: fakePaymentVerifier });
  console.log(`Mail inbox: ${inbox.httpUrl}/messages/latest?to=ADDRESS`);
  console.log(`API: ${apiUrl}`);
});
