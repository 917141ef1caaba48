import { RADIANS_PER_DEGREE } from "@/constants/units";
import { METERS_PER_DEGREE_LAT } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import type { PathNetwork } from "@/domain/walking/path-graph";
import { AREA_CENTER } from "./catalog";

const METERS_PER_DEGREE_LNG = METERS_PER_DEGREE_LAT * Math.cos(AREA_CENTER.lat * RADIANS_PER_DEGREE);

export interface WayDescription {
  /** "east,north" pairs in meters from `AREA_CENTER`, as in "0,0 100,0". */
  points: string;
  hasSteps?: boolean;
  isOneWay?: boolean;
}

export function getGridPosition(eastM: number, northM: number): Position {
  return {
    lat: AREA_CENTER.lat + northM / METERS_PER_DEGREE_LAT,
    lng: AREA_CENTER.lng + eastM / METERS_PER_DEGREE_LNG,
  };
}

/** The inverse of `WayDescription.points`, without repeated points. */
export function formatGridPath(path: Position[] = []): string {
  const points = path.map(({ lat, lng }) => {
    const eastM = Math.round((lng - AREA_CENTER.lng) * METERS_PER_DEGREE_LNG);
    const northM = Math.round((lat - AREA_CENTER.lat) * METERS_PER_DEGREE_LAT);
    return `${eastM},${northM}`;
  });
  return points.filter((point, index) => point !== points[index - 1]).join(" ");
}

/** Ways connect where they share a point. */
export function buildPathNetwork(ways: WayDescription[]): PathNetwork {
  const points = [...new Set(ways.flatMap((way) => way.points.split(" ")))];
  return {
    nodes: points.map((point) => {
      const [eastM = 0, northM = 0] = point.split(",").map(Number);
      const { lat, lng } = getGridPosition(eastM, northM);
      return [lat, lng];
    }),
    ways: ways.map((way) => ({
      nodeIndexes: way.points.split(" ").map((point) => points.indexOf(point)),
      hasSteps: way.hasSteps ?? false,
      isOneWay: way.isOneWay ?? false,
    })),
  };
}
