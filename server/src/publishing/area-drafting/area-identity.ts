import { iso1A2Code as findCountryCode } from "@rapideditor/country-coder";
import slugify from "@sindresorhus/slugify";
import { getDistanceM } from "../../geo/distance.ts";
import type { LocalizedText } from "../../localized-text.ts";
import type { Position } from "../../schemas/position.ts";
import { getGeometryPosition, getOsmNames } from "../osm-import/osm-features.ts";
import type { OsmFeature } from "../osm-import/osmium.ts";
import type { AreaBoundary } from "./draft-input.ts";

/** Leaves room for a numeric suffix within the catalog's limit of 60. */
const MAX_SLUG_LENGTH = 50;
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

/** Returns undefined for a name with a script that has no transliteration, such as Han. */
function createSlug(name: string): string | undefined {
  const letters = name.match(/\p{Other_Letter}/gu) ?? [];
  if (letters.some((letter) => slugify(letter) === "")) return undefined;
  return slugify(name, { decamelize: false }).slice(0, MAX_SLUG_LENGTH).replace(/-$/, "") || undefined;
}

/** Returns a function that derives an id from a name, or else from `fallbackId`, and never returns one twice. */
export function createIdGenerator(
  reservedIds: string[] = [],
): (name: string | undefined, fallbackId: string) => string {
  const usedIds = new Set(reservedIds);
  return (name, fallbackId) => {
    const slug = createSlug(name ?? "") ?? fallbackId;
    let id = slug;
    for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${slug}-${suffix}`;
    usedIds.add(id);
    return id;
  };
}

export function isSettlement({ properties: tags }: OsmFeature): boolean {
  return tags.place === "city" || tags.place === "town";
}

/** A gravity model, under which a city's centre outweighs a district's that is a little nearer. */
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
