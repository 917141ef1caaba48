import type { OsmTags } from "../path-network/way-rules.ts";
import type { LineKind, PointKind, PolygonKind } from "./map-features.ts";
import { getWayClass } from "./way-classes.ts";

/** A lower summit is a mound or an outcrop, which a mountain symbol would exaggerate. */
const MIN_PEAK_ELEVATION_M = 200;

/** The first rule that matches decides the kind. */
type TagRule<Kind> = [kind: Kind, key: string, values: string[]];

const POLYGON_RULES: TagRule<PolygonKind>[] = [
  ["water", "natural", ["water"]],
  ["water", "waterway", ["riverbank", "dock"]],
  ["water", "landuse", ["reservoir", "basin"]],
  ["water", "leisure", ["swimming_pool"]],
  ["water", "amenity", ["fountain"]],
  ["land", "man_made", ["pier", "breakwater", "quay", "groyne"]],
  ["forest", "natural", ["wood"]],
  ["forest", "landuse", ["forest"]],
  ["garden", "leisure", ["garden"]],
  ["garden", "landuse", ["orchard", "vineyard", "allotments"]],
  ["sand", "natural", ["sand", "beach"]],
  ["sand", "leisure", ["playground"]],
  ["pitch", "leisure", ["pitch", "track"]],
  ["grass", "landuse", ["grass", "meadow", "village_green", "flowerbed", "farmland", "recreation_ground"]],
  ["grass", "natural", ["grassland", "heath", "fell", "wetland"]],
  ["grass", "leisure", ["golf_course", "common"]],
  ["park", "leisure", ["park"]],
  ["park", "landuse", ["cemetery"]],
  ["park", "natural", ["scrub"]],
  ["rock", "natural", ["bare_rock", "scree", "shingle"]],
  ["plaza", "place", ["square"]],
  ["plaza", "area:highway", ["pedestrian", "footway"]],
];

const LINE_RULES: TagRule<LineKind>[] = [
  ["city-wall", "barrier", ["city_wall"]],
  ["city-wall", "historic", ["citywalls"]],
  ["pier", "man_made", ["pier", "breakwater", "groyne"]],
  ["wall", "barrier", ["wall"]],
  ["cliff", "natural", ["cliff"]],
  ["ridge", "natural", ["ridge", "arete"]],
  ["tree-row", "natural", ["tree_row"]],
  ["river", "waterway", ["river", "stream", "canal"]],
  ["railway", "railway", ["rail", "narrow_gauge", "light_rail", "funicular"]],
  ["cableway", "aerialway", ["cable_car", "gondola", "chair_lift"]],
];

export const LINE_TAG_KEYS = [...new Set(["highway", ...LINE_RULES.map(([, key]) => key)])];

const POINT_RULES: TagRule<PointKind>[] = [
  ["tree", "natural", ["tree"]],
  ["peak", "natural", ["peak", "volcano"]],
  ["fountain", "amenity", ["fountain"]],
  ["tower", "tower:type", ["defensive", "watchtower"]],
];

function matchRules<Kind>(rules: TagRule<Kind>[], tags: OsmTags): Kind | undefined {
  return rules.find(([, key, values]) => values.includes(tags[key] ?? ""))?.[0];
}

/** osmium exports every closed way as a polygon, but a closed highway without `area=yes` is only a loop. */
export function getPolygonKind(tags: OsmTags, isRelation: boolean): PolygonKind | undefined {
  if (tags.building !== undefined && tags.building !== "no") return "building";
  const isPedestrian = tags.highway === "pedestrian" || tags.highway === "footway";
  if (isPedestrian && tags.man_made !== "pier" && (isRelation || tags.area === "yes")) return "plaza";
  return matchRules(POLYGON_RULES, tags);
}

export function getLineKind(tags: OsmTags): LineKind | undefined {
  const isRoad = tags.highway !== undefined && getWayClass(tags) !== undefined;
  return matchRules(LINE_RULES, tags) ?? (isRoad ? "road" : undefined);
}

export function getPointKind(tags: OsmTags): PointKind | undefined {
  const kind = matchRules(POINT_RULES, tags);
  return kind === "peak" && Number.parseFloat(tags.ele ?? "") < MIN_PEAK_ELEVATION_M ? undefined : kind;
}
