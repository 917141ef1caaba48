import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import type { Database } from "../../database/connection.ts";
import { pruneDirectory } from "../../files/prune-directory.ts";
import { runPublication, type CatalogStorage } from "../catalog-store/publication.ts";
import { republishAreas } from "../catalog-store/publish-catalog.ts";
import { publishTiles, type TileStatus } from "../routing-tiles/tile-builder.ts";
import { prepareExtract } from "./extract-file.ts";
import {
  getExtractDirectory,
  getExtractPath,
  mergeExtracts,
  selectCurrentExtracts,
  storeExtract,
  type StoredExtract,
} from "./extract-store.ts";
import { listFacilityCoverage, selectAffectedBoxes } from "./facility-coverage.ts";
import { importFeatures, type FeatureImport } from "./feature-import.ts";

type ProgressReporter = (message: string) => void;

interface OsmImport {
  /** One entry for each of the files. */
  files: (FeatureImport & { filePath: string; extractId: string })[];
  tileStatus: TileStatus;
}

async function deleteExtract(database: Database, extractId: string): Promise<void> {
  await database.deleteFrom("places").where("source", "=", "osm").where("collectionId", "=", extractId).execute();
  await database.deleteFrom("osmFacilities").where("collectionId", "=", extractId).execute();
  await database.deleteFrom("osmExtracts").where("id", "=", extractId).execute();
}

/** `extracts` are the previous ones followed by the new ones. */
async function publishCurrentExtracts(storage: CatalogStorage, extracts: StoredExtract[]): Promise<TileStatus> {
  const { database, dataDirectory } = storage;
  const getPaths = (ids: string[]): string[] => ids.map((id) => getExtractPath(dataDirectory, id));
  const ids = extracts.map(({ id }) => id);
  const currentIds = selectCurrentExtracts(extracts).map(({ id }) => id);

  for (const id of ids) {
    if (!currentIds.includes(id)) await deleteExtract(database, id);
  }
  // The file of a replaced extract stays until the next import, since this one may still roll back.
  await pruneDirectory(getExtractDirectory(dataDirectory), getPaths(ids));

  return publishTiles(storage, {
    name: "osm",
    contentHashes: currentIds,
    writeOsmFile: (workDirectory) => mergeExtracts(getPaths(currentIds), workDirectory),
  });
}

async function publishExtracts(
  storage: CatalogStorage,
  filePaths: string[],
  reportProgress: ProgressReporter,
): Promise<OsmImport> {
  const { database, dataDirectory } = storage;
  await using workDirectory = await fs.mkdtempDisposable(path.join(os.tmpdir(), "waytale-osm-"));
  const extracts = await database.selectFrom("osmExtracts").selectAll().execute();

  const files: OsmImport["files"] = [];
  for (const [index, filePath] of filePaths.entries()) {
    reportProgress(`[${index + 1}/${filePaths.length}] Reading ${filePath}`);
    const input = await prepareExtract(filePath, workDirectory.path);
    const extract = await storeExtract(dataDirectory, input);
    await database.replaceInto("osmExtracts").values(extract).execute();
    extracts.push(extract);

    const result = await importFeatures(database, { id: extract.id, filePath: input.filePath }, workDirectory.path);
    files.push({ ...result, filePath, extractId: extract.id });
  }

  reportProgress("Building routing tiles");
  return { files, tileStatus: await publishCurrentExtracts(storage, extracts) };
}

/** Publishes the places, facilities and routing tiles of all of `filePaths`, or of none. */
export function importOsm(
  storage: CatalogStorage,
  filePaths: string[],
  reportProgress: ProgressReporter = () => undefined,
): Promise<OsmImport & { changedAreaCount: number }> {
  return runPublication(storage, async (publication) => {
    const previousCoverage = await listFacilityCoverage(publication.database);
    const result = await publishExtracts(publication, filePaths, reportProgress);

    reportProgress("Adding facilities to areas");
    const extractIds = result.files.map((file) => file.extractId);
    const boxes = selectAffectedBoxes(previousCoverage, await listFacilityCoverage(publication.database), extractIds);
    return { ...result, changedAreaCount: await republishAreas(publication, boxes) };
  });
}
