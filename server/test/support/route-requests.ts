import { parseGridPoints } from "./metric-grid.ts";

/** `ends` are two grid points, such as "0,0 100,0". */
export function buildRouteUrl(ends, parameters = "mode=drive") {
  const [from, to] = parseGridPoints(ends);
  return `/route?from=${from.lat},${from.lng}&to=${to.lat},${to.lng}&${parameters}`;
}
