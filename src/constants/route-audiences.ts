export const AUDIENCE_ICONS = {
  general: "star-four-points",
  family: "human-male-child",
  senior: "human-cane",
  friends: "account-group",
} as const;
