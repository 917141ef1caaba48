import path from "node:path";
import type * as Valhalla from "@valhallajs/valhallajs";
import type { TileSet } from "./tables.ts";
// The output of the package's valhalla_build_config, without file paths and logging, and with smaller caches.
// Valhalla rejects a partial configuration.
import baseConfig from "./valhalla-config.json" with { type: "json" };

/** Resolves to null where the native addon cannot load: on Windows, Intel macOS and musl Linux. */
export function loadValhalla(): Promise<typeof Valhalla | null> {
  return import("@valhallajs/valhallajs").catch(() => null);
}

export function createValhallaConfig(tileDirectory: string): Valhalla.ValhallaConfig {
  return { ...baseConfig, mjolnir: { ...baseConfig.mjolnir, tile_dir: tileDirectory } };
}

export function getTileDirectory(dataDirectory: string, { name, version }: TileSet): string {
  return path.join(dataDirectory, "routing", name, version);
}
