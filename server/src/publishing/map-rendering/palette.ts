import type { PolygonKind, RoofColorName } from "./map-features.ts";
import type { Variants } from "./scatter.ts";

export const COLORS = {
  land: "#f4e7cf",
  shadow: "rgba(96, 62, 36, 0.2)",
  water: "#7dc3cf",
  outerShallows: "#90cfd7",
  innerShallows: "#aadde0",
  foam: "#e6f6f0",
  wave: "#c9ebec",
  way: "#fffaee",
  wayCasing: "#d8c29b",
  stairTread: "#c4a578",
  cliff: "#c29f73",
  cliffFace: "#e3cda6",
  terrace: "#fffcf3",
  stone: "#e9d5b0",
  stoneShade: "#b48e66",
  parapet: "#c8643c",
  window: "rgba(84, 44, 30, 0.5)",
  foothill: "#a9cf90",
  rail: "#a89c8a",
  cable: "#5c5148",
  treeTrunk: "#7a5a3c",
  treeShadow: "rgba(38, 84, 58, 0.24)",
};

export const GROUND_COLORS: Partial<Record<PolygonKind, { fill: string; outline: string }>> = {
  park: { fill: "#c3dca0", outline: "#aecd8c" },
  garden: { fill: "#b9d899", outline: "#a0c683" },
  forest: { fill: "#a9cf90", outline: "#a9cf90" },
  grass: { fill: "#d0e4a8", outline: "#bdd898" },
  pitch: { fill: "#b2d6a0", outline: "#eef6dc" },
  sand: { fill: "#f6e2ac", outline: "#ebd398" },
  rock: { fill: "#e2d3b6", outline: "#d0bd9b" },
  terrace: { fill: COLORS.terrace, outline: "#cdb894" },
  plaza: { fill: "#fcf4e2", outline: "#e3d2b1" },
};

export interface BuildingColors {
  roof: string;
  wall: string;
}

/** Buildings outside the boundary are paler, so that the area stands out from its surroundings. */
export const OUTER_BUILDING_COLORS: Variants<BuildingColors> = [
  { roof: "#ecc6a4", wall: "#d9b590" },
  { roof: "#e9bb9a", wall: "#d9b590" },
  { roof: "#e8ceae", wall: "#d9b590" },
];

export const INNER_BUILDING_COLORS: Variants<BuildingColors> = [
  { roof: "#e9a87f", wall: "#ecd0a6" },
  { roof: "#e49b73", wall: "#e9c69e" },
  { roof: "#eeb88e", wall: "#e6c39c" },
];

export const LANDMARK_COLORS: BuildingColors = { roof: "#d0643a", wall: "#ecd0a2" };

export const NAMED_ROOF_COLORS: Record<RoofColorName, { building: BuildingColors; landmark: BuildingColors }> = {
  gold: { building: { roof: "#f0b95c", wall: "#c4593c" }, landmark: { roof: "#eb9a26", wall: "#b03a28" } },
  green: { building: { roof: "#74ab8c", wall: "#c4593c" }, landmark: { roof: "#3d9378", wall: "#b03a28" } },
  blue: { building: { roof: "#7098c4", wall: "#c4593c" }, landmark: { roof: "#3d6db3", wall: "#b03a28" } },
  gray: { building: { roof: "#c5c0b6", wall: "#d2b894" }, landmark: { roof: "#8b959a", wall: "#d9bf98" } },
};

interface TreeColors {
  shade: string;
  crown: string;
  highlight: string;
}

export const TREE_COLORS: Variants<TreeColors> = [
  { shade: "#4a8c58", crown: "#5ea364", highlight: "#86bf7a" },
  { shade: "#2f6e58", crown: "#3f8565", highlight: "#62a37c" },
  { shade: "#5f9d55", crown: "#78b463", highlight: "#a0cf80" },
  { shade: "#3d7f55", crown: "#4f975f", highlight: "#76b477" },
];

export const BLOSSOM_COLORS: Variants<TreeColors> = [
  { shade: "#dd8f94", crown: "#efadad", highlight: "#fad0c9" },
  { shade: "#c9a044", crown: "#e0bd58", highlight: "#f0d886" },
];

export interface MountainColors {
  lit: string;
  shaded: string;
}

export const MOUNTAIN_COLORS: Variants<MountainColors> = [
  { lit: "#7fb678", shaded: "#4a8a69" },
  { lit: "#8fbf7a", shaded: "#59976b" },
  { lit: "#72ae7f", shaded: "#42826c" },
];

export const PEAK_COLORS: MountainColors = { lit: "#86b596", shaded: "#3f7a72" };
