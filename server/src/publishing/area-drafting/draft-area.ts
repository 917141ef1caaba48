import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { OperatorError } from "../../operator-error.ts";
import { getOverlayBounds } from "../map-rendering/overlay-bounds.ts";
import { prepareExtract } from "../osm-import/extract-file.ts";
import { buildAreaDraft, type AreaDraft } from "./build-area-draft.ts";
import { assertNoDraftFiles, copyDraftFiles, writeDraftFiles } from "./draft-files.ts";
import {
  assertBoundaryCovered,
  parseOsmId,
  readAuthoredBoundary,
  readFeatures,
  readOsmBoundary,
  type AreaBoundary,
} from "./draft-input.ts";
import { buildMapFeatures } from "./draft-map-features.ts";

export interface DraftOptions {
  /** Exactly one of `osmId` and `boundaryFile` is required. */
  osmId?: string;
  boundaryFile?: string;
  outputDirectory: string;
  maxSpotCount: number;
  cityId?: string;
}

function readBoundary(filePath: string, options: DraftOptions, workDirectory: string): Promise<AreaBoundary> {
  const { osmId, boundaryFile } = options;
  if (osmId && !boundaryFile) return readOsmBoundary(filePath, parseOsmId(osmId), workDirectory);
  if (boundaryFile && !osmId) return readAuthoredBoundary(boundaryFile);
  throw new OperatorError("Exactly one of --osm-id and --boundary-file is required.");
}

/** Writes an area directory from an extract. `outputDirectory` is untouched until every file is ready. */
export async function draftArea(
  extractPath: string,
  options: DraftOptions,
  reportProgress: (message: string) => void = () => undefined,
): Promise<AreaDraft> {
  const { outputDirectory } = options;
  assertNoDraftFiles(outputDirectory, options.boundaryFile);
  await using workDirectory = await fs.mkdtempDisposable(path.join(os.tmpdir(), "waytale-draft-"));

  reportProgress(`Reading ${extractPath}`);
  const { filePath, headerBounds } = await prepareExtract(extractPath, workDirectory.path);
  const boundary = await readBoundary(filePath, options, workDirectory.path);
  if (headerBounds) assertBoundaryCovered(boundary.geometry, headerBounds);

  reportProgress("Collecting the features around the boundary");
  const features = await readFeatures(filePath, getOverlayBounds(boundary.geometry), workDirectory.path);

  reportProgress("Planning spots and routes");
  const directoryName = path.basename(path.resolve(outputDirectory));
  const draft = buildAreaDraft(boundary, features, { ...options, directoryName });

  reportProgress("Rendering the map");
  const draftDirectory = path.join(workDirectory.path, "draft");
  await writeDraftFiles(draft, buildMapFeatures(draft, features), draftDirectory);
  await copyDraftFiles(draftDirectory, outputDirectory);
  return draft;
}
