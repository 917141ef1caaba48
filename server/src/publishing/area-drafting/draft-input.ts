import fs from "node:fs/promises";
import path from "node:path";
import { bbox as getBox } from "@turf/bbox";
import type { Feature, Polygon } from "geojson";
import type { Bounds } from "../../geo/bounds.ts";
import { OperatorError } from "../../operator-error.ts";
import { readBoundaryFile, readFeatureFile } from "../catalog-import/input/geojson-file.ts";
import { getLargestPolygon } from "../osm-import/osm-features.ts";
import { runOsmium, streamOsmFeatures, type OsmFeature } from "../osm-import/osmium.ts";
import type { OsmTags } from "../path-network/way-rules.ts";
import { isSettlement } from "./area-identity.ts";

/** Matches `way/1`, `w1`, `Relation 1` and an openstreetmap.org address. */
const OSM_ID_PATTERN = /^(?:https?:\/\/[^/]+\/)?(w|way|r|relation)[\s/:]*(\d+)(?:[/?#].*)?$/;
/** `osmium extract` takes seconds and gigabytes even on a small file, which is quicker to read whole. */
const MIN_CROPPED_FILE_BYTES = 15_000_000;
/** Takes in the peaks around the area, from which the map gets its mountain scenery. */
const CROP_MARGIN_DEG = 0.03;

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

async function cropExtract(filePath: string, bounds: Bounds, workDirectory: string): Promise<string> {
  if ((await fs.stat(filePath)).size < MIN_CROPPED_FILE_BYTES) return filePath;

  const croppedPath = path.join(workDirectory, "cropped.osm.pbf");
  const southWest = [bounds.swLng, bounds.swLat].map((degrees) => Math.max(-180, degrees - CROP_MARGIN_DEG));
  const northEast = [bounds.neLng, bounds.neLat].map((degrees) => Math.min(180, degrees + CROP_MARGIN_DEG));
  const box = [...southWest, ...northEast].map((degrees) => degrees.toFixed(6)).join();
  await runOsmium("extract", filePath, [`--bbox=${box}`, "--strategy", "smart", "--output", croppedPath]);
  return croppedPath;
}

/** Returns the features whose box overlaps `bounds`, and the settlements and peaks beyond it. */
export async function readFeatures(filePath: string, bounds: Bounds, workDirectory: string): Promise<OsmFeature[]> {
  const features: OsmFeature[] = [];
  const distantFeatures: OsmFeature[] = [];
  for await (const feature of streamOsmFeatures(await cropExtract(filePath, bounds, workDirectory))) {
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
