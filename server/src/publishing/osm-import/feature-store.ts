import type { Insertable } from "kysely";
import type { Database } from "../../database/connection.ts";
import type { Tables } from "../../database/tables.ts";
import { getGeometryPosition, getOsmNames } from "./osm-features.ts";
import type { OsmFeature } from "./osmium.ts";
import { getAmenityKind, getGateKind, getPlaceKind, isCustomersOnly } from "./tag-rules.ts";

const BATCH_ROW_COUNT = 500;
/** Matches `4`, `3.5` and `4S`. */
const STARS_PATTERN = /^[1-7](\.5)?(?!\d)/;

/** osmium filter expressions for the tags that this module reads. */
export const STORED_TAG_FILTERS = [
  "amenity,tourism,shop,entrance,barrier,access,foot,locked,name,cuisine,stars,opening_hours",
  "name:*",
];

type PlaceRow = Insertable<Tables["places"]>;
type FacilityRow = Insertable<Tables["osmFacilities"]>;

interface ExtractFeatures {
  extractId: string;
  features: AsyncIterable<OsmFeature> | Iterable<OsmFeature>;
  /** The entrance and gate nodes to store. */
  gateIds: Set<string>;
}

export interface FeatureCounts {
  food: number;
  hotel: number;
  facility: number;
}

function buildPlaceRow({ id, geometry, properties: tags }: OsmFeature, extract: ExtractFeatures): PlaceRow | null {
  const kind = getPlaceKind(tags);
  const names = kind && getOsmNames(tags);
  if (!kind || !names) return null;

  const stars = STARS_PATTERN.exec(tags.stars ?? "")?.[0];
  return {
    id,
    source: "osm",
    collectionId: extract.extractId,
    kind,
    nameJson: JSON.stringify(names),
    ...getGeometryPosition(geometry),
    cuisine: tags.cuisine ?? null,
    stars: stars ? Number(stars) : null,
    openingHours: tags.opening_hours ?? null,
  };
}

function buildFacilityRow(
  { id, geometry, properties: tags }: OsmFeature,
  extract: ExtractFeatures,
): FacilityRow | null {
  const kind = getAmenityKind(tags) ?? (extract.gateIds.has(id) ? getGateKind(tags) : null);
  if (!kind) return null;

  const names = getOsmNames(tags);
  return {
    id,
    collectionId: extract.extractId,
    kind,
    nameJson: names && JSON.stringify(names),
    ...getGeometryPosition(geometry),
    isCustomersOnly: isCustomersOnly(tags) ? 1 : 0,
  };
}

/** Stores every facility, inside an area or not, so that an area imported later finds its own. */
export async function storeFeatures(database: Database, extract: ExtractFeatures): Promise<FeatureCounts> {
  const counts = { food: 0, hotel: 0, facility: 0 };
  const places: PlaceRow[] = [];
  const facilities: FacilityRow[] = [];

  async function flushRows(): Promise<void> {
    if (places.length > 0) await database.replaceInto("places").values(places.splice(0)).execute();
    if (facilities.length > 0) await database.replaceInto("osmFacilities").values(facilities.splice(0)).execute();
  }

  for await (const feature of extract.features) {
    const place = buildPlaceRow(feature, extract);
    if (place) {
      places.push(place);
      counts[place.kind] += 1;
    }
    const facility = buildFacilityRow(feature, extract);
    if (facility) {
      facilities.push(facility);
      counts.facility += 1;
    }
    if (places.length + facilities.length >= BATCH_ROW_COUNT) await flushRows();
  }
  await flushRows();
  return counts;
}
