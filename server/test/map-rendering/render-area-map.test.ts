import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Command } from "commander";
import { expect, it, onTestFinished, vi } from "vitest";
import { registerRenderMapCommand } from "../../src/cli/commands/render-map.ts";
import { buildBoundary, buildLine, buildPolygon, buildRing } from "./builders.ts";

const RING = buildRing(100, 100, 200, 200);
const AREA_FILES = {
  "boundary.geojson": buildBoundary(),
  "map-features.geojson": buildPolygon({ kind: "park" }, RING),
};

function createDirectory(files) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "waytale-map-"));
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    fs.writeFileSync(path.join(directory, name), JSON.stringify(content));
  }
  return directory;
}

async function runRenderMap(directory) {
  vi.spyOn(console, "log").mockReturnValue();
  const program = new Command();
  registerRenderMapCommand(program);
  await program.parseAsync(["render-map", directory], { from: "user" });
}

function readJson(directory, name) {
  return JSON.parse(fs.readFileSync(path.join(directory, name), "utf8"));
}

it("writes bounds with a margin of a quarter of the boundary's longer side", async () => {
  const directory = createDirectory(AREA_FILES);

  await runRenderMap(directory);

  expect(readJson(directory, "overlay.json")).toEqual({
    swLat: 59.997752,
    swLng: 9.995503,
    neLat: 60.011242,
    neLng: 10.022484,
  });
});

it("limits the margin of a large area to 400 m", async () => {
  const directory = createDirectory({ ...AREA_FILES, "boundary.geojson": buildBoundary(4000) });

  await runRenderMap(directory);

  expect(readJson(directory, "overlay.json").swLat).toBe(59.996403);
});

it("renders each area of a catalog that has map features", async () => {
  const directory = createDirectory({
    "areas/garden/boundary.geojson": buildBoundary(),
    "areas/garden/map-features.geojson": buildPolygon({ kind: "garden" }, RING),
    "areas/painted/boundary.geojson": buildBoundary(),
    "areas/park/Boundary.GeoJSON": buildBoundary(),
    "areas/park/map-features.geojson": buildPolygon({ Kind: " Park" }, RING),
  });

  await runRenderMap(directory);

  expect(fs.globSync("areas/*/overlay.jpg", { cwd: directory }).sort()).toEqual([
    "areas/garden/overlay.jpg",
    "areas/park/overlay.jpg",
  ]);
});

it.each([
  [
    buildPolygon({ kind: "lawn" }, RING),
    /features\[0\]\.properties\.kind of a Polygon must be one of .*received "lawn"/,
  ],
  [buildLine({ kind: "water" }, [0, 0], [9, 9]), /kind of a LineString must be one of .*received "water"/],
  [buildPolygon({ kind: "building", roof: "pink" }, RING), /roof must be one of .*received "pink"/],
])("names the field of invalid map feature %#", async (feature, message) => {
  const directory = createDirectory({ ...AREA_FILES, "map-features.geojson": feature });

  await expect(runRenderMap(directory)).rejects.toThrow(message);
});

it.each([0, 300_000])("refuses a boundary that is %i m wide", async (sideM) => {
  const directory = createDirectory({ ...AREA_FILES, "boundary.geojson": buildBoundary(sideM) });

  await expect(runRenderMap(directory)).rejects.toThrow(/boundary\.geojson: .*must (span|have)/);
});

it("reads paths.json, as the importer does", async () => {
  const directory = createDirectory({ ...AREA_FILES, "paths.json": buildLine({}, [0, 0], [9, 9]) });

  await expect(runRenderMap(directory)).rejects.toThrow("paths.json: features[0].properties.highway is required");
});

it("names a missing file", async () => {
  const directory = createDirectory({ "boundary.geojson": buildBoundary() });

  await expect(runRenderMap(directory)).rejects.toThrow("map-features.geojson: file is missing");
});

it("keeps the previous overlay when the input is invalid", async () => {
  const directory = createDirectory({ ...AREA_FILES, "paths.geojson": [], "overlay.jpg": "previous" });

  await expect(runRenderMap(directory)).rejects.toThrow("paths.geojson");

  expect(readJson(directory, "overlay.jpg")).toBe("previous");
});
