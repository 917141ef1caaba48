import { LIGHT_COLORS } from "./colors";

/** Pins and lines are drawn on the illustrated overlay, so their colors are the same in both themes. */
export const MAP_COLORS = {
  spot: LIGHT_COLORS.primary,
  playedSpot: "#667a7e",
  selection: LIGHT_COLORS.tertiary,
  facility: "#66594c",
  outline: "#ffffff",
  route: LIGHT_COLORS.primary,
  user: LIGHT_COLORS.navigationPath,
  userAccuracy: "rgba(31, 111, 224, 0.14)",
};
