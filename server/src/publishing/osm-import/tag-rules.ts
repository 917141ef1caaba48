import type { PlaceKind } from "../../modules/nearby/schemas.ts";
import { isClosedAccess, type OsmTags } from "../path-network/way-rules.ts";

const FOOD_AMENITIES = ["restaurant", "cafe", "fast_food", "food_court"];
const PUBLIC_ENTRANCES = new Set(["yes", "main", "secondary", "entrance"]);
const GATE_BARRIERS = new Set(["gate", "entrance", "turnstile", "full-height_turnstile", "kissing_gate"]);

/** osmium filter expressions for the places and facilities that can be mapped as an outline. */
export const OUTLINE_TAG_FILTERS = [
  `amenity=${FOOD_AMENITIES.join()},toilets,ticket_booth`,
  "tourism=hotel",
  "shop=ticket",
];

/** Matches the `key=value` text of every node that `getGateKind` accepts. */
export const GATE_KEY_PATTERN = /entrance=|barrier=/;

type GateKind = "entrance" | "exit";

export function getPlaceKind(tags: OsmTags): PlaceKind | null {
  if (tags.tourism === "hotel") return "hotel";
  return FOOD_AMENITIES.includes(tags.amenity ?? "") && !isClosedAccess(tags.access) ? "food" : null;
}

export function getAmenityKind(tags: OsmTags): "toilet" | "ticket" | null {
  if (isClosedAccess(tags.access)) return null;
  if (tags.amenity === "toilets") return "toilet";
  return tags.shop === "ticket" || tags.amenity === "ticket_booth" ? "ticket" : null;
}

/** `tags` are those of a node. */
export function getGateKind(tags: OsmTags): GateKind | null {
  if (isClosedAccess(tags.foot ?? tags.access) || tags.locked === "yes") return null;
  if (tags.entrance === "exit") return "exit";
  const isEntrance = tags.entrance ? PUBLIC_ENTRANCES.has(tags.entrance) : GATE_BARRIERS.has(tags.barrier ?? "");
  return isEntrance ? "entrance" : null;
}

export function isCustomersOnly(tags: OsmTags): boolean {
  return tags.access === "customers";
}

export function isGatehouse(tags: OsmTags): boolean {
  return tags.building === "gate" || tags.building === "gatehouse" || tags.historic === "city_gate";
}

/** An entrance on the outline of such a building is a door. One on a gatehouse leads into the grounds. */
export function isBuildingWithDoors(tags: OsmTags): boolean {
  return (tags.building ?? tags["building:part"] ?? "no") !== "no" && !isGatehouse(tags);
}
