export const FACILITY_KINDS = ["toilet", "ticket", "entrance", "exit", "other"] as const;

export type FacilityKind = (typeof FACILITY_KINDS)[number];

export const FACILITY_ICONS = {
  toilet: "human-male-female",
  ticket: "ticket-outline",
  entrance: "location-enter",
  exit: "exit-run",
  other: "information-variant",
} as const satisfies Record<FacilityKind, string>;
