import { sql, type Selectable } from "kysely";
import { createBoundsFilter } from "../../database/bounds-filter.ts";
import type { Database } from "../../database/connection.ts";
import { getCircleBoxes } from "../../geo/bounds.ts";
import { getLongitudeScale } from "../../geo/distance.ts";
import type { Position } from "../../schemas/position.ts";
import type { CatalogTables } from "../catalog/tables.ts";
import type { PlaceKind } from "./schemas.ts";

export type PlaceRow = Omit<Selectable<CatalogTables["places"]>, "collectionId" | "latBucket" | "recordHash">;

/** Returns, in no order, the `maxCount` places nearest to `center` within the bounding box of the circle. */
export async function findNearestPlaces(
  database: Database,
  { center, radiusM, kind, maxCount }: { center: Position; radiusM: number; kind: PlaceKind; maxCount: number },
): Promise<PlaceRow[]> {
  const lngScale = getLongitudeScale(center.lat);
  const lngDifference = sql`LEAST(ABS(lng - ${center.lng}), 360 - ABS(lng - ${center.lng}))`;

  // The inner query reads only the position index, so whole rows are read for the selected places alone.
  const { rows } = await sql<PlaceRow>`
    SELECT id, source, kind, name_json, lat, lng, cuisine, stars, opening_hours, note_json, credit
    FROM (
      SELECT source, id FROM places
      WHERE kind = ${kind} AND ${createBoundsFilter(getCircleBoxes(center, radiusM))}
      ORDER BY POW(lat - ${center.lat}, 2) + POW(${lngDifference} * ${lngScale}, 2)
      LIMIT ${maxCount}
    ) AS nearest
    JOIN places USING (source, id)`.execute(database);
  return rows;
}
