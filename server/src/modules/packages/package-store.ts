import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";

export function getPackageDirectory(dataDirectory: string, areaId: string): string {
  return path.join(dataDirectory, "packages", areaId);
}

export function hasPackageFiles(dataDirectory: string, areaId: string, fileNames: string[]): boolean {
  const directory = getPackageDirectory(dataDirectory, areaId);
  return fileNames.every((fileName) => existsSync(path.join(directory, fileName)));
}

export async function removePackagesExcept(dataDirectory: string, areaId: string, fileNames: string[]): Promise<void> {
  const directory = getPackageDirectory(dataDirectory, areaId);
  if (!existsSync(directory)) return;

  for (const fileName of await fs.readdir(directory)) {
    if (!fileNames.includes(fileName)) await fs.rm(path.join(directory, fileName), { force: true });
  }
}
