import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { getFileSha256 } from "../../files/content-addressed-file.ts";
import type { Bounds } from "../../geo/bounds.ts";
import { removeOldVersions, type Extract } from "./extract-file.ts";
import { runOsmium } from "./osmium.ts";

/** Two extracts are editions of one region when their boxes have this share of the larger one in common. */
const SAME_REGION_OVERLAP = 0.98;

export interface StoredExtract extends Bounds {
  id: string;
}

export function getExtractDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, "routing", "extracts");
}

export function getExtractPath(dataDirectory: string, extractId: string): string {
  return path.join(getExtractDirectory(dataDirectory), `${extractId}.osm.pbf`);
}

/** Keeps a copy of the extract, since the tiles of every region are rebuilt together. */
export async function storeExtract(dataDirectory: string, { filePath, bounds }: Extract): Promise<StoredExtract> {
  const id = await getFileSha256(filePath);
  const storedPath = getExtractPath(dataDirectory, id);
  if (!existsSync(storedPath)) {
    const partialPath = `${storedPath}.partial`;
    await fs.mkdir(getExtractDirectory(dataDirectory), { recursive: true });
    await runOsmium("cat", filePath, ["--output", partialPath, "--output-format", "pbf", "--overwrite"]);
    await fs.rename(partialPath, storedPath);
  }
  return { id, ...bounds };
}

function getBoxArea({ swLat, swLng, neLat, neLng }: Bounds): number {
  return Math.max(0, neLat - swLat) * Math.max(0, neLng - swLng);
}

function isSameRegion(first: Bounds, second: Bounds): boolean {
  const commonArea = getBoxArea({
    swLat: Math.max(first.swLat, second.swLat),
    swLng: Math.max(first.swLng, second.swLng),
    neLat: Math.min(first.neLat, second.neLat),
    neLng: Math.min(first.neLng, second.neLng),
  });
  return commonArea > SAME_REGION_OVERLAP * Math.max(getBoxArea(first), getBoxArea(second));
}

/** `extracts` are in import order. The last one of each region is current, whatever the files were named. */
export function selectCurrentExtracts(extracts: StoredExtract[]): StoredExtract[] {
  return extracts.filter((extract, index) =>
    extracts.slice(index + 1).every((later) => later.id !== extract.id && !isSameRegion(extract, later)),
  );
}

/** Returns the path of a file with the newest version of each object: Valhalla cannot read overlapping files. */
export async function mergeExtracts(filePaths: string[], workDirectory: string): Promise<string> {
  const [firstPath = "", ...otherPaths] = filePaths;
  if (otherPaths.length === 0) return firstPath;

  const historyPath = path.join(workDirectory, "merged.osh.pbf");
  await runOsmium("merge", firstPath, [...otherPaths, "--with-history", "--output", historyPath]);
  return removeOldVersions(historyPath, workDirectory);
}
