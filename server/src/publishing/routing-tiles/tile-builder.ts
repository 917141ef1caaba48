import { execFile } from "node:child_process";
import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { pruneDirectory } from "../../files/prune-directory.ts";
import { deleteTileSet, listTileSets, saveTileSet } from "../../modules/routing/repository.ts";
import type { TileSet } from "../../modules/routing/tables.ts";
import { createValhallaConfig, getTileDirectory, loadValhalla } from "../../modules/routing/valhalla.ts";
import { OperatorError } from "../../operator-error.ts";
import type { CatalogStorage } from "../catalog-store/publication.ts";

/** How the builder aborts on input without a routable way. The correct result is a directory without tiles. */
const NO_ROUTABLE_WAY_ERROR = "edge_shapes.bin: No such file";

/** `unavailable` means that Valhalla cannot run on this platform. */
export type TileStatus = "built" | "unchanged" | "unavailable";

interface TileInput {
  name: TileSet["name"];
  contentHashes: string[];
  /** Writes an OSM file in `workDirectory` and resolves to its path. */
  writeOsmFile: (workDirectory: string) => Promise<string>;
  /** Adds the tiles of the regions that the OSM file omits. */
  addUnchangedTiles?: (tileDirectory: string) => void;
}

export function getTileSet(name: TileSet["name"], contentHashes: string[]): TileSet {
  return { name, version: hash("sha256", contentHashes.toSorted().join()) };
}

/** Runs the binary itself, because the package's `valhalla` command exits with 0 when the builder aborts. */
async function runTileBuilder(osmFilePath: string, tileDirectory: string): Promise<void> {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve("@valhallajs/valhallajs"));
  const builderPath = path.join(packageDirectory, process.platform, process.arch, "valhalla_build_tiles");
  const configPath = `${tileDirectory}.json`;
  await fs.mkdir(tileDirectory);
  await fs.writeFile(configPath, JSON.stringify(createValhallaConfig(tileDirectory)));
  try {
    await promisify(execFile)(builderPath, ["--config", configPath, osmFilePath]);
  } catch (error) {
    if (String(error).includes(NO_ROUTABLE_WAY_ERROR)) return;
    throw new OperatorError(`Cannot build routing tiles; the previous ones still serve. ${String(error)}`);
  }
}

/** `tileDirectory` appears by a rename, so it is complete whenever it exists. */
async function buildTiles(input: TileInput, tileDirectory: string): Promise<void> {
  await fs.mkdir(path.dirname(tileDirectory), { recursive: true });
  await using workDirectory = await fs.mkdtempDisposable(`${tileDirectory}-`);
  const stagingDirectory = path.join(workDirectory.path, "tiles");
  await runTileBuilder(await input.writeOsmFile(workDirectory.path), stagingDirectory);
  input.addUnchangedTiles?.(stagingDirectory);
  await fs.rename(stagingDirectory, tileDirectory);
}

/** Call within a publication: servers switch to the new tiles when its transaction commits. */
export async function publishTiles({ database, dataDirectory }: CatalogStorage, input: TileInput): Promise<TileStatus> {
  if (input.contentHashes.length === 0) return (await deleteTileSet(database, input.name)) ? "built" : "unchanged";
  if (!(await loadValhalla())) return "unavailable";

  const tileSet = getTileSet(input.name, input.contentHashes);
  const tileDirectory = getTileDirectory(dataDirectory, tileSet);
  const isBuilt = existsSync(tileDirectory);
  if (!isBuilt) await buildTiles(input, tileDirectory);

  // The served version stays until the next import, since requests read it until the commit.
  const servedDirectories = (await listTileSets(database)).map((served) => getTileDirectory(dataDirectory, served));
  await pruneDirectory(path.dirname(tileDirectory), [tileDirectory, ...servedDirectories]);
  await saveTileSet(database, tileSet);
  return isBuilt && servedDirectories.includes(tileDirectory) ? "unchanged" : "built";
}
