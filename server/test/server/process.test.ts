import { once } from "node:events";
import http from "node:http";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/database-admin.ts";
import { spawnServer } from "../support/server-process.ts";
import { createTestStorage } from "../support/test-storage.ts";

const storage = await createTestStorage();
afterAll(storage.destroyStorage);

describe("the server process", () => {
  it("exits with one line when the port is in use", async () => {
    await using otherServer = http.createServer();
    await once(otherServer.listen(0, "127.0.0.1"), "listening");
    const { port } = otherServer.address();

    const result = await spawnServer(storage, { PORT: String(port) }).waitForExit();

    expect(result).toEqual({
      exitCode: 1,
      output: `Cannot listen on 127.0.0.1:${port} (EADDRINUSE). Free the port, or set HOST and PORT.\n`,
    });
  });

  it("exits with one line when the database is not migrated", async () => {
    const databaseUrl = `${storage.databaseUrl}_empty`;
    await createDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const result = await spawnServer({ ...storage, databaseUrl }).waitForExit();

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^.*001-catalog.* Run `npm run migrate`\.\n$/),
    });
  });
});
