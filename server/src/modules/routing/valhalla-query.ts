import polylineCodec from "@googlemaps/polyline-codec";
import type { Actor } from "@valhallajs/valhallajs";
import { z } from "zod";
import type { EngineRoute, RouteRequest } from "./routing-engine.ts";

const SHAPE_PRECISION = 6;
const WALKING_SPEED_KMH = 4.5;
const MAX_WALK_DISTANCE_M = 100_000;
/** Valhalla's default of 35 km gives a point far from any road a confident, wrong route. */
const SEARCH_CUTOFF_M = { drive: 1500, walk: 250 };
/** Too far apart, unconnected regions, no edge nearby, and no path. */
const NO_ROUTE_CODES = new Set([154, 170, 171, 442]);

const responseSchema = z.object({
  trip: z.object({
    summary: z.object({ length: z.number(), time: z.number() }),
    legs: z.tuple([z.object({ shape: z.string() })]),
  }),
});

/** Valhalla's options for snapping a location to the graph. */
export interface SnapOptions {
  /** An edge that leads to fewer nodes than this is treated as a disconnected fragment. */
  minimum_reachability: number;
  /** Every edge within this many meters is a candidate, besides the nearest one. */
  radius: number;
}

function buildQuery({ from, to, mode, avoidSteps }: RouteRequest, snapOptions: SnapOptions): Record<string, unknown> {
  const locationOptions = { ...snapOptions, search_cutoff: SEARCH_CUTOFF_M[mode] };
  const pedestrian = {
    type: avoidSteps ? "wheelchair" : "foot",
    walking_speed: WALKING_SPEED_KMH,
    max_distance: MAX_WALK_DISTANCE_M,
  };
  return {
    locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, ...locationOptions })),
    costing: mode === "drive" ? "auto" : "pedestrian",
    costing_options: { pedestrian },
    directions_type: "none",
  };
}

export async function queryRoute(
  actor: Actor,
  request: RouteRequest,
  snapOptions: SnapOptions,
): Promise<EngineRoute | null> {
  try {
    const { summary, legs } = responseSchema.parse(await actor.route(buildQuery(request, snapOptions))).trip;
    return {
      distanceM: Math.round(summary.length * 1000),
      durationSec: Math.round(summary.time),
      path: polylineCodec.decode(legs[0].shape, SHAPE_PRECISION).map(([lat, lng]) => ({ lat, lng })),
    };
  } catch (error) {
    if (error instanceof Error && "code" in error && NO_ROUTE_CODES.has(Number(error.code))) return null;
    throw error;
  }
}
