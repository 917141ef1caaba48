import type { Feature, Geometry } from "geojson";
import { CatalogFileError } from "../catalog-files/catalog-file-error.ts";
import { readFeatureFile } from "../catalog-files/geojson-file.ts";
import type { OsmTags } from "../path-network/way-rules.ts";

export const POLYGON_KINDS = [
  "sea",
  "land",
  "water",
  "park",
  "garden",
  "forest",
  "grass",
  "pitch",
  "sand",
  "rock",
  "plaza",
  "terrace",
  "building",
  "landmark",
] as const;
export const LINE_KINDS = [
  "cliff",
  "wall",
  "city-wall",
  "river",
  "road",
  "railway",
  "cableway",
  "pier",
  "ridge",
  "tree-row",
] as const;
export const POINT_KINDS = ["tree", "peak", "fountain", "tower"] as const;
export const ROOF_COLOR_NAMES = ["gold", "green", "blue", "gray"] as const;

export type PolygonKind = (typeof POLYGON_KINDS)[number];
export type LineKind = (typeof LINE_KINDS)[number];
export type PointKind = (typeof POINT_KINDS)[number];
export type RoofColorName = (typeof ROOF_COLOR_NAMES)[number];

export type TaggedFeature = Feature<Geometry, OsmTags>;

function getAllowedKinds(geometryType: Geometry["type"]): readonly string[] {
  if (geometryType.endsWith("Polygon")) return POLYGON_KINDS;
  return geometryType.endsWith("LineString") ? LINE_KINDS : POINT_KINDS;
}

export async function readMapFeatureFile(filePath: string): Promise<TaggedFeature[]> {
  const features = await readFeatureFile(filePath);
  const problems: string[] = [];
  for (const [index, { geometry, properties }] of features.entries()) {
    const { kind = "", roof } = properties;
    const field = `features[${index}].properties`;
    const kinds = getAllowedKinds(geometry.type);
    if (!kinds.includes(kind)) {
      problems.push(`${field}.kind of a ${geometry.type} must be one of ${kinds.join(", ")}, received "${kind}"`);
    }
    if (roof !== undefined && !ROOF_COLOR_NAMES.some((name) => name === roof)) {
      problems.push(`${field}.roof must be one of ${ROOF_COLOR_NAMES.join(", ")}, received "${roof}"`);
    }
  }
  if (problems.length > 0) throw new CatalogFileError(filePath, problems);
  return features;
}
