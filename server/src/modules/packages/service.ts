import type { Database } from "../../database/connection.ts";
import { resolveAreaLanguage } from "../areas/responses.ts";
import { createAreaNotFoundError } from "../areas/service.ts";
import type { CatalogSnapshot } from "../catalog/catalog-snapshot.ts";
import { assertContentAccess } from "../entitlements/service.ts";
import { findPackage, type AreaPackage, type PackageKey } from "./repository.ts";

export async function getPackage(
  database: Database,
  snapshot: CatalogSnapshot,
  userId: string | null,
  key: PackageKey,
): Promise<AreaPackage> {
  const area = snapshot.areasById.get(key.areaId);
  const areaPackage =
    area && (await findPackage(database, { ...key, language: resolveAreaLanguage(area, key.language) }));
  if (!areaPackage) throw createAreaNotFoundError(key.areaId);

  await assertContentAccess(database, userId, { isFree: areaPackage.isFree, areaId: key.areaId });
  return areaPackage;
}
