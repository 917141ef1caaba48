import type { Area, Facility, Route } from "@/api/types";
import { FACILITY_KINDS, type FacilityKind } from "@/constants/facilities";
import type { SpotStates } from "@/domain/auto-play/visit";
import { sortByDistance } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";

type SectionName = "missed" | "spots" | "facilities" | "routes";

export type GuideListItem = { key: string } & (
  | { type: "heading"; section: SectionName }
  | { type: "spot"; spot: GuideSpot }
  | { type: "facility"; facility: Facility }
  /** Without `route`, the option to follow none. */
  | { type: "route"; route: Route | undefined }
);

interface ListOptions {
  filter: FacilityKind | null;
  userPosition: Position | null;
  spotStates: SpotStates;
}

function createSection(section: SectionName, items: GuideListItem[]): GuideListItem[] {
  return items.length === 0 ? [] : [{ key: section, type: "heading", section }, ...items];
}

function createSpotSection(section: SectionName, spots: GuideSpot[]): GuideListItem[] {
  return createSection(
    section,
    spots.map((spot) => ({ key: `${section}/${spot.id}`, type: "spot", spot })),
  );
}

/** By kind, and nearest first within a kind. */
function createFacilitySection(facilities: Facility[], { filter, userPosition }: ListOptions): GuideListItem[] {
  const nearestFirst = userPosition ? sortByDistance(facilities, userPosition) : facilities;
  const kinds = filter ? [filter] : FACILITY_KINDS;
  const listedFacilities = kinds.flatMap((kind) => nearestFirst.filter((facility) => facility.kind === kind));
  return createSection(
    "facilities",
    listedFacilities.map((facility) => ({ key: `facilities/${facility.id}`, type: "facility", facility })),
  );
}

function createRouteSection(routes: Route[]): GuideListItem[] {
  const options = routes.length > 0 ? [undefined, ...routes] : [];
  return createSection(
    "routes",
    options.map((route) => ({ key: `routes/${route?.id ?? ""}`, type: "route", route })),
  );
}

/** The list has what the map has, so the same filter applies to it. */
export function listGuideItems(area: Area, spots: GuideSpot[], options: ListOptions): GuideListItem[] {
  if (options.filter) return createFacilitySection(area.facilities, options);

  const missedSpots = spots.filter(({ id }) => options.spotStates[id] === "missed");
  return [
    ...createSpotSection("missed", missedSpots),
    ...createSpotSection("spots", spots),
    ...createRouteSection(area.routes),
    ...createFacilitySection(area.facilities, options),
  ];
}
