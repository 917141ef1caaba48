import { hash } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import type { Database } from "../../database/connection.ts";
import type { CatalogStorage } from "../catalog-store/publication.ts";
import type { OsmLine } from "../path-network/path-network.ts";
import { generateOsmXml } from "./osm-xml.ts";
import { publishTiles, type TileStatus } from "./tile-builder.ts";

interface RoutingSource {
  /** `areas/<id>` or `roads/<file>`. */
  id: string;
  kind: "paths" | "roads";
  /** An empty list removes the source. */
  lines: OsmLine[];
}

/** An area's paths are closed to cars, so that a drive to the area ends on a road. */
function restrictToWalkers(line: OsmLine): OsmLine {
  const { highway, surface, oneway } = line.properties;
  const properties = { highway, surface, oneway, "oneway:foot": oneway, foot: "yes", motor_vehicle: "no" };
  return { ...line, properties };
}

async function readContentHashes(database: Database): Promise<Map<string, string>> {
  const rows = await database.selectFrom("routingSources").select(["id", "contentHash"]).execute();
  return new Map(rows.map((row) => [row.id, row.contentHash]));
}

async function saveSources(database: Database, sources: RoutingSource[]): Promise<void> {
  const storedHashes = await readContentHashes(database);
  for (const { id, kind, lines } of sources) {
    const linesJson = JSON.stringify(kind === "paths" ? lines.map(restrictToWalkers) : lines);
    const contentHash = hash("sha256", linesJson);
    if (lines.length === 0) {
      await database.deleteFrom("routingSources").where("id", "=", id).execute();
    } else if (storedHashes.get(id) !== contentHash) {
      await database.replaceInto("routingSources").values({ id, contentHash, linesJson }).execute();
    }
  }
}

async function* streamStoredLines(database: Database): AsyncGenerator<OsmLine> {
  for await (const { linesJson } of database.selectFrom("routingSources").select("linesJson").stream(1)) {
    yield* JSON.parse(linesJson) as OsmLine[];
  }
}

async function publishStoredLines(storage: CatalogStorage): Promise<TileStatus> {
  const { database } = storage;

  async function writeOsmFile(workDirectory: string): Promise<string> {
    const filePath = path.join(workDirectory, "catalog.osm");
    await fs.writeFile(filePath, generateOsmXml(streamStoredLines(database)));
    return filePath;
  }

  const contentHashes = [...(await readContentHashes(database)).values()];
  return publishTiles(storage, { name: "catalog", contentHashes, writeOsmFile });
}

/** Adds or replaces `sources` by id, and rebuilds the catalog's tiles if any has changed. Call within a publication. */
export async function updateCatalogTiles(
  database: Database,
  dataDirectory: string,
  sources: RoutingSource[],
): Promise<TileStatus> {
  await saveSources(database, sources);
  return publishStoredLines({ database, dataDirectory });
}
