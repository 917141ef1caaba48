import type { Database } from "../../database/connection.ts";
import type { PackageManifest } from "./schemas.ts";

export type PackageKey = Pick<PackageManifest, "areaId" | "language" | "access">;

export interface AreaPackage {
  fileName: string;
  /** Also true for the full package of an area whose tracks are all free. */
  isFree: boolean;
  manifest: PackageManifest;
}

export async function findPackage(database: Database, key: PackageKey): Promise<AreaPackage | undefined> {
  const row = await database
    .selectFrom("areaPackages")
    .select(["fileName", "isFree", "manifestJson"])
    .where("areaId", "=", key.areaId)
    .where("language", "=", key.language)
    .where("access", "=", key.access)
    .executeTakeFirst();
  if (!row) return undefined;
  return {
    fileName: row.fileName,
    isFree: row.isFree === 1,
    manifest: JSON.parse(row.manifestJson) as PackageManifest,
  };
}

export async function listPackageFileNames(database: Database, areaId: string): Promise<string[]> {
  const rows = await database.selectFrom("areaPackages").select("fileName").where("areaId", "=", areaId).execute();
  return rows.map((row) => row.fileName);
}

export async function insertPackages(database: Database, packages: AreaPackage[]): Promise<void> {
  await database
    .insertInto("areaPackages")
    .values(
      packages.map(({ fileName, isFree, manifest }) => ({
        areaId: manifest.areaId,
        language: manifest.language,
        access: manifest.access,
        isFree: isFree ? 1 : 0,
        fileName,
        manifestJson: JSON.stringify(manifest),
      })),
    )
    .execute();
}
