import { iso1A2Code as findCountryCode } from "@rapideditor/country-coder";
import { getDistanceM } from "../../geo/distance.ts";
import type { LocalizedText } from "../../localized-text.ts";
import type { Position } from "../../schemas/position.ts";
import { getGeometryPosition, getOsmNames } from "../osm-import/osm-features.ts";
import type { OsmFeature } from "../osm-import/osmium.ts";
import type { AreaBoundary } from "./draft-input.ts";
import { createSlug } from "./slugs.ts";

const DEFAULT_POPULATION = { city: 100_000, town: 10_000 };
const MIN_SETTLEMENT_DISTANCE_M = 3000;

export interface AreaIdentity {
  id: string;
  /** A museum is one building. An open-air museum is scenic. */
  type: "scenic" | "museum";
  name: LocalizedText;
  cityId: string;
  /** Null at sea and in disputed territory. */
  countryCode: string | null;
}

export function isSettlement({ properties: tags }: OsmFeature): boolean {
  return tags.place === "city" || tags.place === "town";
}

/** A gravity model, under which a city's center outweighs a district's that is a little nearer. */
function getSettlementWeight({ geometry, properties: tags }: OsmFeature, center: Position): number {
  const population = Number(tags.population) || DEFAULT_POPULATION[tags.place === "city" ? "city" : "town"];
  return population / Math.max(MIN_SETTLEMENT_DISTANCE_M, getDistanceM(center, getGeometryPosition(geometry))) ** 2;
}

function inferCityId(boundary: AreaBoundary, features: OsmFeature[], center: Position): string | undefined {
  const settlementNames = features
    .filter(isSettlement)
    .sort((first, second) => getSettlementWeight(second, center) - getSettlementWeight(first, center))
    .map((settlement) => getOsmNames(settlement.properties)?.en);
  const addressNames = [...Map.groupBy(features, (feature) => feature.properties["addr:city"])]
    .sort(([, firstGroup], [, secondGroup]) => secondGroup.length - firstGroup.length)
    .map(([name]) => name);
  const names = [boundary.properties["addr:city"], ...settlementNames, ...addressNames];
  return names.map((name) => createSlug(name ?? "")).find((slug) => slug !== undefined);
}

export function inferAreaIdentity(boundary: AreaBoundary, features: OsmFeature[], directoryName: string): AreaIdentity {
  const center = getGeometryPosition(boundary.geometry);
  const name = getOsmNames(boundary.properties) ?? { en: directoryName };
  const id = createSlug(directoryName) ?? createSlug(name.en ?? "") ?? "area";
  const type = boundary.properties.tourism === "museum" && boundary.properties.building ? "museum" : "scenic";
  const cityId = inferCityId(boundary, features, center) ?? id;
  return { id, type, name, cityId, countryCode: findCountryCode([center.lng, center.lat], { level: "territory" }) };
}
