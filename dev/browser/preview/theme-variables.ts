import type { CSSProperties } from "react";
import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/typography";

/** The app's colors and fonts as CSS custom properties, such as `--primary` and `--boldFont`. */
export function createThemeVariables(): CSSProperties {
  const variables: Record<string, string> = {};
  for (const role of Object.keys(LIGHT_COLORS) as ColorRole[]) {
    variables[`--${role}`] = `light-dark(${LIGHT_COLORS[role]}, ${DARK_COLORS[role]})`;
  }
  for (const [weight, fontFamily] of Object.entries(FONT_FAMILIES)) {
    variables[`--${weight}Font`] = `${fontFamily}, sans-serif`;
  }
  return variables;
}
