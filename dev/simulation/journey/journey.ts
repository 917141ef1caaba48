import type { ApiClient } from "@/api/client";
import { fetchDirections } from "@/api/directions";
import type { Area, Route } from "@/api/types";
import type { DriveDestination } from "@/domain/drive/drive-session";
import type { Position } from "@/domain/geo/position";
import { findNearestSampleIndex, samplePath } from "./path-sampling";

const WALKING_SPEED_MPS = 1.3;
/** At 60 km/h the sample road ends before its last story starts. */
const DRIVING_SPEED_MPS = 40 / 3.6;

export const SAMPLE_AREA_ID = "le-rocher";

const EZE = { name: "Èze", lat: 43.7298, lng: 7.3616 };
const CAP_MARTIN = { name: "Cap Martin", lat: 43.7514, lng: 7.4873 };

const SAMPLE_DRIVES = {
  eastbound: { from: EZE, to: CAP_MARTIN },
  westbound: { from: CAP_MARTIN, to: EZE },
};

export const DRIVE_DIRECTIONS = ["eastbound", "westbound"] as const;

export type DriveDirection = (typeof DRIVE_DIRECTIONS)[number];

export interface JourneyStop {
  name: string;
  /** From the start of the journey. */
  distanceM: number;
}

export type Journey = {
  /** The link path of the screen that shows the journey. */
  linkPath: string;
  /** One position for each meter. */
  samples: Position[];
  speedMps: number;
  stops: JourneyStop[];
} & ({ mode: "walk"; areaId: string } | { mode: "drive"; destination: DriveDestination });

/** Without a `route`, the walk joins all of the area's spots by straight lines. */
export function createWalk(area: Area, route: Route | undefined): Journey {
  const spots = route?.spotIds.flatMap((spotId) => area.spots.filter(({ id }) => id === spotId)) ?? area.spots;
  // In a museum only the nearest exhibit triggers, so the visitor must leave the path and stand at each one.
  const isOnRoutePath = route !== undefined && area.type !== "museum";
  const samples = samplePath(isOnRoutePath ? route.path : spots.map(({ lat, lng }) => ({ lat, lng })));

  const stops: JourneyStop[] = [];
  for (const spot of spots) {
    stops.push({ name: spot.name, distanceM: findNearestSampleIndex(samples, spot, stops.at(-1)?.distanceM ?? 0) });
  }

  const linkPath = `/areas/${area.id}/map${route ? `?routeId=${route.id}` : ""}`;
  return { mode: "walk", areaId: area.id, linkPath, samples, speedMps: WALKING_SPEED_MPS, stops };
}

export function getDriveName(direction: DriveDirection): string {
  const { from, to } = SAMPLE_DRIVES[direction];
  return `${from.name} → ${to.name}`;
}

export async function fetchSampleDrive(api: ApiClient, direction: DriveDirection): Promise<Journey> {
  const { from, to } = SAMPLE_DRIVES[direction];
  const { path } = await fetchDirections(api, { from, to, mode: "drive", language: "en" });
  return {
    mode: "drive",
    destination: { ...to, path },
    linkPath: "/drive",
    samples: samplePath(path),
    speedMps: DRIVING_SPEED_MPS,
    // The car waits at the start until the app has loaded the stories.
    stops: [{ name: from.name, distanceM: 0 }],
  };
}
