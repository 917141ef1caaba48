import { createBoundsFilter } from "../../database/bounds-filter.ts";
import type { Database } from "../../database/connection.ts";
import { getDistanceToBoundaryM, isInsideBoundary } from "../../geo/boundary.ts";
import { getBounds, hasOverlap, type Bounds } from "../../geo/bounds.ts";
import { getDistanceM } from "../../geo/distance.ts";
import { parseLocalizedText } from "../../localized-text.ts";
import type { AreaListing } from "../../modules/catalog/listings.ts";
import type { Position } from "../../schemas/position.ts";
import { isGate, type AreaRecord, type FacilityRecord } from "../catalog-records.ts";

const DUPLICATE_DISTANCE_M = 25;
/** An entrance or an exit deeper inside the area than this is the door of a building. */
const MAX_GATE_DEPTH_M = 15;
/** A gate that is a node of the boundary can fall just outside it when coordinates are rounded. */
const GATE_TOLERANCE_M = 2;
const QUERY_MARGIN_DEGREES = 0.0001;

function belongsToArea(facility: FacilityRecord, boundary: Position[]): boolean {
  const isInside = isInsideBoundary(facility, boundary);
  if (!isGate(facility)) return isInside;
  return getDistanceToBoundaryM(facility, boundary) <= (isInside ? MAX_GATE_DEPTH_M : GATE_TOLERANCE_M);
}

function hasDuplicate(facility: FacilityRecord, others: FacilityRecord[]): boolean {
  return others.some((other) => other.kind === facility.kind && getDistanceM(other, facility) <= DUPLICATE_DISTANCE_M);
}

function addQueryMargin({ swLat, swLng, neLat, neLng }: Bounds): Bounds {
  return {
    swLat: swLat - QUERY_MARGIN_DEGREES,
    swLng: swLng - QUERY_MARGIN_DEGREES,
    neLat: neLat + QUERY_MARGIN_DEGREES,
    neLng: neLng + QUERY_MARGIN_DEGREES,
  };
}

/** Returns the ids of the areas to which a facility in one of `boxes` can belong. */
export async function findAreaIdsInBoxes(database: Database, boxes: Bounds[]): Promise<string[]> {
  const areaIds: string[] = [];
  for (const { listingJson } of await database.selectFrom("areas").select("listingJson").execute()) {
    const { id, bounds } = JSON.parse(listingJson) as AreaListing;
    if (boxes.some((box) => hasOverlap(box, addQueryMargin(bounds)))) areaIds.push(id);
  }
  return areaIds;
}

async function findOsmFacilitiesAround(database: Database, boundary: Position[]): Promise<FacilityRecord[]> {
  const box = addQueryMargin(getBounds(boundary));
  const rows = await database
    .selectFrom("osmFacilities")
    .select(["id", "kind", "nameJson", "lat", "lng", "isCustomersOnly"])
    .where(createBoundsFilter([box]))
    .orderBy("id")
    .execute();

  return rows.map(({ nameJson, isCustomersOnly, ...row }) => ({
    ...row,
    name: nameJson === null ? null : parseLocalizedText(nameJson),
    isCustomersOnly: isCustomersOnly === 1,
  }));
}

/** Returns the OSM facilities of `area` that its catalog facilities lack. */
export async function findMissingFacilities(database: Database, area: AreaRecord): Promise<FacilityRecord[]> {
  const missingFacilities: FacilityRecord[] = [];
  for (const facility of await findOsmFacilitiesAround(database, area.boundary)) {
    if (!belongsToArea(facility, area.boundary) || hasDuplicate(facility, area.facilities)) continue;
    // OSM often maps each door of one gate.
    if (isGate(facility) && hasDuplicate(facility, missingFacilities)) continue;
    missingFacilities.push(facility);
  }
  return missingFacilities;
}
