import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Polygon, Position } from "geojson";
import { getLineParts, getPointParts, getPolygonParts } from "../../geo/geojson-geometry.ts";
import { LINE_KINDS, POINT_KINDS, POLYGON_KINDS, ROOF_COLOR_NAMES } from "./map-features.ts";
import type { LineKind, PointKind, PolygonKind, RoofColorName, TaggedFeature } from "./map-features.ts";
import { getSignedArea, type Vector } from "./plane-geometry.ts";
import type { Projection } from "./projection.ts";
import { getWayClass, type WayClass } from "./way-classes.ts";

/** A road or a path takes its way class as its kind. */
export type SceneLineKind = Exclude<LineKind, "road"> | WayClass;

export interface ScenePolygon {
  kind: PolygonKind;
  /** The outer ring, then the holes. The interior is on the right of every ring. */
  rings: Vector[][];
  /** The area of the outer ring. */
  area: number;
  roof: RoofColorName | undefined;
  isInsideBoundary: boolean;
}

/** Everything that a map shows, in scene units. */
export interface Scene {
  width: number;
  height: number;
  polygons: ScenePolygon[];
  lines: { kind: SceneLineKind; points: Vector[] }[];
  points: { kind: PointKind; point: Vector }[];
}

function projectRings(rings: Position[][], projection: Projection): Vector[][] {
  return rings.map((ring, index) => {
    const points = ring.map(projection.projectPosition);
    const isClockwise = getSignedArea(points) > 0;
    const isOuterRing = index === 0;
    return isClockwise === isOuterRing ? points : points.toReversed();
  });
}

function projectPolygons(feature: TaggedFeature, boundary: Polygon, projection: Projection): ScenePolygon[] {
  const kind = POLYGON_KINDS.find((name) => name === feature.properties.kind);
  if (kind === undefined) return [];
  const roof = ROOF_COLOR_NAMES.find((name) => name === feature.properties.roof);
  return getPolygonParts(feature.geometry).map((part) => {
    const rings = projectRings(part, projection);
    const isInsideBoundary = booleanPointInPolygon(part[0]?.[0] ?? [], boundary);
    return { kind, rings, area: getSignedArea(rings[0] ?? []), roof, isInsideBoundary };
  });
}

function projectLines({ geometry, properties }: TaggedFeature, projection: Projection): Scene["lines"] {
  const featureKind = LINE_KINDS.find((name) => name === properties.kind);
  const kind = featureKind === "road" ? getWayClass(properties) : featureKind;
  if (kind === undefined) return [];
  return getLineParts(geometry).map((part) => ({ kind, points: part.map(projection.projectPosition) }));
}

function projectPoints({ geometry, properties }: TaggedFeature, projection: Projection): Scene["points"] {
  const kind = POINT_KINDS.find((name) => name === properties.kind);
  if (kind === undefined) return [];
  return getPointParts(geometry).map((part) => ({ kind, point: projection.projectPosition(part) }));
}

export function createScene(features: TaggedFeature[], boundary: Polygon, projection: Projection): Scene {
  return {
    width: projection.widthPx / projection.pixelsPerUnit,
    height: projection.heightPx / projection.pixelsPerUnit,
    polygons: features.flatMap((feature) => projectPolygons(feature, boundary, projection)),
    lines: features.flatMap((feature) => projectLines(feature, projection)),
    points: features.flatMap((feature) => projectPoints(feature, projection)),
  };
}

/** Largest first, so that a lawn is painted over its park and a grove over its lawn. */
export function selectPolygons(scene: Scene, kinds: readonly PolygonKind[]): ScenePolygon[] {
  return scene.polygons.filter(({ kind }) => kinds.includes(kind)).sort((first, second) => second.area - first.area);
}

export function selectLines(scene: Scene, kinds: readonly SceneLineKind[]): Vector[][] {
  return scene.lines.filter(({ kind }) => kinds.includes(kind)).map(({ points }) => points);
}

export function selectPoints(scene: Scene, pointKind: PointKind): Vector[] {
  return scene.points.filter(({ kind }) => kind === pointKind).map(({ point }) => point);
}
