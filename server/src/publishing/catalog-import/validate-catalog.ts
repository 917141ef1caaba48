import { ProblemReport } from "../catalog-files/problem-report.ts";
import { assertImageDecodes } from "./media/image-conversion.ts";
import { readCatalogSource } from "./sources/catalog-source.ts";

/** Runs the checks of an import without a database, and writes nothing. */
export async function validateCatalog(directory: string): Promise<ProblemReport> {
  const report = new ProblemReport(directory);
  await readCatalogSource(directory, { report, validateImage: assertImageDecodes, publishedCityIds: undefined });
  return report;
}
