import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { resumePositionsAtom } from "@/atoms/playback-atoms";

/** In seconds. Null unless the track is unfinished. */
export function useResumePosition(trackId: string): number | null {
  return useAtomValue(useMemo(() => atom((get) => get(resumePositionsAtom)[trackId] ?? null), [trackId]));
}
