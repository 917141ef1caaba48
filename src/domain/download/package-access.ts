import type { Access, Content } from "../access/access";
import type { PackageManifest } from "./package-manifest";

type GetAccess = (content: Content) => Access;

interface PackageSizes {
  id: string;
  packageBytes: number;
  freePackageBytes: number;
}

/** An entitlement that is due for a check counts as valid, since the server checks it with each request. */
export function getPackageAccess(areaId: string, getAccess: GetAccess): PackageManifest["access"] {
  return getAccess({ isFree: false, areaId }) === "locked" ? "free" : "full";
}

export function getPackageBytes(area: PackageSizes, getAccess: GetAccess): number {
  return getPackageAccess(area.id, getAccess) === "full" ? area.packageBytes : area.freePackageBytes;
}

export function getPaidPartBytes(area: PackageSizes): number {
  return area.packageBytes - area.freePackageBytes;
}
