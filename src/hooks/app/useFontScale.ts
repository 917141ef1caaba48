import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "@/constants/typography";

/** The factor by which `AppText` is enlarged. Multiply a width by it to reserve room for text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
