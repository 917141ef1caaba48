import fs from "node:fs/promises";
import path from "node:path";
import { area as getAreaM2 } from "@turf/area";
import { bbox as getBox } from "@turf/bbox";
import { bboxClip as clipToBox } from "@turf/bbox-clip";
import type { BBox, Feature, Polygon } from "geojson";
import type { Bounds } from "../../geo/bounds.ts";
import { OperatorError } from "../../operator-error.ts";
import { readBoundaryFile, readFeatureFile } from "../catalog-files/geojson-file.ts";
import { LINE_TAG_KEYS } from "../map-rendering/osm-feature-kinds.ts";
import { getLargestPolygon } from "../osm-import/osm-features.ts";
import { runOsmium, streamOsmFeatures, type OsmFeature } from "../osm-import/osmium.ts";
import type { OsmTags } from "../path-network/way-rules.ts";
import { isSettlement } from "./area-identity.ts";

/** Matches `way/1`, `w1`, `Relation 1` and an openstreetmap.org address. */
const OSM_ID_PATTERN = /^(?:https?:\/\/[^/]+\/)?(w|way|r|relation)[\s/:]*(\d+)(?:[/?#].*)?$/;
/** Allows for a boundary that is drawn a little beyond the edge of an extract. */
const MIN_COVERED_AREA_SHARE = 0.9;

export interface AreaBoundary extends Feature<Polygon, OsmTags> {
  /** The other parts of a multipolygon, since an area has one outline. */
  omittedPartCount: number;
}

/** Returns an id such as `way/123`. */
export function parseOsmId(text: string): string {
  const [, type, number] = OSM_ID_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (!type) throw new OperatorError(`--osm-id must be way/NUMBER or relation/NUMBER, received "${text}"`);
  return `${type.startsWith("w") ? "way" : "relation"}/${Number(number)}`;
}

export async function readOsmBoundary(filePath: string, osmId: string, workDirectory: string): Promise<AreaBoundary> {
  const objectPath = path.join(workDirectory, "boundary.osm.pbf");
  const osmiumId = osmId.replace("way/", "w").replace("relation/", "r");
  await runOsmium("getid", filePath, [osmiumId, "--add-referenced", "--output", objectPath]);

  for await (const { id, geometry, properties } of streamOsmFeatures(objectPath, ["--keep-untagged"])) {
    if (id !== osmId || geometry.type !== "MultiPolygon") continue;
    const omittedPartCount = geometry.coordinates.length - 1;
    return { type: "Feature", id, geometry: getLargestPolygon(geometry), properties, omittedPartCount };
  }
  throw new OperatorError(
    `--osm-id ${osmId} is not a complete, closed outline in ${filePath}. Use a larger extract or --boundary-file.`,
  );
}

export async function readAuthoredBoundary(filePath: string): Promise<AreaBoundary> {
  const geometry = await readBoundaryFile(filePath);
  const feature = (await readFeatureFile(filePath)).find((candidate) => candidate.geometry.type.endsWith("Polygon"));
  return { type: "Feature", geometry, properties: feature?.properties ?? {}, omittedPartCount: 0 };
}

/** An outline can be complete in an extract that holds few of the paths and sights inside it. */
export function assertBoundaryCovered(boundary: Polygon, { swLng, swLat, neLng, neLat }: Bounds): void {
  const extractBox: BBox = [swLng, swLat, neLng, neLat];
  const coveredShare = getAreaM2(clipToBox(boundary, extractBox)) / getAreaM2(boundary);
  if (coveredShare >= MIN_COVERED_AREA_SHARE) return;
  throw new OperatorError(
    `The extract covers ${Math.floor(coveredShare * 100)}% of the boundary. Use one that contains the boundary's box ` +
      `${getBox(boundary).join()} (west,south,east,north), received ${extractBox.join()}.`,
  );
}

/**
 * Returns the features whose box overlaps `bounds`, and the settlements and peaks beyond it. It streams the whole file,
 * because `osmium extract` allocates about 4 GB of id bitmaps, even for one city.
 */
export async function readFeatures(filePath: string, bounds: Bounds, workDirectory: string): Promise<OsmFeature[]> {
  // Without `linear_tags`, every building would be exported a second time as a line.
  const configPath = path.join(workDirectory, "export-config.json");
  await fs.writeFile(configPath, JSON.stringify({ linear_tags: LINE_TAG_KEYS, area_tags: true }));

  const features: OsmFeature[] = [];
  const distantFeatures: OsmFeature[] = [];
  for await (const feature of streamOsmFeatures(filePath, ["--config", configPath])) {
    const [west, south, east, north] = getBox(feature);
    const isInBounds = west <= bounds.neLng && east >= bounds.swLng && south <= bounds.neLat && north >= bounds.swLat;
    if (isInBounds) features.push(feature);
    else if (isSettlement(feature) || feature.properties.natural === "peak") distantFeatures.push(feature);
  }
  if (features.length === 0) {
    throw new OperatorError(`${filePath} has no data at the boundary. GeoJSON coordinates are [lng, lat].`);
  }
  return [...features, ...distantFeatures];
}
