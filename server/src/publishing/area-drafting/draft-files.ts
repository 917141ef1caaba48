import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import type { Feature } from "geojson";
import sharp from "sharp";
import { OperatorError } from "../../operator-error.ts";
import { listDirectory, listSubdirectory, type DirectoryEntry } from "../catalog-files/directory.ts";
import { renderAreaMap } from "../map-rendering/render-area-map.ts";
import { formatAreaYaml } from "./area-yaml.ts";
import type { AreaDraft } from "./build-area-draft.ts";

const DRAFT_FILE_STEMS = ["area", "boundary", "paths", "map-features", "overlay"];
const COVER_SIZE = { width: 1200, height: 900 };

function listExistingEntries(directory: string): DirectoryEntry[] {
  return existsSync(directory) ? listDirectory(directory) : [];
}

/** The directory may already hold narration, images and the file given as `boundaryFile`. */
export function assertNoDraftFiles(outputDirectory: string, boundaryFile: string | undefined): void {
  const conflictingNames = listExistingEntries(outputDirectory)
    .filter((entry) => DRAFT_FILE_STEMS.includes(entry.stem))
    .filter((entry) => entry.stem !== "boundary" || path.resolve(entry.path) !== path.resolve(boundaryFile ?? ""))
    .map((entry) => path.basename(entry.path));
  if (conflictingNames.length === 0) return;
  throw new OperatorError(
    `--output-directory ${outputDirectory} already holds ${conflictingNames.join(", ")}. Nothing was written; choose another directory.`,
  );
}

/** One feature a line, so that an author's edit is a small diff. */
function formatFeatureCollection(features: Feature[]): string {
  const lines = features.map((feature) => JSON.stringify(feature));
  return `{"type":"FeatureCollection","features":[\n${lines.join(",\n")}\n]}\n`;
}

export async function writeDraftFiles(draft: AreaDraft, mapFeatures: Feature[], directory: string): Promise<void> {
  const boundary: Feature = { type: "Feature", properties: {}, geometry: draft.boundary.geometry };
  await fs.mkdir(path.join(directory, "images"), { recursive: true });
  await fs.writeFile(path.join(directory, "area.yaml"), formatAreaYaml(draft));
  await fs.writeFile(path.join(directory, "boundary.geojson"), formatFeatureCollection([boundary]));
  await fs.writeFile(path.join(directory, "paths.geojson"), formatFeatureCollection(draft.paths));
  await fs.writeFile(path.join(directory, "map-features.geojson"), formatFeatureCollection(mapFeatures));

  await renderAreaMap(directory);
  await sharp(path.join(directory, "overlay.jpg"))
    .resize(COVER_SIZE)
    .toFile(path.join(directory, "images", "cover.jpg"));
}

/** Adds the files of `draftDirectory` to `outputDirectory`, and replaces none. */
export async function copyDraftFiles(draftDirectory: string, outputDirectory: string): Promise<void> {
  const images = listSubdirectory(listExistingEntries(outputDirectory), "images");
  if (images.some((entry) => entry.stem === "cover")) {
    await fs.rm(path.join(draftDirectory, "images"), { recursive: true });
  }
  await fs.cp(draftDirectory, outputDirectory, { recursive: true, force: false });
}
