import { RADIANS_PER_DEGREE } from "@/constants/units";
import { clampNumber } from "@/utils/clamp-number";
import type { Position } from "../geo/position";

/** The width of the world at zoom 0, in points. */
export const WORLD_SIZE = 256;
export const MAX_ZOOM = 21;
/** Keeps a single position, or several close ones, at street level. */
const DEFAULT_MAX_FIT_ZOOM = 16;
/** Room for a pin at the edge of a fitted view, in points. */
const DEFAULT_FIT_MARGIN = 40;
/** Limits the top and the bottom margin of a short map, as a fraction of its height. */
const MAX_VERTICAL_MARGIN_RATIO = 0.2;

export interface MapBounds {
  swLat: number;
  swLng: number;
  neLat: number;
  neLng: number;
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

/** Without `zoom`, the map keeps its current one. */
export interface CameraTarget {
  center: Position;
  zoom?: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** Shows all of `positions`. */
interface FitFocus {
  type: "fit";
  positions: Position[];
  maxZoom?: number;
  margin?: number;
}

export type MapFocus =
  /** Without `zoom`, the map keeps its current one. */
  | { type: "center"; position: Position; zoom?: number }
  | FitFocus
  /** Fills the map with `bounds`, centered as near to `position` as that allows. */
  | { type: "cover"; bounds: MapBounds; position: Position };

export interface Point {
  x: number;
  y: number;
}

/** Web Mercator coordinates in points. */
export function projectPosition({ lat, lng }: Position, zoom = 0): Point {
  const scale = (WORLD_SIZE * 2 ** zoom) / (2 * Math.PI);
  return { x: lng * RADIANS_PER_DEGREE * scale, y: Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) * scale };
}

export function unprojectPoint({ x, y }: Point, zoom = 0): Position {
  const scale = (WORLD_SIZE * 2 ** zoom) / (2 * Math.PI);
  return { lat: Math.atan(Math.sinh(y / scale)) / RADIANS_PER_DEGREE, lng: x / scale / RADIANS_PER_DEGREE };
}

export function getCorners({ swLat, swLng, neLat, neLng }: MapBounds): Position[] {
  return [
    { lat: swLat, lng: swLng },
    { lat: neLat, lng: neLng },
  ];
}

/** The bounding box of `positions`, with its size in points at zoom 0. */
export function measureExtent(positions: Position[]): ViewportSize & { center: Position } {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const position of positions) {
    const { x, y } = projectPosition(position);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const center = unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  return { center, width: max.x - min.x, height: max.y - min.y };
}

export function fitPositions(focus: FitFocus, viewport: ViewportSize): MapCamera {
  const { positions, maxZoom = DEFAULT_MAX_FIT_ZOOM, margin = DEFAULT_FIT_MARGIN } = focus;
  if (positions.length === 0) return { center: { lat: 0, lng: 0 }, zoom: 1 };
  const { center, width, height } = measureExtent(positions);
  const innerWidth = Math.max(viewport.width - 2 * margin, margin);
  const verticalMargin = Math.min(margin, viewport.height * MAX_VERTICAL_MARGIN_RATIO);
  const innerHeight = Math.max(viewport.height - 2 * verticalMargin, margin);
  return { center, zoom: Math.min(maxZoom, Math.log2(Math.min(innerWidth / width, innerHeight / height))) };
}

function clampToRange(value: number, middle: number, range: number): number {
  return clampNumber(value, middle - range / 2, middle + range / 2);
}

function coverBounds(bounds: MapBounds, position: Position, viewport: ViewportSize): MapCamera {
  const extent = measureExtent(getCorners(bounds));
  const scale = Math.max(viewport.width / extent.width, viewport.height / extent.height);
  const middle = projectPosition(extent.center);
  const target = projectPosition(position);
  const center = unprojectPoint({
    x: clampToRange(target.x, middle.x, extent.width - viewport.width / scale),
    y: clampToRange(target.y, middle.y, extent.height - viewport.height / scale),
  });
  return { center, zoom: Math.min(MAX_ZOOM, Math.log2(scale)) };
}

/** The edges of the map that other views hide, in points. A camera centers on the part between them. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export function getFocusCamera(focus: MapFocus, { width, height }: ViewportSize, padding: MapPadding): CameraTarget {
  const visibleHeight = height - padding.top - padding.bottom;
  switch (focus.type) {
    case "center":
      return { center: focus.position, zoom: focus.zoom };
    case "fit":
      return fitPositions(focus, { width, height: visibleHeight });
    case "cover":
      // The map shows between the controls at its top, so the bounds must reach that edge too.
      return coverBounds(focus.bounds, focus.position, { width, height: visibleHeight + 2 * padding.top });
  }
}
