import type { OsmTags } from "../path-network/way-rules.ts";

export type WayClass = "major" | "street" | "lane" | "path" | "steps";

const HIGHWAY_PATTERNS: [WayClass, RegExp][] = [
  ["major", /^(motorway|trunk|primary|secondary)$/],
  ["street", /^(tertiary|residential|unclassified|road|.*_link)$/],
  ["lane", /^(pedestrian|living_street|service)$/],
  ["path", /^(footway|path|track|cycleway|bridleway|corridor)$/],
  ["steps", /^steps$/],
];

export function isUnderground(tags: OsmTags): boolean {
  const isTunnel = tags.tunnel !== undefined && tags.tunnel !== "no" && tags.tunnel !== "building_passage";
  return isTunnel || tags.location === "underground" || tags.parking === "underground";
}

/** Returns undefined for a way that the map omits: a tunnel, a plaza's outline, or a sidewalk of a drawn street. */
export function getWayClass(tags: OsmTags): WayClass | undefined {
  const isPartOfStreet = ["sidewalk", "crossing", "traffic_island"].includes(tags.footway ?? "");
  if (isUnderground(tags) || isPartOfStreet || tags.area === "yes") return undefined;
  return HIGHWAY_PATTERNS.find(([, pattern]) => pattern.test(tags.highway ?? "road"))?.[0];
}

export function isOpenAirPath(tags: OsmTags): boolean {
  const wayClass = getWayClass(tags);
  const isCovered = tags.covered === "yes" || tags.tunnel === "building_passage" || tags.highway === "corridor";
  return (wayClass === "path" || wayClass === "steps") && !isCovered;
}
