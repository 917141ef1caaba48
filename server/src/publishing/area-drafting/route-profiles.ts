import type { LocalizedText } from "../../localized-text.ts";
import type { RouteAudience } from "../path-network/route-line.ts";

export interface RouteProfile {
  id: string;
  name: LocalizedText;
  maxStopCount: number;
  /** Keeps the routes different in an area with few spots. */
  maxSpotShare: number;
  maxLengthM: number;
  speedMPerMin: number;
  stopDurationMin: number;
}

export const ROUTE_PROFILES: Record<RouteAudience, RouteProfile> = {
  general: {
    id: "highlights",
    name: { en: "Highlights", zh: "精华路线" },
    maxStopCount: 8,
    maxSpotShare: 0.75,
    maxLengthM: 5000,
    speedMPerMin: 70,
    stopDurationMin: 6,
  },
  family: {
    id: "family",
    name: { en: "Short family walk", zh: "亲子短线" },
    maxStopCount: 5,
    maxSpotShare: 0.5,
    maxLengthM: 2000,
    speedMPerMin: 55,
    stopDurationMin: 6,
  },
  senior: {
    id: "senior",
    name: { en: "Easy pace, no mapped steps", zh: "慢行路线（地图未标台阶）" },
    maxStopCount: 6,
    maxSpotShare: 0.75,
    maxLengthM: 3000,
    speedMPerMin: 45,
    stopDurationMin: 8,
  },
  friends: {
    id: "friends",
    name: { en: "The long way round", zh: "深度漫游" },
    maxStopCount: Infinity,
    maxSpotShare: 1,
    maxLengthM: 10_000,
    speedMPerMin: 70,
    stopDurationMin: 5,
  },
};
