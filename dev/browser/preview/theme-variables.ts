import type { CSSProperties } from "react";
import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from "@/constants/colors";
import { FONT_FAMILY } from "@/constants/typography";

/** The app's colors and font as CSS custom properties, such as `--primary` and `--font`. */
export function createThemeVariables(): CSSProperties {
  const variables: Record<string, string> = { "--font": `${FONT_FAMILY}, sans-serif` };
  for (const role of Object.keys(LIGHT_COLORS) as ColorRole[]) {
    variables[`--${role}`] = `light-dark(${LIGHT_COLORS[role]}, ${DARK_COLORS[role]})`;
  }
  return variables;
}
