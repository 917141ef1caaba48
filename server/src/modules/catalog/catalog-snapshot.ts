import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { chunk } from "es-toolkit";
import { getDistanceM } from "../../geo/distance.ts";
import { SpatialIndex } from "../../geo/spatial-index.ts";
import { NameIndex } from "../search/name-index.ts";
import type { AreaListing, CatalogListings, CityListing, DriveStoryListing } from "./listings.ts";
import { LISTING_BATCH_SIZE } from "./repository.ts";

/** Bounds the search box of every route segment, which grows with the largest radius in the index. */
const MAX_AREA_RADIUS_M = 20_000;

/** The indexed listings of one catalog version. Lists of areas and cities have the most popular first. */
export interface CatalogSnapshot {
  version: string;
  areas: AreaListing[];
  areasById: Map<string, AreaListing>;
  areasByCityId: Map<string, AreaListing[]>;
  areasByType: Map<AreaListing["type"], AreaListing[]>;
  areaPositionIndex: SpatialIndex<AreaListing>;
  areaNameIndex: NameIndex<AreaListing>;
  cities: CityListing[];
  citiesById: Map<string, CityListing>;
  cityNameIndex: NameIndex<CityListing>;
  driveStories: DriveStoryListing[];
  /** By upper-case region code. */
  driveStoriesByRegion: Map<string | undefined, DriveStoryListing[]>;
  driveStoryPositionIndex: SpatialIndex<DriveStoryListing>;
}

function sortByPopularity<Listing extends { popularity: number }>(listings: Listing[]): Listing[] {
  return listings.toSorted((first, second) => second.popularity - first.popularity);
}

function getAreaRadiusM({ bounds }: AreaListing): number {
  const diagonalM = getDistanceM({ lat: bounds.swLat, lng: bounds.swLng }, { lat: bounds.neLat, lng: bounds.neLng });
  return Math.min(diagonalM / 2, MAX_AREA_RADIUS_M);
}

async function buildNameIndex<Listing extends AreaListing | CityListing>(
  listings: Listing[],
): Promise<NameIndex<Listing>> {
  const index = new NameIndex<Listing>();
  for (const batch of chunk(listings, LISTING_BATCH_SIZE)) {
    await yieldToEventLoop();
    index.addItems(batch);
  }
  return index;
}

export async function buildCatalogSnapshot(listings: CatalogListings): Promise<CatalogSnapshot> {
  const { version, driveStories } = listings;
  const areas = sortByPopularity(listings.areas);
  const cities = sortByPopularity(listings.cities);

  return {
    version,
    areas,
    areasById: new Map(areas.map((area) => [area.id, area])),
    areasByCityId: Map.groupBy(areas, (area) => area.cityId),
    areasByType: Map.groupBy(areas, (area) => area.type),
    areaPositionIndex: new SpatialIndex(areas, (area) => ({ center: area.center, radiusM: getAreaRadiusM(area) })),
    areaNameIndex: await buildNameIndex(areas),
    cities,
    citiesById: new Map(cities.map((city) => [city.id, city])),
    cityNameIndex: await buildNameIndex(cities),
    driveStories,
    driveStoriesByRegion: Map.groupBy(driveStories, (story) => story.regionCode?.toUpperCase()),
    driveStoryPositionIndex: new SpatialIndex(driveStories, ({ anchor, radiusM }) => ({ center: anchor, radiusM })),
  };
}
