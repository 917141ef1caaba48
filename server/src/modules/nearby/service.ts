import { getDistanceM } from "../../geo/distance.ts";
import { localizeText, parseLocalizedText } from "../../localized-text.ts";
import { tokenizeText } from "../search/tokenizer.ts";
import type { PlaceFinder } from "./place-finder.ts";
import type { PlaceRow } from "./repository.ts";
import type { NearbyQuery, Place } from "./schemas.ts";

const DUPLICATE_DISTANCE_M = 100;
const OSM_CREDIT = "© OpenStreetMap contributors";

function listNormalizedNames(place: PlaceRow): string[] {
  return Object.values(parseLocalizedText(place.nameJson)).map((name) => tokenizeText(name).join(""));
}

function isSamePlace(first: PlaceRow, second: PlaceRow): boolean {
  if (getDistanceM(first, second) > DUPLICATE_DISTANCE_M) return false;
  const firstNames = listNormalizedNames(first);
  return listNormalizedNames(second).some((name) => firstNames.includes(name));
}

function removeOsmDuplicates(places: PlaceRow[]): PlaceRow[] {
  const catalogPlaces = places.filter((place) => place.source === "catalog");
  return places.filter(
    (place) => place.source === "catalog" || !catalogPlaces.some((catalogPlace) => isSamePlace(catalogPlace, place)),
  );
}

function toPlace(row: PlaceRow, query: NearbyQuery): Place {
  return {
    id: row.id,
    kind: row.kind,
    name: localizeText(parseLocalizedText(row.nameJson), query.language),
    lat: row.lat,
    lng: row.lng,
    distanceM: Math.round(getDistanceM(query, row)),
    source: row.source,
    isRecommended: row.source === "catalog",
    cuisine: row.cuisine,
    stars: row.stars,
    openingHours: row.openingHours,
    note: row.noteJson === null ? null : localizeText(parseLocalizedText(row.noteJson), query.language),
    credit: row.source === "osm" ? OSM_CREDIT : row.credit,
  };
}

export async function listNearbyPlaces(findPlaces: PlaceFinder, query: NearbyQuery): Promise<Place[]> {
  return removeOsmDuplicates(await findPlaces(query))
    .map((row) => toPlace(row, query))
    .sort((first, second) => first.distanceM - second.distanceM);
}
