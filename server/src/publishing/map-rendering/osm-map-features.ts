import { bboxClip } from "@turf/bbox-clip";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { truncate } from "@turf/truncate";
import { clamp } from "es-toolkit";
import type { FeatureCollection, Geometry, Polygon, Position } from "geojson";
import { getDistanceM } from "../../geo/distance.ts";
import { getLineParts, getPolygonParts } from "../../geo/geojson-geometry.ts";
import type { OsmTags } from "../path-network/way-rules.ts";
import { type Box, convertCoastlines } from "./coastline.ts";
import type { TaggedFeature } from "./map-features.ts";
import { convertBuildings, type OsmBuilding } from "./osm-buildings.ts";
import { getLineKind, getPointKind, getPolygonKind } from "./osm-feature-kinds.ts";
import { getOverlayBounds } from "./overlay-bounds.ts";
import { createProjection } from "./projection.ts";
import { isOpenAirPath, isUnderground } from "./way-classes.ts";

/** Features are cut this many scene units beyond the overlay, where the cut does not show as a shore or a facade. */
const CLIP_MARGIN_UNITS = 40;
/** Peaks beyond the overlay are kept, since they tell the renderer that the area lies in a mountain range. */
const MAX_PEAK_DISTANCE_M = 1500;

function getClipBox(boundary: Polygon): Box {
  const bounds = getOverlayBounds(boundary);
  const { swLat, swLng, neLat, neLng } = bounds;
  const { widthPx, heightPx, pixelsPerUnit } = createProjection(bounds);
  const marginPx = CLIP_MARGIN_UNITS * pixelsPerUnit;
  const lngMargin = ((neLng - swLng) * marginPx) / widthPx;
  const latMargin = ((neLat - swLat) * marginPx) / heightPx;
  return [swLng - lngMargin, swLat - latMargin, neLng + lngMargin, neLat + latMargin];
}

function clipPolygons(geometry: Geometry, box: Box): Polygon[] {
  return getPolygonParts(geometry)
    .flatMap((coordinates) => getPolygonParts(bboxClip({ type: "Polygon", coordinates }, box).geometry))
    .filter((rings) => rings.length > 0)
    .map((coordinates) => ({ type: "Polygon", coordinates }));
}

function convertLines({ geometry, properties: tags }: TaggedFeature, box: Box): TaggedFeature[] {
  if (geometry.type !== "LineString") return [];
  const kind = getLineKind(tags);
  if (kind === undefined) return [];
  // paths.geojson repeats the walkable steps, and treads drawn twice would interfere.
  const highway = tags.highway === "steps" ? "footway" : tags.highway;
  const properties = kind === "road" ? { kind, highway } : { kind };
  const clipped = bboxClip(geometry, box);
  return getLineParts(clipped.geometry).map((coordinates) => ({
    type: "Feature",
    properties,
    geometry: { type: "LineString", coordinates },
  }));
}

function getDistanceToBoxM([lng = 0, lat = 0]: Position, [west, south, east, north]: Box): number {
  const nearest = { lat: clamp(lat, south, north), lng: clamp(lng, west, east) };
  return getDistanceM({ lat, lng }, nearest);
}

function convertPoint({ geometry, properties: tags }: TaggedFeature, box: Box, boundary: Polygon): TaggedFeature[] {
  const kind = getPointKind(tags);
  if (geometry.type !== "Point" || kind === undefined) return [];
  if (getDistanceToBoxM(geometry.coordinates, box) > (kind === "peak" ? MAX_PEAK_DISTANCE_M : 0)) return [];
  // Street trees are mapped in patches, which would draw the eye away from the area.
  if (kind === "tree" && !booleanPointInPolygon(geometry, boundary)) return [];
  return [{ type: "Feature", properties: { kind }, geometry }];
}

/** Converts features of `osmium export`, with ids such as `way/123`, into the content of map-features.geojson. */
export function convertOsmFeatures(
  osmFeatures: Iterable<TaggedFeature>,
  boundary: Polygon,
): FeatureCollection<Geometry, OsmTags> {
  const box = getClipBox(boundary);
  const coastlines: Position[][] = [];
  const buildings: OsmBuilding[] = [];
  const pathVertices: Position[] = [];
  const otherFeatures: TaggedFeature[] = [];

  for (const feature of osmFeatures) {
    const { id, geometry, properties: tags } = feature;
    if (tags.natural === "coastline") coastlines.push(...getLineParts(geometry));
    if (isUnderground(tags) || tags.indoor === "yes") continue;
    if (isOpenAirPath(tags)) pathVertices.push(...getLineParts(geometry).flat());
    otherFeatures.push(...convertLines(feature, box), ...convertPoint(feature, box, boundary));

    const kind = getPolygonKind(tags, String(id).startsWith("relation/"));
    if (kind === undefined) continue;
    for (const polygon of clipPolygons(geometry, box)) {
      if (kind === "building") buildings.push({ footprint: polygon, tags });
      else otherFeatures.push({ type: "Feature", properties: { kind }, geometry: polygon });
    }
  }

  const landPositions = buildings.flatMap(({ footprint }) => footprint.coordinates.flat().slice(0, 1));
  const features = [
    ...convertCoastlines(coastlines, box, landPositions),
    ...otherFeatures,
    ...convertBuildings(buildings, pathVertices, boundary),
  ];
  return truncate({ type: "FeatureCollection", features });
}
