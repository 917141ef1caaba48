import type { Position } from "../../schemas/position.ts";

export interface RouteRequest {
  from: Position;
  to: Position;
  mode: "drive" | "walk";
  avoidSteps: boolean;
}

export interface EngineRoute {
  distanceM: number;
  durationSec: number;
  /** Starts and ends on the network, at the points to which `from` and `to` snapped. */
  path: Position[];
}

export interface RoutingEngine {
  /** Resolves to null outside coverage. Rejects with `routing_unavailable` when the engine cannot run. */
  findRoute: (request: RouteRequest) => Promise<EngineRoute | null>;
}
