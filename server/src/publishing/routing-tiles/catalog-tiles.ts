import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { sortBy, xorBy } from "es-toolkit";
import type { Database } from "../../database/connection.ts";
import { getBounds } from "../../geo/bounds.ts";
import { convertToPosition } from "../../geo/coordinates.ts";
import type { RoutingTables } from "../../modules/routing/tables.ts";
import { getTileDirectory } from "../../modules/routing/valhalla.ts";
import type { CatalogStorage } from "../catalog-store/publication.ts";
import type { OsmLine } from "../path-network/path-network.ts";
import { generateOsmXml } from "./osm-xml.ts";
import { getTileSet, publishTiles, type TileStatus } from "./tile-builder.ts";
import { findAffectedCells, linkTilesOutsideCells } from "./tile-cells.ts";

type StoredSource = Omit<RoutingTables["routingSources"], "linesJson">;

export interface RoutingSource {
  /** `areas/<id>` or `roads/<file>`. */
  id: string;
  kind: "paths" | "roads";
  /** An empty list removes the source. */
  lines: OsmLine[];
}

export function buildAreaRoutingSource(areaId: string, lines: OsmLine[]): RoutingSource {
  return { id: `areas/${areaId}`, kind: "paths", lines };
}

/** An area's paths are closed to cars, so that a drive to the area ends on a road. */
function restrictToWalkers(line: OsmLine): OsmLine {
  const { highway, surface, oneway } = line.properties;
  const properties = { highway, surface, oneway, "oneway:foot": oneway, foot: "yes", motor_vehicle: "no" };
  return { ...line, properties };
}

function listStoredSources(database: Database): Promise<StoredSource[]> {
  return database
    .selectFrom("routingSources")
    .select(["id", "contentHash", "swLat", "swLng", "neLat", "neLng"])
    .execute();
}

function getContentHash(source: StoredSource): string {
  return source.contentHash;
}

/** Returns every stored source, including those that `sources` does not name. */
async function saveSources(
  database: Database,
  sources: RoutingSource[],
  storedSources: StoredSource[],
): Promise<StoredSource[]> {
  const storedById = new Map(storedSources.map((source) => [source.id, source]));
  for (const { id, kind, lines } of sources) {
    const linesJson = JSON.stringify(kind === "paths" ? lines.map(restrictToWalkers) : lines);
    const contentHash = hash("sha256", linesJson);
    if (lines.length === 0) {
      await database.deleteFrom("routingSources").where("id", "=", id).execute();
      storedById.delete(id);
    } else if (storedById.get(id)?.contentHash !== contentHash) {
      const bounds = getBounds(lines.flatMap((line) => line.geometry.coordinates.map(convertToPosition)));
      await database
        .replaceInto("routingSources")
        .values({ id, contentHash, ...bounds, linesJson })
        .execute();
      storedById.set(id, { id, contentHash, ...bounds });
    }
  }
  return [...storedById.values()];
}

/** The order is fixed, so that the same sources always get the same node numbers in their tiles. */
async function* readStoredLines(database: Database, sources: StoredSource[]): AsyncGenerator<OsmLine> {
  for (const { id } of sortBy(sources, ["id"])) {
    const row = await database
      .selectFrom("routingSources")
      .select("linesJson")
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    yield* JSON.parse(row.linesJson) as OsmLine[];
  }
}

/** Adds or replaces `sources` by id, and rebuilds the tiles around those that changed. Call within a publication. */
export async function updateCatalogTiles(storage: CatalogStorage, sources: RoutingSource[]): Promise<TileStatus> {
  const { database, dataDirectory } = storage;
  const previousSources = await listStoredSources(database);
  const currentSources = await saveSources(database, sources, previousSources);

  const previousDirectory = getTileDirectory(dataDirectory, getTileSet("catalog", previousSources.map(getContentHash)));
  const hasPreviousTiles = existsSync(previousDirectory);
  const changedSources = hasPreviousTiles ? xorBy(previousSources, currentSources, getContentHash) : currentSources;
  const { cellIds, affectedSources } = findAffectedCells(changedSources, currentSources);

  async function writeOsmFile(workDirectory: string): Promise<string> {
    const filePath = path.join(workDirectory, "catalog.osm");
    await fs.writeFile(filePath, generateOsmXml(readStoredLines(database, affectedSources)));
    return filePath;
  }

  function addUnchangedTiles(tileDirectory: string): void {
    if (hasPreviousTiles) linkTilesOutsideCells(previousDirectory, tileDirectory, cellIds);
  }

  const contentHashes = currentSources.map(getContentHash);
  return publishTiles(storage, { name: "catalog", contentHashes, writeOsmFile, addUnchangedTiles });
}
