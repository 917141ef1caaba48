import { statSync } from "node:fs";
import { CatalogFileError } from "./catalog-file-error.ts";

const BYTES_PER_MB = 1_000_000;

export function assertFileSize(filePath: string, maxSizeMb: number): void {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new CatalogFileError(filePath, "file is missing");
  if (stats.size > maxSizeMb * BYTES_PER_MB) {
    throw new CatalogFileError(filePath, `file size must be at most ${maxSizeMb} MB, received ${stats.size} bytes`);
  }
}
