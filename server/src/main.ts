import { parseProductionConfig } from "./config.ts";
import { connectMigratedDatabase } from "./database/migrator.ts";
import { createAppleClient } from "./modules/auth/apple-client.ts";
import { parseAppleConfig } from "./modules/auth/apple-config.ts";
import { createSmtpMailer } from "./modules/auth/mailer.ts";
import { runEntryPoint } from "./operator-error.ts";
import { startServer } from "./start-server.ts";

await runEntryPoint(async () => {
  const config = parseProductionConfig(process.env);
  const appleConfig = parseAppleConfig(process.env);
  const database = await connectMigratedDatabase(config.DATABASE_URL, { timeoutMs: config.DATABASE_TIMEOUT_MS });

  await startServer({
    config,
    database,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    appleClient: appleConfig && createAppleClient(appleConfig),
  });
});
