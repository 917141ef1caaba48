import type { Command } from "commander";

export function registerValidateCatalogCommand(program: Command): void {
  program
    .command("validate-catalog")
    .description("Report every error and warning in catalog files. Needs no database.")
    .argument("<directory>", "a catalog, or one area, city or drive story directory")
    .action(async (directory: string) => {
      const { validateCatalog } = await import("../../publishing/catalog-import/validate-catalog.ts");
      const report = await validateCatalog(directory);
      console.log(report.formatProblems());
      if (report.getErrors().length > 0) process.exitCode = 1;
    });
}
