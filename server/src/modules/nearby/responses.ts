import { getDistanceM } from "../../geo/distance.ts";
import { localizeText, parseLocalizedText } from "../../localized-text.ts";
import type { PlaceRow } from "./repository.ts";
import type { NearbyQuery, Place } from "./schemas.ts";

export const OSM_CREDIT = "© OpenStreetMap contributors";

export function toPlace(row: PlaceRow, query: NearbyQuery): Place {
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
