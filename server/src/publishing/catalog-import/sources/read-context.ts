import type { ProblemReport } from "../../catalog-files/problem-report.ts";

export interface ReadContext {
  report: ProblemReport;
  /** Throws a `CatalogFileError` for an image that cannot be converted. */
  validateImage: (filePath: string) => Promise<void>;
  /** Undefined when the database is not consulted. */
  publishedCityIds: string[] | undefined;
}
