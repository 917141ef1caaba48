import { clampNumber } from "@/utils/clamp-number";
import type { Position } from "../geo/position";
import { getCorners, MAX_ZOOM, measureExtent, type MapBounds, type MapFocus } from "./camera";

/** At walking zoom the longer side of an area's map spans this many points, which is near its size in pixels. */
const WALKING_MAP_SIZE = 1800;
/** The lowest zoom at which a large area's paths are distinguishable. */
const MIN_WALKING_ZOOM = 16;
/** Keeps both ends of the directions clear of the map's buttons, in points. */
const DIRECTIONS_MARGIN = 80;

interface MappedArea {
  bounds: MapBounds;
  mapOverlay: MapBounds | null;
}

export type CameraMode =
  /** Shows the directions, else the user if they are on the area's map, else the area. */
  | { type: "automatic" }
  | { type: "follow" }
  /** `focus` is null after a gesture. `interruptedMode` resumes when the selection that interrupted it ends. */
  | { type: "manual"; focus: MapFocus | null; interruptedMode?: CameraMode };

export function interruptCameraMode(mode: CameraMode, focus: MapFocus): CameraMode {
  return { type: "manual", focus, interruptedMode: mode.type === "manual" ? mode.interruptedMode : mode };
}

export function resumeCameraMode(mode: CameraMode): CameraMode {
  return mode.type === "manual" ? (mode.interruptedMode ?? mode) : mode;
}

export function getWalkingZoom(area: MappedArea): number {
  const { width, height } = measureExtent(getCorners(area.mapOverlay ?? area.bounds));
  const zoom = Math.log2(WALKING_MAP_SIZE / Math.max(width, height));
  return clampNumber(zoom, MIN_WALKING_ZOOM, MAX_ZOOM);
}

export function isOnAreaMap(area: MappedArea, { lat, lng }: Position): boolean {
  const { swLat, swLng, neLat, neLng } = area.mapOverlay ?? area.bounds;
  return lat >= swLat && lat <= neLat && lng >= swLng && lng <= neLng;
}

export function getFitFocus(area: MappedArea, positions: Position[], margin?: number): MapFocus {
  return { type: "fit", positions, maxZoom: getWalkingZoom(area), margin };
}

interface GuideScene {
  /** Where a visit begins. */
  startPosition: Position;
  userPosition: Position | null;
  directionsPath: Position[] | undefined;
}

export function isFollowingUser(
  area: MappedArea,
  mode: CameraMode,
  { userPosition, directionsPath }: GuideScene,
): boolean {
  if (!userPosition || mode.type === "manual") return false;
  return mode.type === "follow" || (!directionsPath && isOnAreaMap(area, userPosition));
}

export function getGuideFocus(area: MappedArea, mode: CameraMode, scene: GuideScene): MapFocus | null {
  if (mode.type === "manual") return mode.focus;
  if (scene.userPosition && isFollowingUser(area, mode, scene)) {
    return { type: "center", position: scene.userPosition, zoom: getWalkingZoom(area) };
  }
  if (scene.directionsPath) return getFitFocus(area, scene.directionsPath, DIRECTIONS_MARGIN);
  if (area.mapOverlay) return { type: "cover", bounds: area.mapOverlay, position: scene.startPosition };
  return getFitFocus(area, getCorners(area.bounds));
}
