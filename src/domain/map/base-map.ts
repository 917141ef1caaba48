import gcoord, { type CRSTypes } from "gcoord";
import { isPointInPolygon } from "geolib";
import gcj02Region from "@/assets/gcj02-region.json";
import type { Position } from "../geo/position";

/** Google's map of mainland China uses GCJ-02, hundreds of meters from the WGS-84 of fixes, pins and overlays. */
export function isBaseMapAligned(countryCode: string): boolean {
  return countryCode !== "CN";
}

/** The holes are Hong Kong and Macau, whose maps use WGS-84. */
function isInGcj02Region(position: Position): boolean {
  const isInRing = (ring: number[][]): boolean => isPointInPolygon(position, ring as [lng: number, lat: number][]);
  return isInRing(gcj02Region.outerRing) && !gcj02Region.holes.some(isInRing);
}

function transformPosition(position: Position, fromSystem: CRSTypes, toSystem: CRSTypes): Position {
  const [lng, lat] = gcoord.transform([position.lng, position.lat], fromSystem, toSystem);
  return { lat, lng };
}

function convertToGcj02(position: Position): Position {
  return transformPosition(position, gcoord.WGS84, gcoord.GCJ02);
}

/** Where the base map shows the WGS-84 `position`. */
export function toBaseMapPosition(position: Position): Position {
  return isInGcj02Region(position) ? convertToGcj02(position) : position;
}

/** The WGS-84 position of what the base map shows at `position`. */
export function fromBaseMapPosition(position: Position): Position {
  return isInGcj02Region(position) ? transformPosition(position, gcoord.GCJ02, gcoord.WGS84) : position;
}

/** The middle vertex decides for the whole path, since testing each of thousands of vertices would take seconds. */
export function toBaseMapPath(path: Position[]): Position[] {
  const middleVertex = path[Math.floor(path.length / 2)];
  return middleVertex && isInGcj02Region(middleVertex) ? path.map(convertToGcj02) : path;
}
