import type { NearbyPlace } from "@/api/nearby";
import { STOP_KIND_ICONS } from "@/constants/stop-kinds";
import type { IconName } from "../layout/icon";

/** Keyed by the values of OpenStreetMap's `cuisine` tag. */
const CUISINE_ICONS = new Map<string, IconName>([
  ["burger", "hamburger"],
  ["chinese", "noodles"],
  ["coffee_shop", "coffee"],
  ["french", "chef-hat"],
  ["ice_cream", "ice-cream"],
  ["italian", "pasta"],
  ["noodle", "noodles"],
  ["pizza", "pizza"],
  ["regional", "pot-steam"],
  ["seafood", "fish"],
]);

export function getPlaceIcon({ kind, cuisine }: NearbyPlace): IconName {
  const [mainCuisine = ""] = cuisine?.split(";") ?? [];
  return CUISINE_ICONS.get(mainCuisine) ?? STOP_KIND_ICONS[kind];
}
