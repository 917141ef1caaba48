import type { DirectoryEntry } from "../../catalog-files/directory.ts";
import type { ProblemReport } from "../../catalog-files/problem-report.ts";

/** A misspelled file name would otherwise drop an image or a translation in silence. */
export function checkUnusedFiles(
  entries: DirectoryEntry[],
  expected: { ids: string[]; extensions: string[] },
  report: ProblemReport,
): void {
  for (const { path: filePath, stem, extension } of entries) {
    if (!expected.ids.includes(stem)) report.addWarning(filePath, `is not imported: no item has the id "${stem}"`);
    else if (!expected.extensions.includes(extension)) {
      report.addWarning(filePath, `is not imported: extension "${extension}" is not supported`);
    }
  }
}
