import type { Command } from "commander";

export function registerImportCatalogCommand(program: Command): void {
  program
    .command("import-catalog")
    .description("Validate catalog files, then publish them. A running server needs no restart.")
    .argument("<directory>", "a catalog, or one area, city or drive story directory")
    .action(async (directory: string) => {
      const { openStorage } = await import("../open-storage.ts");
      const { importCatalog } = await import("../../publishing/catalog-import/import-catalog.ts");
      await using storage = await openStorage();

      const { changes, tileStatus, warnings } = await importCatalog(storage, directory, console.log);

      for (const warning of warnings) console.log(`warning: ${warning}`);
      console.log(
        `Changed areas: ${changes.areaCount}, cities: ${changes.cityCount}, drive stories: ${changes.driveStoryCount}, ` +
          `places: ${changes.placeCount}, plans: ${changes.planCount}. Routing tiles: ${tileStatus}.`,
      );
    });
}
