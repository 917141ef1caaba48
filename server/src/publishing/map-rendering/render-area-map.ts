import fs from "node:fs/promises";
import path from "node:path";
import { bbox } from "@turf/bbox";
import type { Polygon } from "geojson";
import { CatalogFileError } from "../catalog-files/catalog-file-error.ts";
import {
  findFile,
  findRequiredFile,
  GEOJSON_EXTENSIONS,
  listDirectory,
  listSubdirectory,
} from "../catalog-files/directory.ts";
import { readBoundaryFile, readLineFile } from "../catalog-files/geojson-file.ts";
import { readMapFeatureFile } from "./map-features.ts";
import { renderMapImage } from "./render-map-image.ts";

const MIN_BOUNDARY_SPAN_DEG = 0.0001;
const MAX_BOUNDARY_SPAN_DEG = 2;
const MAX_MERCATOR_LAT = 85;

function findGeoJsonFile(directory: string, stem: string): string | undefined {
  return findFile(listDirectory(directory), stem, GEOJSON_EXTENSIONS);
}

function requireGeoJsonFile(directory: string, stem: string): string {
  return findRequiredFile(listDirectory(directory), path.join(directory, `${stem}.geojson`), GEOJSON_EXTENSIONS);
}

async function readDrawableBoundary(filePath: string): Promise<Polygon> {
  const boundary = await readBoundaryFile(filePath);
  const [west, south, east, north] = bbox(boundary);
  const spanDeg = Math.max(east - west, north - south);
  if (spanDeg < MIN_BOUNDARY_SPAN_DEG || spanDeg > MAX_BOUNDARY_SPAN_DEG) {
    const range = `${MIN_BOUNDARY_SPAN_DEG} and ${MAX_BOUNDARY_SPAN_DEG}`;
    throw new CatalogFileError(
      filePath,
      `coordinates must span between ${range} degrees, received ${spanDeg.toFixed(5)}`,
    );
  }
  const maxLat = Math.max(north, -south);
  if (maxLat > MAX_MERCATOR_LAT) {
    throw new CatalogFileError(
      filePath,
      `latitudes must be within ${MAX_MERCATOR_LAT} degrees of the equator, received ${maxLat}`,
    );
  }
  return boundary;
}

/** Returns `directory` itself if it is an area or, if it is a catalog, those of its areas that have map features. */
export function findMapDirectories(directory: string): string[] {
  const areas = listSubdirectory(listDirectory(directory), "areas").filter((entry) => entry.isDirectory);
  if (areas.length === 0) return [directory];
  const mapDirectories = areas.map((area) => area.path).filter((area) => findGeoJsonFile(area, "map-features"));
  if (mapDirectories.length === 0) throw new CatalogFileError(directory, "no area has a map-features.geojson");
  return mapDirectories;
}

/** Writes overlay.jpg and overlay.json. Invalid input leaves the existing files unchanged. */
export async function renderAreaMap(areaDirectory: string): Promise<void> {
  const boundary = await readDrawableBoundary(requireGeoJsonFile(areaDirectory, "boundary"));
  const features = await readMapFeatureFile(requireGeoJsonFile(areaDirectory, "map-features"));
  const pathsFile = findGeoJsonFile(areaDirectory, "paths");
  const paths = pathsFile === undefined ? [] : await readLineFile(pathsFile);

  const { jpeg, bounds } = await renderMapImage({ boundary, paths, features });
  await fs.writeFile(path.join(areaDirectory, "overlay.jpg"), jpeg);
  await fs.writeFile(path.join(areaDirectory, "overlay.json"), `${JSON.stringify(bounds, null, 2)}\n`);
}
