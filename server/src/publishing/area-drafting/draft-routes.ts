import { maxBy, sortBy, sumBy } from "es-toolkit";
import { getDistanceToPathM } from "../../geo/segments.ts";
import type { LocalizedText } from "../../localized-text.ts";
import type { PathNetwork } from "../path-network/path-network.ts";
import type { RouteAudience } from "../path-network/route-line.ts";
import { isGate, type DraftFacility } from "./draft-facilities.ts";
import type { DraftSpot } from "./draft-spots.ts";
import { getTourLengthM, getTourPath, insertStop, shortenTour, type Tour } from "./tour-ordering.ts";
import { findStops, type Stop } from "./walk-matrix.ts";

/** A route has this many spots even if that exceeds its length limit. */
const MIN_STOP_COUNT = 3;
const MAX_TOILET_DISTANCE_M = 50;
/** How many metres of a family's walk one point of prominence is worth. */
const FAMILY_METERS_PER_POINT = 50;
const DURATION_STEP_MIN = 5;

interface RouteProfile {
  id: string;
  name: LocalizedText;
  maxStopCount: number;
  maxLengthM: number;
  speedMPerMin: number;
  stopDurationMin: number;
}

const ROUTE_PROFILES: Record<RouteAudience, RouteProfile> = {
  general: {
    id: "highlights",
    name: { en: "Highlights", zh: "精华路线" },
    maxStopCount: 8,
    maxLengthM: 5000,
    speedMPerMin: 70,
    stopDurationMin: 6,
  },
  family: {
    id: "family",
    name: { en: "Short family walk", zh: "亲子短线" },
    maxStopCount: 5,
    maxLengthM: 2000,
    speedMPerMin: 55,
    stopDurationMin: 6,
  },
  senior: {
    id: "senior",
    name: { en: "Easy pace, no mapped steps", zh: "慢行路线（地图未标台阶）" },
    maxStopCount: 6,
    maxLengthM: 3000,
    speedMPerMin: 45,
    stopDurationMin: 8,
  },
  friends: {
    id: "friends",
    name: { en: "The long way round", zh: "深度漫游" },
    maxStopCount: Infinity,
    maxLengthM: 10_000,
    speedMPerMin: 70,
    stopDurationMin: 5,
  },
};

export interface DraftRoute {
  id: string;
  name: LocalizedText;
  audience: RouteAudience;
  distanceM: number;
  durationMin: number;
  entrance: DraftFacility;
  spots: DraftSpot[];
  exit: DraftFacility;
  isPastToilet: boolean;
}

interface RoutePlan {
  routes: DraftRoute[];
  /** The spots that no paved way without steps connects to the gates. */
  steppedSpots: DraftSpot[];
}

/** Takes `stops` in order, and skips each one that would exceed the profile's limits. */
function planTour(stops: Stop[], { maxStopCount, maxLengthM }: RouteProfile): Tour {
  let tour: Tour = [];
  for (const stop of stops) {
    if (tour.length >= maxStopCount) break;
    const extendedTour = insertStop(tour, stop);
    if (tour.length < MIN_STOP_COUNT || getTourLengthM(extendedTour) <= maxLengthM) tour = extendedTour;
  }
  return shortenTour(tour);
}

/** In an area with few spots the routes still differ in length. */
function limitStopCount(profile: RouteProfile, stopCount: number): RouteProfile {
  return { ...profile, maxStopCount: Math.min(profile.maxStopCount, Math.max(MIN_STOP_COUNT, Math.floor(stopCount))) };
}

function isPastToilet(tour: Tour, toilets: DraftFacility[]): boolean {
  const path = getTourPath(tour);
  return toilets.some((toilet) => getDistanceToPathM(toilet, path) <= MAX_TOILET_DISTANCE_M);
}

/** Compares the clusters around each stop, and prefers those whose walk passes a toilet. */
function planFamilyTour(stops: Stop[], toilets: DraftFacility[]): Tour {
  const profile = limitStopCount(ROUTE_PROFILES.family, stops.length / 2);
  const tours = stops.map((center) => planTour(sortBy(stops, [(stop) => center.legs.get(stop.spot)?.cost]), profile));
  const toursPastToilet = tours.filter((tour) => isPastToilet(tour, toilets));
  const getScore = (tour: Tour): number =>
    sumBy(tour, (stop) => stop.spot.prominence) - getTourLengthM(tour) / FAMILY_METERS_PER_POINT;
  return maxBy(toursPastToilet, getScore) ?? maxBy(tours, getScore) ?? [];
}

/** A two-way gate is listed as an entrance, so the one at which a route ends gets an exit facility as well. */
function convertToExit(gate: DraftFacility): DraftFacility {
  return gate.kind === "exit" ? gate : { ...gate, id: `exit-at-${gate.id}`, kind: "exit" };
}

function buildRoute(audience: RouteAudience, tour: Tour, toilets: DraftFacility[]): DraftRoute | null {
  const [firstStop] = tour;
  const lastStop = tour.at(-1);
  if (!firstStop || !lastStop) return null;

  const { id, name, speedMPerMin, stopDurationMin } = ROUTE_PROFILES[audience];
  const distanceM = Math.round(getTourLengthM(tour));
  const durationMin = distanceM / speedMPerMin + tour.length * stopDurationMin;
  return {
    id,
    name,
    audience,
    distanceM,
    durationMin: Math.ceil(durationMin / DURATION_STEP_MIN) * DURATION_STEP_MIN,
    entrance: firstStop.entry.gate,
    spots: tour.map((stop) => stop.spot),
    exit: convertToExit(lastStop.exit.gate),
    isPastToilet: isPastToilet(tour, toilets),
  };
}

/** `spots` are in order of prominence. A route that the paths do not allow is omitted. */
export function planRoutes(network: PathNetwork, spots: DraftSpot[], facilities: DraftFacility[]): RoutePlan {
  const area = { network, spots, gates: facilities.filter(isGate) };
  const toilets = facilities.filter((facility) => facility.kind === "toilet");
  const stops = findStops(area, () => true);
  const stepFreeStops = findStops(area, (way) => !way.hasSteps && way.isPaved);
  const hasSeniorRoute = stepFreeStops.length >= Math.min(MIN_STOP_COUNT, stops.length / 2);

  const routes = [
    buildRoute("general", planTour(stops, limitStopCount(ROUTE_PROFILES.general, stops.length * 0.75)), toilets),
    buildRoute("family", planFamilyTour(stops, toilets), toilets),
    hasSeniorRoute ? buildRoute("senior", planTour(stepFreeStops, ROUTE_PROFILES.senior), toilets) : null,
    buildRoute("friends", planTour(stops, ROUTE_PROFILES.friends), toilets),
  ];
  return {
    routes: routes.filter((route) => route !== null),
    steppedSpots: spots.filter((spot) => stepFreeStops.every((stop) => stop.spot !== spot)),
  };
}
