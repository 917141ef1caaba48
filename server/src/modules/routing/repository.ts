import type { Database } from "../../database/connection.ts";
import type { TileSet } from "./tables.ts";

/** In order of preference: MySQL sorts an ENUM as it was declared, and `osm` is declared first. */
export function listTileSets(database: Database): Promise<TileSet[]> {
  return database.selectFrom("routingTileSets").selectAll().orderBy("name").execute();
}

export async function saveTileSet(database: Database, tileSet: TileSet): Promise<void> {
  await database.replaceInto("routingTileSets").values(tileSet).execute();
}

/** Returns whether the tile set existed. */
export async function deleteTileSet(database: Database, name: TileSet["name"]): Promise<boolean> {
  const result = await database.deleteFrom("routingTileSets").where("name", "=", name).executeTakeFirstOrThrow();
  return result.numDeletedRows > 0n;
}
