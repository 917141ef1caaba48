import { useTheme } from "react-native-paper";
import type { ThemeColors } from "@/constants/colors";
import type { AppTheme } from "@/constants/theme";

export function useColors(): ThemeColors {
  return useTheme<AppTheme>().colors;
}
