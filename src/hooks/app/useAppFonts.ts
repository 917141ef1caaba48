import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { FONT_FAMILY } from "@/constants/typography";

const FONT_DEFINITIONS = [
  { path: Inter_400Regular, weight: 400 },
  { path: Inter_600SemiBold, weight: 600 },
  { path: Inter_700Bold, weight: 700 },
];

/** After a failure, text uses the system font. */
export function useAppFonts(): { isLoading: boolean } {
  const [isLoaded, error] = useFonts([{ fontFamily: FONT_FAMILY, fontDefinitions: FONT_DEFINITIONS }]);
  return { isLoading: !isLoaded && !error };
}
