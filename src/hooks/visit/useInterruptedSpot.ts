import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import type { Area, Spot } from "@/api/types";
import { currentTrackAtom } from "@/atoms/playback-atoms";
import { visitsAtom } from "@/atoms/visit-atoms";

/** The spot that was playing when the process died, until another track plays. */
export function useInterruptedSpot({ id: areaId, spots }: Area): Spot | undefined {
  const spotIdAtom = useMemo(
    () => atom((get) => (get(currentTrackAtom) ? null : (get(visitsAtom)[areaId]?.activeSpotId ?? null))),
    [areaId],
  );
  const spotId = useAtomValue(spotIdAtom);
  return spots.find(({ id }) => id === spotId);
}
