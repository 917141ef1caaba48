import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { visitsAtom } from "@/atoms/visit-atoms";
import type { SpotStates } from "@/domain/auto-play/visit";

const NO_SPOT_STATES: SpotStates = {};

/** The played, skipped and missed spots of the area's visit. A fix that changes none of them causes no render. */
export function useSpotStates(areaId: string): SpotStates {
  const statesAtom = useMemo(() => atom((get) => get(visitsAtom)[areaId]?.spotStates ?? NO_SPOT_STATES), [areaId]);
  return useAtomValue(statesAtom);
}
