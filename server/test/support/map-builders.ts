import { createMetricGrid } from "./metric-grid.ts";

// At 60° N, Web Mercator stretches the map by a factor of 2.
export const { buildPosition, buildPoint, buildLine, buildRing } = createMetricGrid({ lat: 60, lng: 10 });

export function buildPolygon(properties, ...rings) {
  return { type: "Feature", properties, geometry: { type: "Polygon", coordinates: rings } };
}

export function buildBoundary(sideM = 1000) {
  return { type: "Polygon", coordinates: [buildRing(0, 0, sideM, sideM)] };
}
