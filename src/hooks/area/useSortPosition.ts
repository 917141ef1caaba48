import { useEffect, useState } from "react";
import type { Position } from "@/domain/geo/position";
import { useCurrentPosition } from "../location/useCurrentPosition";

const POSITION_TIMEOUT_MS = 3000;

/**
 * The position by which areas are sorted. Indoors a fix may never arrive, so `isLocating` ends after
 * `POSITION_TIMEOUT_MS`, and lists are sorted by popularity until there is one.
 */
export function useSortPosition(): { position: Position | null; isLocating: boolean } {
  const { data: position = null, isPending } = useCurrentPosition();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setHasTimedOut(true), POSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  return { position, isLocating: isPending && !hasTimedOut };
}
