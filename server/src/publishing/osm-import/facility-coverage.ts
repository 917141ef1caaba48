import { isEqual } from "es-toolkit";
import type { Database } from "../../database/connection.ts";
import type { Bounds } from "../../geo/bounds.ts";

/** The box around the facilities of one extract. It can reach beyond the box to which the extract was cut. */
interface FacilityCoverage extends Bounds {
  collectionId: string | null;
  facilityCount: number;
}

export function listFacilityCoverage(database: Database): Promise<FacilityCoverage[]> {
  return database
    .selectFrom("osmFacilities")
    .select(({ fn }) => [
      "collectionId",
      fn.countAll<number>().as("facilityCount"),
      fn.min("lat").as("swLat"),
      fn.min("lng").as("swLng"),
      fn.max("lat").as("neLat"),
      fn.max("lng").as("neLng"),
    ])
    .groupBy("collectionId")
    .execute();
}

/** Returns the boxes of the imported extracts, and the previous box of each extract that lost a facility to them. */
export function selectAffectedBoxes(
  previousCoverage: FacilityCoverage[],
  currentCoverage: FacilityCoverage[],
  importedExtractIds: string[],
): Bounds[] {
  return [
    ...currentCoverage.filter(({ collectionId }) => importedExtractIds.some((id) => id === collectionId)),
    ...previousCoverage.filter((previous) => !currentCoverage.some((current) => isEqual(previous, current))),
  ];
}
