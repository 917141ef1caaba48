import type { Bounds } from "../../geo/bounds.ts";

/**
 * Extracts and the catalog's lines have separate tiles. In one graph they would overlap without sharing a node, and a
 * route's two ends could snap to different copies of the same streets.
 */
export interface TileSet {
  name: "osm" | "catalog";
  /** A hash of the input, and the name of the tile directory. */
  version: string;
}

export interface RoutingTables {
  /** `id` is the SHA-256 of the imported file. */
  osmExtracts: Bounds & { id: string };
  /** The paths of one area or the lines of one roads file. `linesJson` is an OsmLine[]. */
  routingSources: Bounds & { id: string; contentHash: string; linesJson: string };
  /** The tiles being served. */
  routingTileSets: TileSet;
}
