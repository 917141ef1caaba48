import { buffer as offsetPolygon } from "@turf/buffer";
import type { Polygon } from "geojson";
import { getPolygonParts } from "../../geo/geojson-geometry.ts";
import type { TaggedFeature } from "../map-rendering/map-features.ts";
import { convertOsmFeatures } from "../map-rendering/osm-map-features.ts";
import type { OsmFeature } from "../osm-import/osmium.ts";
import type { AreaDraft } from "./build-area-draft.ts";

const WALL_THICKNESS_M = 1.5;

/** Draws a building as its floor and outer wall, since a roof would cover the exhibits. */
function buildFloorPlan(footprint: Polygon): TaggedFeature[] {
  const interior = offsetPolygon(footprint, -WALL_THICKNESS_M, { units: "meters", steps: 1 });
  const interiorRings = interior ? getPolygonParts(interior.geometry).flat() : [];
  const wall: Polygon = { type: "Polygon", coordinates: [...footprint.coordinates, ...interiorRings] };
  return [
    { type: "Feature", properties: { kind: "plaza" }, geometry: footprint },
    { type: "Feature", properties: { kind: "landmark" }, geometry: wall },
  ];
}

/** Returns the content of map-features.geojson. */
export function buildMapFeatures({ type, boundary }: AreaDraft, features: OsmFeature[]): TaggedFeature[] {
  if (type === "scenic") return convertOsmFeatures(features, boundary.geometry).features;

  const otherFeatures = features.filter((feature) => feature.id !== boundary.id);
  return [...convertOsmFeatures(otherFeatures, boundary.geometry).features, ...buildFloorPlan(boundary.geometry)];
}
