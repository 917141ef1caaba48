import type { Position } from "@/domain/geo/position";
import { useHasTimedOut } from "../app/useHasTimedOut";
import { useCurrentPosition } from "../location/useCurrentPosition";

const POSITION_TIMEOUT_MS = 3000;

/**
 * The position by which areas are sorted. Indoors a fix may never arrive, so `isLocating` ends after
 * `POSITION_TIMEOUT_MS`, and lists are sorted by popularity until there is one.
 */
export function useSortPosition(): { position: Position | null; isLocating: boolean } {
  const { data: position = null, isPending } = useCurrentPosition();
  const hasTimedOut = useHasTimedOut(isPending, POSITION_TIMEOUT_MS);
  return { position, isLocating: isPending && !hasTimedOut };
}
