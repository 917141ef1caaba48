import { sql, type RawBuilder, type SqlBool } from "kysely";
import type { Bounds } from "../geo/bounds.ts";

/** Matches the definition of the `lat_bucket` columns. */
const LAT_BUCKETS_PER_DEGREE = 100;

function createBoxFilter({ swLat, swLng, neLat, neLng }: Bounds): RawBuilder<SqlBool> {
  const firstBucket = Math.floor(swLat * LAT_BUCKETS_PER_DEGREE);
  const lastBucket = Math.floor(neLat * LAT_BUCKETS_PER_DEGREE);
  // With IN, unlike BETWEEN, MySQL also uses the index for the longitude range of each bucket.
  const buckets = Array.from({ length: lastBucket - firstBucket + 1 }, (_, index) => firstBucket + index);
  return sql`(lat_bucket IN (${sql.join(buckets)})
    AND lng BETWEEN ${swLng} AND ${neLng}
    AND lat BETWEEN ${swLat} AND ${neLat})`;
}

/** A condition for the rows inside any of `boxes`, for a table indexed on `(lat_bucket, lng, lat)`. */
export function createBoundsFilter(boxes: Bounds[]): RawBuilder<SqlBool> {
  return sql`(${sql.join(boxes.map(createBoxFilter), sql` OR `)})`;
}
