import path from "node:path";
import type { Bounds } from "../../../geo/bounds.ts";
import { convertToPosition } from "../../../geo/coordinates.ts";
import type { Position } from "../../../schemas/position.ts";
import { CatalogFileError } from "../../catalog-files/catalog-file-error.ts";
import { findFile, findRequiredFile, GEOJSON_EXTENSIONS, listDirectory } from "../../catalog-files/directory.ts";
import { readBoundaryFile, readLineFile } from "../../catalog-files/geojson-file.ts";
import { readJsonFile } from "../../catalog-files/structured-file.ts";
import { readMapFeatureFile } from "../../map-rendering/map-features.ts";
import { buildPathNetwork, type OsmLine, type PathNetwork } from "../../path-network/path-network.ts";
import { overlayBoundsSchema } from "../definitions/area-definition.ts";
import { IMAGE_EXTENSIONS } from "../media/image-conversion.ts";
import type { ReadContext } from "./read-context.ts";

/** A part is undefined if its file is absent or invalid. */
export interface AreaMapSource {
  boundary: { path: string; ring: Position[] } | undefined;
  paths: { path: string; lines: OsmLine[]; network: PathNetwork } | undefined;
  overlay: { boundsPath: string; bounds: Bounds; imagePath: string } | undefined;
}

async function readBoundary(directory: string): Promise<AreaMapSource["boundary"]> {
  const filePath = findRequiredFile(
    listDirectory(directory),
    path.join(directory, "boundary.geojson"),
    GEOJSON_EXTENSIONS,
  );
  const [outerRing = []] = (await readBoundaryFile(filePath)).coordinates;
  return { path: filePath, ring: outerRing.map(convertToPosition) };
}

async function readPaths(directory: string): Promise<AreaMapSource["paths"]> {
  const filePath = findFile(listDirectory(directory), "paths", GEOJSON_EXTENSIONS);
  if (!filePath) return undefined;
  const lines = await readLineFile(filePath);
  return lines.length > 0 ? { path: filePath, lines, network: buildPathNetwork(lines) } : undefined;
}

async function readOverlay(directory: string, context: ReadContext): Promise<AreaMapSource["overlay"]> {
  const entries = listDirectory(directory);
  const imagePath = findFile(entries, "overlay", IMAGE_EXTENSIONS);
  const boundsPath = findFile(entries, "overlay", [".json"]);
  if (!imagePath && !boundsPath) return undefined;
  if (!imagePath || !boundsPath) {
    const missingPath = path.join(directory, imagePath ? "overlay.json" : "overlay.jpg");
    throw new CatalogFileError(missingPath, "file is missing; an overlay needs an image and its bounds");
  }

  await context.report.collect(() => context.validateImage(imagePath));
  return { boundsPath, bounds: await readJsonFile(boundsPath, overlayBoundsSchema), imagePath };
}

/** Only `render-map` uses the features. */
async function validateMapFeatures(directory: string): Promise<void> {
  const filePath = findFile(listDirectory(directory), "map-features", GEOJSON_EXTENSIONS);
  if (filePath) await readMapFeatureFile(filePath);
}

export async function readAreaMapSource(directory: string, context: ReadContext): Promise<AreaMapSource> {
  const { report } = context;
  await report.collect(() => validateMapFeatures(directory));
  return {
    boundary: await report.collect(() => readBoundary(directory)),
    paths: await report.collect(() => readPaths(directory)),
    overlay: await report.collect(() => readOverlay(directory, context)),
  };
}
