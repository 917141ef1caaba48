import { getDistanceM } from "../../geo/distance.ts";
import { parseLocalizedText } from "../../localized-text.ts";
import { tokenizeText } from "../search/tokenizer.ts";
import type { PlaceFinder } from "./place-finder.ts";
import type { PlaceRow } from "./repository.ts";
import { toPlace } from "./responses.ts";
import type { NearbyQuery, Place } from "./schemas.ts";

const DUPLICATE_DISTANCE_M = 100;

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

export async function listNearbyPlaces(findPlaces: PlaceFinder, query: NearbyQuery): Promise<Place[]> {
  return removeOsmDuplicates(await findPlaces(query))
    .map((row) => toPlace(row, query))
    .sort((first, second) => first.distanceM - second.distanceM);
}
