import { area as getAreaM2 } from "@turf/area";
import { isInsidePolygon } from "../../geo/boundary.ts";
import { localizeText, type LocalizedText } from "../../localized-text.ts";
import type { Position } from "../../schemas/position.ts";
import { getGeometryPosition, getOsmNames } from "../osm-import/osm-features.ts";
import type { OsmFeature } from "../osm-import/osmium.ts";
import type { AreaBoundary } from "./draft-input.ts";
import { getProminence } from "./prominence.ts";

/** A feature that covers more of the area than this is another outline of the area itself. */
const MAX_AREA_SHARE = 0.6;

export const AREA_FEATURE_ID = "boundary";

export interface Sight extends Position {
  feature: OsmFeature;
  name: LocalizedText;
  prominence: number;
}

/** Returns the named sights inside the boundary, the most prominent first. */
export function rankSights(features: OsmFeature[], boundary: AreaBoundary): Sight[] {
  const maxAreaM2 = getAreaM2(boundary) * MAX_AREA_SHARE;
  const polygonIds = new Set(features.filter(({ geometry }) => geometry.type === "MultiPolygon").map(({ id }) => id));
  const areaNames = new Set(Object.values(getOsmNames(boundary.properties) ?? {}));
  const sights: Sight[] = [];
  for (const feature of features) {
    const name = getOsmNames(feature.properties);
    const isPolygonOutline = feature.geometry.type === "LineString" && polygonIds.has(feature.id);
    if (!name || isPolygonOutline) continue;

    const prominence = getProminence(feature);
    const isAreaItself = areaNames.has(localizeText(name, "en")) || getAreaM2(feature) > maxAreaM2;
    if (prominence === 0 || isAreaItself) continue;

    const position = getGeometryPosition(feature.geometry);
    if (isInsidePolygon(position, boundary.geometry)) sights.push({ ...position, feature, name, prominence });
  }
  return sights.sort((first, second) => second.prominence - first.prominence);
}

/** An area needs one spot to be valid. Where no sight is mapped, that is the area itself. */
export function convertAreaToSight({ geometry, properties }: AreaBoundary, name: LocalizedText): Sight {
  const feature: OsmFeature = {
    type: "Feature",
    id: AREA_FEATURE_ID,
    geometry: { type: "MultiPolygon", coordinates: [geometry.coordinates] },
    properties,
  };
  return { ...getGeometryPosition(geometry), feature, name, prominence: getProminence(feature) };
}
