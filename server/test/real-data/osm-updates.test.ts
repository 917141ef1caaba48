// These extracts are generated, but importing them needs osmium.
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import path from "node:path";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { importOsm } from "../../src/publishing/osm-import/import-osm.ts";
import { buildPosition } from "../support/metric-grid.ts";
import { buildProcessEnvironment } from "../support/process-environment.ts";
import { getRealExtractPath } from "../support/real-data.ts";
import { buildArea, publishRecords } from "../support/record-builders.ts";
import { buildRouteUrl } from "../support/route-requests.ts";
import { createTestApp } from "../support/test-app.ts";

const CATALOG_COMMAND_PATH = path.join(import.meta.dirname, "../../src/cli/catalog.ts");
const PARK = buildArea({ id: "park", center: buildPosition(500, 200) });

let testApp;
beforeEach(async () => {
  testApp = await createTestApp();
});
afterEach(() => testApp.destroyApp());

function formatNode(id, x, y, tags = "") {
  const { lat, lng } = buildPosition(x, y);
  return `n${id} T${tags} x${lng} y${lat}`;
}

/** Every extract has the same file name, which must not make two regions one. */
async function writeExtract(oplLines) {
  const filePath = path.join(await fs.mkdtemp(path.join(testApp.dataDirectory, "input-")), "map.opl");
  await fs.writeFile(filePath, `${oplLines.join("\n")}\n`);
  return filePath;
}

/** A 2 km road with a hotel and toilets, 20 km east of the previous region. */
function buildRegion(regionIndex, { hotelName = `Hotel${regionIndex}`, hotelId = 4 } = {}) {
  const x = regionIndex * 20_000;
  const firstId = regionIndex * 10;
  return [
    formatNode(firstId + 1, x, 0),
    formatNode(firstId + 2, x + 2000, 0),
    formatNode(firstId + 3, x + 500, 200, "amenity=toilets"),
    formatNode(firstId + hotelId, x + 900, 100, `tourism=hotel,name=${hotelName}`),
    `w${firstId + 1} Thighway=primary Nn${firstId + 1},n${firstId + 2}`,
  ];
}

async function importLines(oplLines) {
  return importOsm(testApp, [await writeExtract(oplLines)]);
}

async function getServedState() {
  const hotels = await testApp.database.selectFrom("places").select("nameJson").orderBy("lng").execute();
  const route = await testApp.app.inject(buildRouteUrl("100,0 1900,0"));
  return { hotelNames: hotels.map((hotel) => JSON.parse(hotel.nameJson).en), routeStatus: route.statusCode };
}

describe("import-osm", () => {
  it("keeps the first region when it imports a second", async () => {
    await importLines(buildRegion(0));

    await importLines(buildRegion(1));

    expect(await getServedState()).toEqual({ hotelNames: ["Hotel0", "Hotel1"], routeStatus: 200 });
  });

  it("drops a hotel that a newer extract of the region lacks", async () => {
    await importLines(buildRegion(0));

    await importLines(buildRegion(0, { hotelName: "Reopened", hotelId: 5 }));

    expect(await getServedState()).toEqual({ hotelNames: ["Reopened"], routeStatus: 200 });
  });

  it("changes nothing for the same extract", async () => {
    await publishRecords(testApp, { areas: [PARK] });
    await importLines(buildRegion(0));

    const result = await importLines(buildRegion(0));

    expect(result).toMatchObject({ changedAreaCount: 0, tileStatus: "unchanged" });
  });

  it("adds facilities to a published area", async () => {
    await publishRecords(testApp, { areas: [PARK] });

    await importLines(buildRegion(0));

    expect((await testApp.getJson("/areas/park")).facilities).toMatchObject([{ kind: "toilet", source: "osm" }]);
  });

  it("removes from an area a facility that a newer extract of the region lacks", async () => {
    await publishRecords(testApp, { areas: [PARK] });
    await importLines(buildRegion(0));

    await importLines(buildRegion(0).map((line) => line.replace("amenity=toilets", "amenity=bench")));

    expect((await testApp.getJson("/areas/park")).facilities).toEqual([]);
  });

  it("removes from an area a facility that has moved to another region", async () => {
    await publishRecords(testApp, { areas: [PARK] });
    await importLines(buildRegion(0));

    await importLines([formatNode(3, 20_100, 100, "amenity=toilets"), ...buildRegion(1)]);

    expect((await testApp.getJson("/areas/park")).facilities).toEqual([]);
  });

  it("does not republish an area of another region", async () => {
    await publishRecords(testApp, { areas: [PARK] });
    await importLines(buildRegion(0));
    await testApp.database.updateTable("areas").set({ recordHash: "outdated" }).execute();

    const result = await importLines(buildRegion(1));

    expect(result.changedAreaCount).toBe(0);
  });

  it("supplies facilities to an area that is published later", async () => {
    await importLines(buildRegion(0));

    await publishRecords(testApp, { areas: [PARK] });

    expect((await testApp.getJson("/areas/park")).facilities).toMatchObject([{ kind: "toilet", source: "osm" }]);
  });

  it("reads an unsorted extract", async () => {
    await importLines(buildRegion(0).toReversed());

    expect(await getServedState()).toEqual({ hotelNames: ["Hotel0"], routeStatus: 200 });
  });

  it("reads the newest of two versions of a hotel", async () => {
    await importLines([...buildRegion(0), `${formatNode(4, 900, 100, "tourism=hotel,name=Renamed")} v2`]);

    expect(await getServedState()).toEqual({ hotelNames: ["Renamed"], routeStatus: 200 });
  });

  it("reads an extract with no roads", async () => {
    await importLines(buildRegion(0).slice(0, -1));

    expect(await getServedState()).toEqual({ hotelNames: ["Hotel0"], routeStatus: 422 });
  });

  it("reads a name that contains a Unicode line separator", async () => {
    await importLines(buildRegion(0, { hotelName: "Sea%2028%View" }));

    expect((await getServedState()).hotelNames).toEqual(["Sea\u2028View"]);
  });

  it("publishes none of its files when one is truncated", async () => {
    await importLines(buildRegion(0));
    const truncatedPath = path.join(testApp.dataDirectory, "truncated.osm.pbf");
    await fs.writeFile(truncatedPath, (await fs.readFile(getRealExtractPath("monaco"))).subarray(0, 400_000));

    const importing = importOsm(testApp, [await writeExtract(buildRegion(1)), truncatedPath]);

    await expect(importing).rejects.toThrow("truncated.osm.pbf is truncated");
    expect(await getServedState()).toEqual({ hotelNames: ["Hotel0"], routeStatus: 200 });
  });

  it("leaves the previous places and tiles serving when it is killed", async () => {
    await importLines(buildRegion(0));
    const child = spawn(process.execPath, [CATALOG_COMMAND_PATH, "import-osm", getRealExtractPath("andorra")], {
      env: { ...process.env, ...buildProcessEnvironment(testApp), TMPDIR: testApp.dataDirectory },
      detached: true,
    });

    await child.stdout.find((output) => output.includes("Building routing tiles"));
    process.kill(-child.pid, "SIGKILL");
    await once(child, "close");

    expect(await getServedState()).toEqual({ hotelNames: ["Hotel0"], routeStatus: 200 });
  });
});
