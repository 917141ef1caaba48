import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "./colors";
import { BORDER_RADIUS } from "./layout";
import { FONT_FAMILY, FONTS } from "./typography";

export type AppTheme = MD3Theme & { colors: ThemeColors };

function createTheme(baseTheme: MD3Theme, colors: ThemeColors): AppTheme {
  const { surface } = colors;
  const elevation = {
    level0: "transparent",
    level1: surface,
    level2: surface,
    level3: surface,
    level4: surface,
    level5: surface,
  };
  return {
    ...baseTheme,
    roundness: BORDER_RADIUS,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
    colors: { ...baseTheme.colors, ...colors, elevation },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
/** Matches the black letterbox of the system video players. */
export const VIDEO_THEME = createTheme(MD3DarkTheme, { ...DARK_COLORS, background: "#000000" });

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
    },
    fonts: { regular: FONTS.regular, medium: FONTS.semiBold, bold: FONTS.bold, heavy: FONTS.bold },
  };
}
