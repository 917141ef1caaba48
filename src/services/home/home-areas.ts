import { fetchAreaPage } from "@/api/areas";
import type { AreaSummary } from "@/api/types";
import type { Language } from "@/constants/languages";
import { findCurrentArea, isNearBounds } from "@/domain/catalog/area-presence";
import type { Position } from "@/domain/geo/position";
import type { Services } from "../services";

const HOME_AREA_COUNT = 3;
/** Larger than `HOME_AREA_COUNT`, since a large area that contains the user can have a distant center. */
const CANDIDATE_AREA_COUNT = 20;

export interface HomeAreas {
  position: Position | null;
  /** The current area comes first, then the nearest. Without a position, the most popular. */
  areas: AreaSummary[];
  /** The area that the user is in. */
  currentAreaId: string | null;
}

export async function loadHomeAreas(
  { api, catalog }: Pick<Services, "api" | "catalog">,
  position: Position | null,
  language: Language,
): Promise<HomeAreas> {
  const limit = position ? CANDIDATE_AREA_COUNT : HOME_AREA_COUNT;
  const { areas } = await fetchAreaPage(api, { position, language, limit });
  if (!position) return { position, areas, currentAreaId: null };

  const candidates = areas.filter((area) => isNearBounds(position, area.bounds));
  const detailedCandidates = await Promise.all(candidates.map((area) => catalog.getArea(area.id, language)));
  const currentArea = findCurrentArea(position, detailedCandidates);
  const sortedAreas = currentArea ? [currentArea, ...areas.filter((area) => area.id !== currentArea.id)] : areas;

  return { position, areas: sortedAreas.slice(0, HOME_AREA_COUNT), currentAreaId: currentArea?.id ?? null };
}
