import fs from "node:fs/promises";
import { afterAll, describe, expect, it } from "vitest";
import { getPackageDirectory } from "../../src/modules/packages/package-store.ts";
import { removeArea } from "../../src/publishing/catalog-store/remove-area.ts";
import { buildArea, publishRecords } from "../support/record-builders.ts";
import { runCommand } from "../support/run-command.ts";
import { createTestApp } from "../support/test-app.ts";
import { createTestUser } from "../support/test-users.ts";

const testApp = await createTestApp();
const { app, database, dataDirectory } = testApp;
afterAll(testApp.destroyApp);

function runRemoveArea(commandArguments, input = "") {
  return runCommand(testApp, ["catalog.ts", "remove-area", ...commandArguments], input);
}

describe("remove-area", () => {
  it("reports the users who unlocked the area before it asks", async () => {
    await publishRecords(testApp, { areas: [buildArea({ id: "sold" })] });
    for (const areaId of ["sold", "sold", "other"]) await createTestUser(app, database, { areaId });

    const { stdout } = runRemoveArea(["sold"], "n\n");

    expect(stdout).toBe("Users who have unlocked sold: 2.\nRemove sold? [y/N] ");
  });

  it("keeps the area and fails without a confirmation", async () => {
    await publishRecords(testApp, { areas: [buildArea({ id: "kept" })] });

    const { exitCode } = runRemoveArea(["kept"]);

    expect(exitCode).toBe(1);
    expect((await app.inject("/areas/kept")).statusCode).toBe(200);
  });

  it.each([
    ["the answer y", [], "y\n"],
    ["--yes", ["--yes"], ""],
  ])("removes the area after %s", async (_, options, input) => {
    await publishRecords(testApp, { areas: [buildArea({ id: "closed" })] });

    const { exitCode } = runRemoveArea(["closed", ...options], input);

    expect(exitCode).toBe(0);
    expect((await app.inject("/areas/closed")).statusCode).toBe(404);
  });

  it("removes the area's tracks", async () => {
    await publishRecords(testApp, { areas: [buildArea({ id: "ruin" })] });

    await removeArea(testApp, "ruin", async () => true);

    expect((await app.inject("/tracks/area.ruin.intro/playback")).statusCode).toBe(404);
  });

  it("removes the area's packages", async () => {
    await publishRecords(testApp, { areas: [buildArea({ id: "ruin" })] });

    await removeArea(testApp, "ruin", async () => true);

    expect(await fs.readdir(getPackageDirectory(dataDirectory, "ruin"))).toEqual([]);
  });

  it("names an unknown id", async () => {
    await expect(removeArea(testApp, "atlantis", async () => true)).rejects.toThrow(
      'No published area has id "atlantis".',
    );
  });
});
