import { useIsNarrowLayout } from "../app/useIsNarrowLayout";

const MIN_WIDTH_WITH_IMAGES = 300;

/** True when the text is so large that the cards of a day's timeline have no room for an image beside it. */
export function useIsTimelineNarrow(): boolean {
  return useIsNarrowLayout(MIN_WIDTH_WITH_IMAGES);
}
