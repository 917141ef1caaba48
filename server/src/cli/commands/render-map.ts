import path from "node:path";
import type { Command } from "commander";

export function registerRenderMapCommand(program: Command): void {
  program
    .command("render-map")
    .description("Draw overlay.jpg and overlay.json from an area's boundary, paths and map features.")
    .argument("<directory>", "an area directory, or a catalog to draw each of its areas")
    .action(async (directory: string) => {
      const { findMapDirectories, renderAreaMap } = await import("../../publishing/map-rendering/render-area-map.ts");
      for (const areaDirectory of findMapDirectories(directory)) {
        await renderAreaMap(areaDirectory);
        console.log(`Wrote ${path.join(areaDirectory, "overlay.jpg")}`);
      }
    });
}
