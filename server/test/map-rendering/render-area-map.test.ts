import fs from "node:fs";
import path from "node:path";
import { Command } from "commander";
import { expect, it, vi } from "vitest";
import { registerRenderMapCommand } from "../../src/cli/commands/render-map.ts";
import { buildBoundary, buildLine, buildPolygon, buildRing } from "../support/map-builders.ts";
import { writeDirectory } from "../support/temporary-files.ts";

const RING = buildRing(100, 100, 200, 200);
const AREA_FILES = {
  "boundary.geojson": buildBoundary(),
  "map-features.geojson": buildPolygon({ kind: "park" }, RING),
};

async function runRenderMap(directory) {
  vi.spyOn(console, "log").mockReturnValue();
  const program = new Command();
  registerRenderMapCommand(program);
  await program.parseAsync(["render-map", directory], { from: "user" });
}

function readOverlayBounds(directory) {
  return JSON.parse(fs.readFileSync(path.join(directory, "overlay.json"), "utf8"));
}

it("writes bounds with a margin of a quarter of the boundary's longer side", async () => {
  const directory = writeDirectory(AREA_FILES);

  await runRenderMap(directory);

  expect(readOverlayBounds(directory)).toEqual({
    swLat: 59.997752,
    swLng: 9.995503,
    neLat: 60.011242,
    neLng: 10.022484,
  });
});

it("limits the margin of a large area to 400 m", async () => {
  const directory = writeDirectory({ ...AREA_FILES, "boundary.geojson": buildBoundary(4000) });

  await runRenderMap(directory);

  expect(readOverlayBounds(directory).swLat).toBe(59.996403);
});

it("renders each area of a catalog that has map features", async () => {
  const directory = writeDirectory({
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
  [buildLine("0,0 9,9", { kind: "water" }), /kind of a LineString must be one of .*received "water"/],
  [buildPolygon({ kind: "building", roof: "pink" }, RING), /roof must be one of .*received "pink"/],
])("names the field of invalid map feature %#", async (feature, message) => {
  const directory = writeDirectory({ ...AREA_FILES, "map-features.geojson": feature });

  await expect(runRenderMap(directory)).rejects.toThrow(message);
});

it.each([0, 300_000])("refuses a boundary that is %i m wide", async (sideM) => {
  const directory = writeDirectory({ ...AREA_FILES, "boundary.geojson": buildBoundary(sideM) });

  await expect(runRenderMap(directory)).rejects.toThrow("boundary.geojson: coordinates must span between");
});

it("reads paths.json, as the importer does", async () => {
  const directory = writeDirectory({ ...AREA_FILES, "paths.json": buildLine("0,0 9,9", {}) });

  await expect(runRenderMap(directory)).rejects.toThrow("paths.json: features[0].properties.highway is required");
});

it("names a missing file", async () => {
  const directory = writeDirectory({ "boundary.geojson": buildBoundary() });

  await expect(runRenderMap(directory)).rejects.toThrow("map-features.geojson: file is missing");
});

it("keeps the previous overlay when the input is invalid", async () => {
  const directory = writeDirectory({ ...AREA_FILES, "paths.geojson": [], "overlay.jpg": "previous" });

  await expect(runRenderMap(directory)).rejects.toThrow("paths.geojson");

  expect(fs.readFileSync(path.join(directory, "overlay.jpg"), "utf8")).toBe("previous");
});
