import fs from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import generateTypes, { astToString } from "openapi-typescript";
import { buildApp } from "../src/app.ts";
import { createDatabaseClient } from "../src/database/connection.ts";
import { OperatorError, runEntryPoint } from "../src/operator-error.ts";
import { parseDevelopmentConfig } from "../dev/development-config.ts";

const OPENAPI_PATH = path.join(import.meta.dirname, "..", "openapi.json");
const APP_TYPES_PATH = path.join(import.meta.dirname, "..", "..", "src", "api", "schema.d.ts");
const APP_TYPES_HEADER = "// Generated from server/openapi.json by `npm run generate-api`. Do not edit.\n";

async function generateOpenApiDocument(): Promise<string> {
  const config = parseDevelopmentConfig({ LOG_LEVEL: "silent" });
  await using database = createDatabaseClient(config.DATABASE_URL);
  await using app = await buildApp({ config, database, mailer: { sendMail: () => Promise.resolve() } });
  await app.ready();
  return `${JSON.stringify(app.swagger(), null, 2)}\n`;
}

async function assertFileContent(filePath: string, expectedContent: string): Promise<void> {
  if ((await fs.readFile(filePath, "utf8")) === expectedContent) return;
  throw new OperatorError(`${filePath} is out of date. Run \`npm run generate-api\`.`);
}

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { check: { type: "boolean" } } });
  const document = await generateOpenApiDocument();
  const appTypes = APP_TYPES_HEADER + astToString(await generateTypes(document));

  const handleFile = values.check ? assertFileContent : fs.writeFile;
  await handleFile(OPENAPI_PATH, document);
  await handleFile(APP_TYPES_PATH, appTypes);
});
