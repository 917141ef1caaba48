import { useWindowDimensions } from "react-native";
import { useFontScale } from "./useFontScale";

/** Below this width, a long word does not fit between a row's image and its button. */
const DEFAULT_MIN_WIDTH = 240;

/** True when the window is narrower than `minWidth`, which is in points at the default text size. */
export function useIsNarrowLayout(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return width < minWidth * fontScale;
}
