import type { Command } from "commander";

export function registerImportOsmCommand(program: Command): void {
  program
    .command("import-osm")
    .description("Publish the places, facilities and routing tiles of OpenStreetMap extracts. Needs osmium-tool.")
    .argument("<files...>", ".osm.pbf or .osm files")
    .action(async (filePaths: string[]) => {
      const { openStorage } = await import("../open-storage.ts");
      const { importOsm } = await import("../../publishing/osm-import/import-osm.ts");
      await using storage = await openStorage();

      const { files, tileStatus, changedAreaCount } = await importOsm(storage, filePaths, console.log);

      for (const { filePath, counts, incompleteWayCount, missingNodeCount } of files) {
        console.log(
          `${filePath}: food places: ${counts.food}, hotels: ${counts.hotel}, facilities: ${counts.facility}.`,
        );
        if (missingNodeCount === 0) continue;
        console.log(`warning: ${filePath}: ${incompleteWayCount} ways refer to ${missingNodeCount} missing nodes.`);
      }
      console.log(`Changed areas: ${changedAreaCount}. Routing tiles: ${tileStatus}.`);
    });
}
