import { isInsideBoundary } from "../../../geo/boundary.ts";
import { getDistanceM } from "../../../geo/distance.ts";
import type { Position } from "../../../schemas/position.ts";
import type { ProblemReport } from "../../catalog-files/problem-report.ts";
import { getDistanceToNetworkM } from "../../path-network/edge-snapping.ts";
import type { AreaFile } from "../definitions/area-definition.ts";
import type { AreaMapSource } from "../sources/area-map-source.ts";
import type { SourceNarration } from "../sources/narration-source.ts";
import { computeWalk } from "./route-lines.ts";

const WALKING_SPEED_M_PER_SEC = 1.2;
/** Narration is much longer than a walk when it exceeds it by both of these. */
const MAX_NARRATION_TO_WALK_RATIO = 2;
const MAX_NARRATION_EXCESS_SEC = 60;

interface Tour {
  file: AreaFile;
  map: AreaMapSource;
  narrations: SourceNarration[];
}

interface TourSpot extends Position {
  id: string;
  /** Such as `spots[2] "cathedral"`. */
  label: string;
  triggerRadiusM: number;
}

function listValidSpots(file: AreaFile): TourSpot[] {
  return (file.partial.spots ?? []).flatMap(({ id, lat, lng, triggerRadiusM }, index) => {
    if (id === undefined || lat === undefined || lng === undefined || triggerRadiusM === undefined) return [];
    return { id, label: `spots[${index}] "${id}"`, lat, lng, triggerRadiusM };
  });
}

function findPlacementWarnings(spot: TourSpot, { boundary, paths, overlay }: AreaMapSource): string[] {
  const warnings: string[] = [];
  if (boundary && !isInsideBoundary(spot, boundary.ring)) warnings.push(`${spot.label} is outside the boundary`);

  const pathDistanceM = paths ? getDistanceToNetworkM(paths.network, spot) : 0;
  if (pathDistanceM > spot.triggerRadiusM) {
    warnings.push(
      `${spot.label} is ${Math.round(pathDistanceM)} m from the nearest path, beyond its triggerRadiusM of ${spot.triggerRadiusM}`,
    );
  }

  if (overlay) {
    const { swLat, swLng, neLat, neLng } = overlay.bounds;
    const isCovered = spot.lat >= swLat && spot.lat <= neLat && spot.lng >= swLng && spot.lng <= neLng;
    if (!isCovered) warnings.push(`${spot.label} is outside the overlay bounds`);
  }
  return warnings;
}

function findOverlapWarnings(spots: TourSpot[]): string[] {
  const warnings: string[] = [];
  for (const [index, spot] of spots.entries()) {
    for (const laterSpot of spots.slice(index + 1)) {
      const distanceM = getDistanceM(spot, laterSpot);
      if (distanceM >= spot.triggerRadiusM + laterSpot.triggerRadiusM) continue;
      const radii = `${spot.triggerRadiusM} m and ${laterSpot.triggerRadiusM} m`;
      warnings.push(
        `${spot.label} and ${laterSpot.label} are ${Math.floor(distanceM)} m apart, so their trigger radii of ${radii} overlap`,
      );
    }
  }
  return warnings;
}

function isNarrationTooLong(durationSec: number, walkDistanceM: number): boolean {
  const walkSec = walkDistanceM / WALKING_SPEED_M_PER_SEC;
  return durationSec > Math.max(walkSec * MAX_NARRATION_TO_WALK_RATIO, walkSec + MAX_NARRATION_EXCESS_SEC);
}

function findLegWarnings(spot: TourSpot, nextSpot: TourSpot, { map, narrations }: Tour): string[] {
  const warnings: string[] = [];
  for (const { id, language, audio } of narrations) {
    // The straight-line distance rules out most legs without a path search.
    if (id !== spot.id || !isNarrationTooLong(audio.durationSec, getDistanceM(spot, nextSpot))) continue;
    const walk = computeWalk(map.paths?.network, [spot, nextSpot], "general");
    if (walk.status !== "found" || !isNarrationTooLong(audio.durationSec, walk.distanceM)) continue;

    const walkSec = Math.round(walk.distanceM / WALKING_SPEED_M_PER_SEC);
    warnings.push(
      `${spot.label} has ${audio.durationSec} s of narration (${language}), but the walk to "${nextSpot.id}" takes ${walkSec} s`,
    );
  }
  return warnings;
}

/** Follows each route or, in an area without routes, the spot order. */
function findNarrationWarnings(spots: TourSpot[], tour: Tour): string[] {
  const { routes = [] } = tour.file.partial;
  const routeSequences = routes.map(({ spotIds = [] }) => spotIds.map((id) => spots.find((spot) => spot.id === id)));
  const warnings: string[] = [];
  for (const sequence of routes.length > 0 ? routeSequences : [spots]) {
    for (const [index, spot] of sequence.entries()) {
      const nextSpot = sequence[index + 1];
      if (spot && nextSpot) warnings.push(...findLegWarnings(spot, nextSpot, tour));
    }
  }
  return warnings;
}

/** Warns of what is valid but spoils a tour. A museum's exhibits are close together by nature. */
export function checkTour(tour: Tour, report: ProblemReport): void {
  const spots = listValidSpots(tour.file);
  const isMuseum = tour.file.partial.type === "museum";
  const placementWarnings = spots.flatMap((spot) => findPlacementWarnings(spot, tour.map));
  const spacingWarnings = isMuseum ? [] : [...findOverlapWarnings(spots), ...findNarrationWarnings(spots, tour)];
  for (const warning of [...placementWarnings, ...spacingWarnings]) report.addWarning(tour.file.path, warning);
}
