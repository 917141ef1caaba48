import { existsSync } from "node:fs";
import path from "node:path";
import { pruneDirectory } from "../../files/prune-directory.ts";

export function getPackageDirectory(dataDirectory: string, areaId: string): string {
  return path.join(dataDirectory, "packages", areaId);
}

export function hasPackageFiles(dataDirectory: string, areaId: string, fileNames: string[]): boolean {
  const directory = getPackageDirectory(dataDirectory, areaId);
  return fileNames.every((fileName) => existsSync(path.join(directory, fileName)));
}

export async function removePackagesExcept(dataDirectory: string, areaId: string, fileNames: string[]): Promise<void> {
  const directory = getPackageDirectory(dataDirectory, areaId);
  const retainedPaths = fileNames.map((fileName) => path.join(directory, fileName));
  await pruneDirectory(directory, retainedPaths);
}
