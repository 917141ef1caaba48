import { once } from "node:events";
import http from "node:http";
import { afterAll, describe, expect, it } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/database-admin.ts";
import { runCommand } from "../support/run-command.ts";
import { spawnServer } from "../support/server-process.ts";
import { createTestStorage } from "../support/test-storage.ts";

const MIGRATION_MESSAGE_PATTERN = /^The database lacks the migrations 001-catalog.* Run `npm run migrate`\.\n$/;

const storage = await createTestStorage();
afterAll(storage.destroyStorage);

const unmigratedStorage = { ...storage, databaseUrl: `${storage.databaseUrl}_empty` };
await createDatabase(unmigratedStorage.databaseUrl);
afterAll(() => dropDatabase(unmigratedStorage.databaseUrl));

describe("the server exits with one line", () => {
  it("when its secrets are missing", async () => {
    const environment = {
      JWT_SECRET: undefined,
      MEDIA_URL_SECRET: undefined,
      SMTP_URL: undefined,
      MAIL_FROM: undefined,
    };

    const result = await spawnServer(storage, environment).waitForExit();

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Invalid configuration\. JWT_SECRET.*MEDIA_URL_SECRET.*SMTP_URL.*MAIL_FROM.*\n$/),
    });
  });

  it("when its port is in use", async () => {
    await using otherServer = http.createServer();
    await once(otherServer.listen(0, "127.0.0.1"), "listening");
    const { port } = otherServer.address();

    const result = await spawnServer(storage, { PORT: String(port) }).waitForExit();

    expect(result).toEqual({
      exitCode: 1,
      output: `Cannot listen on 127.0.0.1:${port} (EADDRINUSE). Free the port, or set HOST and PORT.\n`,
    });
  });

  it("when the database is not migrated", async () => {
    const result = await spawnServer(unmigratedStorage).waitForExit();

    expect(result).toEqual({ exitCode: 1, output: expect.stringMatching(MIGRATION_MESSAGE_PATTERN) });
  });
});

it.each([
  "catalog.ts import-catalog catalog",
  "catalog.ts import-osm monaco.osm.pbf",
  "catalog.ts remove-area park --yes",
  "grant-entitlement.ts --email ana@example.com --plan-id pass-7-day",
])("`%s` exits with one line when the database is not migrated", (commandLine) => {
  const result = runCommand(unmigratedStorage, commandLine.split(" "));

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(MIGRATION_MESSAGE_PATTERN) });
});
