import { useWindowDimensions } from "react-native";

/** In points at the default text size. */
const MIN_WIDTH_WITH_IMAGES = 300;

/** True when the text is so large that the cards of a day's timeline have no room for an image beside it. */
export function useIsTimelineNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_WITH_IMAGES;
}
