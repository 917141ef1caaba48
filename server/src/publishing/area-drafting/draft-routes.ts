import { clamp, maxBy, sortBy, sumBy, uniq } from "es-toolkit";
import { getDistanceToPathM } from "../../geo/segments.ts";
import type { LocalizedText } from "../../localized-text.ts";
import { isGate } from "../catalog-records.ts";
import type { PathNetwork } from "../path-network/path-network.ts";
import type { RouteAudience } from "../path-network/route-line.ts";
import type { DraftFacility } from "./draft-facilities.ts";
import type { DraftSpot } from "./draft-spots.ts";
import { ROUTE_PROFILES, type RouteProfile } from "./route-profiles.ts";
import { getTourLengthM, getTourPath, insertStop, shortenTour, type Tour } from "./tour-ordering.ts";
import { findStops, snapArea, type Stop } from "./walk-matrix.ts";

const MIN_STOP_LIMIT = 2;
const MAX_SEED_COUNT = 8;
/** A walk that must omit more than two thirds of the spots is not a tour of the area. */
const MIN_SENIOR_SPOT_SHARE = 1 / 3;
const MAX_TOILET_DISTANCE_M = 50;
/** A shorter tour is one sight at a gate, which the family score would favor over any walk. */
const MIN_FAMILY_LENGTH_M = 100;
/** How many meters of a family's walk one point of prominence is worth. */
const FAMILY_METERS_PER_POINT = 50;
const DURATION_STEP_MIN = 5;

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
function fillTour(stops: Stop[], { maxStopCount, maxSpotShare, maxLengthM }: RouteProfile): Tour {
  const stopLimit = clamp(Math.floor(stops.length * maxSpotShare), MIN_STOP_LIMIT, maxStopCount);
  let tour: Tour = [];
  for (const stop of stops) {
    if (tour.length >= stopLimit) break;
    const extendedTour = insertStop(tour, stop);
    if (tour.length === 0 || getTourLengthM(extendedTour) <= maxLengthM) tour = extendedTour;
  }
  return tour;
}

function getTourProminence(tour: Tour): number {
  return sumBy(tour, (stop) => stop.spot.prominence);
}

/** Starts from each of the leading stops in turn, since a remote one can use up the whole length. */
function planTour(stops: Stop[], profile: RouteProfile): Tour {
  const tours = stops.slice(0, MAX_SEED_COUNT).map((seed) => fillTour(uniq([seed, ...stops]), profile));
  return shortenTour(maxBy(tours, getTourProminence) ?? []);
}

function isPastToilet(tour: Tour, toilets: DraftFacility[]): boolean {
  const path = getTourPath(tour);
  return toilets.some((toilet) => getDistanceToPathM(toilet, path) <= MAX_TOILET_DISTANCE_M);
}

/** Compares the clusters around each stop, and prefers those whose walk passes a toilet. */
function planFamilyTour(stops: Stop[], toilets: DraftFacility[]): Tour {
  const clusters = stops.map((center) => sortBy(stops, [(stop) => center.legs.get(stop.spot)?.cost]));
  const tours = clusters.map((cluster) => shortenTour(fillTour(cluster, ROUTE_PROFILES.family)));
  const longEnoughTours = tours.filter((tour) => getTourLengthM(tour) >= MIN_FAMILY_LENGTH_M);
  const toursPastToilet = longEnoughTours.filter((tour) => isPastToilet(tour, toilets));
  const getScore = (tour: Tour): number => getTourProminence(tour) - getTourLengthM(tour) / FAMILY_METERS_PER_POINT;
  return maxBy(toursPastToilet, getScore) ?? maxBy(longEnoughTours, getScore) ?? maxBy(tours, getScore) ?? [];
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
  const area = snapArea(network, spots, facilities.filter(isGate));
  const toilets = facilities.filter((facility) => facility.kind === "toilet");
  const stops = findStops(area, () => true);
  const stepFreeStops = findStops(area, (way) => !way.hasSteps && way.isPaved);
  const hasSeniorRoute = stepFreeStops.length >= stops.length * MIN_SENIOR_SPOT_SHARE;

  const routes = [
    buildRoute("general", planTour(stops, ROUTE_PROFILES.general), toilets),
    buildRoute("family", planFamilyTour(stops, toilets), toilets),
    hasSeniorRoute ? buildRoute("senior", planTour(stepFreeStops, ROUTE_PROFILES.senior), toilets) : null,
    buildRoute("friends", planTour(stops, ROUTE_PROFILES.friends), toilets),
  ];
  return {
    routes: routes.filter((route) => route !== null),
    steppedSpots: spots.filter((spot) => stepFreeStops.every((stop) => stop.spot !== spot)),
  };
}
