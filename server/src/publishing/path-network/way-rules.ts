export type OsmTags = Record<string, string | undefined>;

const STREET_HIGHWAYS = new Set([
  "trunk",
  "trunk_link",
  "primary",
  "primary_link",
  "secondary",
  "secondary_link",
  "tertiary",
  "tertiary_link",
  "unclassified",
  "residential",
  "living_street",
  "service",
  "pedestrian",
]);
const FOOTWAY_HIGHWAYS = new Set(["footway", "steps", "corridor", "elevator"]);
const TRAIL_HIGHWAYS = new Set(["path", "track", "bridleway"]);
/** Walkable only with a `foot` tag that permits it. */
const RESERVED_HIGHWAYS = new Set(["cycleway", "busway", "motorway", "motorway_link"]);
const ONE_WAY_HIGHWAYS = new Set(["footway", "path", "steps"]);
const CLOSED_ACCESS_VALUES = new Set(["no", "private", "military", "employees", "use_sidepath"]);
const PAVED_SURFACE_PATTERN =
  /^(paved|asphalt|chipseal|concrete|paving_stones|sett|cobblestone|bricks?|tiles|metal|wood|rubber|tartan)(:|$)/;

export function isClosedAccess(accessValue: string | undefined): boolean {
  return accessValue !== undefined && CLOSED_ACCESS_VALUES.has(accessValue);
}

/** `tunnel` and `barrier` are ignored on purpose: a gate's passage and the walkway on a wall carry them. */
export function isWalkable(tags: OsmTags): boolean {
  const { highway = "" } = tags;
  if (isClosedAccess(tags.foot ?? tags.access)) return false;
  if (RESERVED_HIGHWAYS.has(highway) || tags.motorroad === "yes") return tags.foot !== undefined;
  return STREET_HIGHWAYS.has(highway) || FOOTWAY_HIGHWAYS.has(highway) || TRAIL_HIGHWAYS.has(highway);
}

export function getWalkingDirection(tags: OsmTags): "both" | "forward" | "backward" {
  const oneWayValue = tags["oneway:foot"] ?? (ONE_WAY_HIGHWAYS.has(tags.highway ?? "") ? tags.oneway : undefined);
  if (oneWayValue === "yes") return "forward";
  return oneWayValue === "-1" ? "backward" : "both";
}

export function hasSteps(tags: OsmTags): boolean {
  return tags.highway === "steps" || tags.steps === "yes";
}

/** Without a `surface` tag, a street or a built footway counts as paved, and a trail does not. */
export function isPaved(tags: OsmTags): boolean {
  if (tags.surface !== undefined) return PAVED_SURFACE_PATTERN.test(tags.surface);
  return !TRAIL_HIGHWAYS.has(tags.highway ?? "") && tags.sac_scale === undefined;
}
