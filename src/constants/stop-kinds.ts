export const NEARBY_KINDS = ["food", "hotel"] as const;

export type NearbyKind = (typeof NEARBY_KINDS)[number];

export const STOP_KIND_ICONS = {
  area: "headphones",
  city: "city-variant-outline",
  food: "silverware-fork-knife",
  hotel: "bed-outline",
  custom: "map-marker-outline",
} as const;
