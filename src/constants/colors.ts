/** Roles with the same color in both themes. */
const FIXED_COLORS = {
  inverseSurface: "#12343c",
  inverseOnSurface: "#ffffff",
  inverseOnSurfaceVariant: "#bcd2d6",
  inversePrimary: "#f7924a",
  onImage: "#ffffff",
  onImageAccent: "#ffe0a8",
  navigationPath: "#1f6fe0",
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: "#124f5c",
  onPrimary: "#ffffff",
  primaryContainer: "#cfe7ea",
  onPrimaryContainer: "#124f5c",
  secondaryContainer: "#efe3d0",
  onSecondaryContainer: "#172124",
  tertiary: "#b84f1e",
  onTertiary: "#ffffff",
  tertiaryContainer: "#fbe0d0",
  onTertiaryContainer: "#8f3a12",
  error: "#b3261e",
  onError: "#ffffff",
  background: "#f0f3f2",
  onBackground: "#172124",
  surface: "#ffffff",
  onSurface: "#172124",
  surfaceVariant: "#e2e8e7",
  onSurfaceVariant: "#526164",
  outline: "#78878a",
  outlineVariant: "#d6dfde",
  backdrop: "rgba(8, 20, 23, 0.55)",
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorRole, string>;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  primary: "#f7924a",
  onPrimary: "#1c1007",
  primaryContainer: "#4a2a14",
  onPrimaryContainer: "#f7924a",
  secondaryContainer: "#322b22",
  onSecondaryContainer: "#f2f4f4",
  tertiary: "#f7b482",
  onTertiary: "#1c1007",
  tertiaryContainer: "#3d2718",
  onTertiaryContainer: "#f7b482",
  error: "#ffb4ab",
  onError: "#4a0d08",
  background: "#0c0f10",
  onBackground: "#f2f4f4",
  surface: "#191e20",
  onSurface: "#f2f4f4",
  surfaceVariant: "#252c2e",
  onSurfaceVariant: "#a9b5b7",
  outline: "#7d8a8d",
  outlineVariant: "#30393b",
  backdrop: "rgba(0, 0, 0, 0.7)",
};

/** The gradient behind text on an image. `top` is dark enough for `onImageAccent` text over a white image. */
export const SCRIM_COLORS = {
  top: "rgba(6, 24, 29, 0.68)",
  bottom: "rgba(6, 24, 29, 0.9)",
};

/** Eases from transparent to `SCRIM_COLORS.top`. A linear fade shows an edge at each end. */
export const SCRIM_FADE_COLORS = [
  "rgba(6, 24, 29, 0)",
  "rgba(6, 24, 29, 0.04)",
  "rgba(6, 24, 29, 0.15)",
  "rgba(6, 24, 29, 0.31)",
  "rgba(6, 24, 29, 0.48)",
  "rgba(6, 24, 29, 0.61)",
  SCRIM_COLORS.top,
] as const;
