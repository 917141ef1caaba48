import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { resumePositionsAtom } from "@/atoms/playback-atoms";

/** The position in seconds at which the track was left unfinished, or null. */
export function useResumePosition(trackId: string): number | null {
  const positionAtom = useMemo(() => atom((get) => get(resumePositionsAtom)[trackId] ?? null), [trackId]);
  return useAtomValue(positionAtom);
}
