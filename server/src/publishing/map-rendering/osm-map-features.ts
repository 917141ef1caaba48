import { bbox } from "@turf/bbox";
import { bboxClip } from "@turf/bbox-clip";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { truncate } from "@turf/truncate";
import type { FeatureCollection, Geometry, Polygon } from "geojson";
import { type Box, convertCoastlines } from "./coastline.ts";
import { getLineParts, getPointParts, getPolygonParts } from "./geometry-parts.ts";
import type { TaggedFeature, Tags } from "./map-features.ts";
import { getLineKind, getPointKind, getPolygonKind, getRoofColorName, isLandmark } from "./osm-feature-kinds.ts";
import { getOverlayBounds } from "./overlay-bounds.ts";
import { isUnderground } from "./way-classes.ts";

/** Features are cut beyond the overlay's edge, where the cut does not show as a shore or a facade. */
const CLIP_MARGIN_RATIO = 0.05;

function getClipBox(boundary: Polygon): Box {
  const { swLat, swLng, neLat, neLng } = getOverlayBounds(boundary);
  const lngMargin = (neLng - swLng) * CLIP_MARGIN_RATIO;
  const latMargin = (neLat - swLat) * CLIP_MARGIN_RATIO;
  return [swLng - lngMargin, swLat - latMargin, neLng + lngMargin, neLat + latMargin];
}

function getBuildingProperties(footprint: Polygon, tags: Tags, boundary: Polygon): Tags {
  const [west, south, east, north] = bbox(footprint);
  const isInsideBoundary = booleanPointInPolygon([(west + east) / 2, (south + north) / 2], boundary);
  const kind = isLandmark(tags, isInsideBoundary) ? "landmark" : "building";
  const roof = isInsideBoundary ? getRoofColorName(tags) : undefined;
  return roof === undefined ? { kind } : { kind, roof };
}

function convertPolygons(
  { id, geometry, properties: tags }: TaggedFeature,
  box: Box,
  boundary: Polygon,
): TaggedFeature[] {
  const kind = getPolygonKind(tags, String(id).startsWith("relation/"));
  if (kind === undefined) return [];
  return getPolygonParts(geometry).flatMap((coordinates) => {
    const polygon = bboxClip({ type: "Polygon", coordinates }, box).geometry;
    if (polygon.type !== "Polygon" || polygon.coordinates.length === 0) return [];
    const properties = kind === "building" ? getBuildingProperties(polygon, tags, boundary) : { kind };
    return { type: "Feature", properties, geometry: polygon };
  });
}

function convertLines({ geometry, properties: tags }: TaggedFeature, box: Box): TaggedFeature[] {
  const kind = getLineKind(tags);
  if (kind === undefined) return [];
  // paths.geojson repeats the walkable steps, and treads drawn twice would interfere.
  const highway = tags.highway === "steps" ? "footway" : tags.highway;
  const properties = kind === "road" ? { kind, highway } : { kind };
  const clipped = bboxClip({ type: "MultiLineString", coordinates: getLineParts(geometry) }, box);
  return getLineParts(clipped.geometry).map((coordinates) => ({
    type: "Feature",
    properties,
    geometry: { type: "LineString", coordinates },
  }));
}

function convertPoints(
  { geometry, properties: tags }: TaggedFeature,
  [west, south, east, north]: Box,
): TaggedFeature[] {
  const kind = getPointKind(tags);
  if (kind === undefined) return [];
  return getPointParts(geometry)
    .filter(([lng = 0, lat = 0]) => lng >= west && lng <= east && lat >= south && lat <= north)
    .map((coordinates) => ({ type: "Feature", properties: { kind }, geometry: { type: "Point", coordinates } }));
}

function convertFeature(feature: TaggedFeature, box: Box, boundary: Polygon): TaggedFeature[] {
  if (isUnderground(feature.properties) || feature.properties.indoor === "yes") return [];
  if (feature.geometry.type.endsWith("Polygon")) return convertPolygons(feature, box, boundary);
  return feature.geometry.type.endsWith("LineString") ? convertLines(feature, box) : convertPoints(feature, box);
}

/** Converts features of `osmium export`, with ids such as `way/123`, into the content of map-features.geojson. */
export function convertOsmFeatures(
  osmFeatures: Iterable<TaggedFeature>,
  boundary: Polygon,
): FeatureCollection<Geometry, Tags> {
  const box = getClipBox(boundary);
  const sourceFeatures = [...osmFeatures];
  const coastlines = sourceFeatures
    .filter(({ properties }) => properties.natural === "coastline")
    .flatMap(({ geometry }) => getLineParts(geometry));
  const features = [
    ...convertCoastlines(coastlines, box),
    ...sourceFeatures.flatMap((feature) => convertFeature(feature, box, boundary)),
  ];
  return truncate({ type: "FeatureCollection", features });
}
