import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import type { Spot } from "@/api/types";
import { visitsAtom } from "@/atoms/visit-atoms";

/** For a list row: a change to another spot causes no render. */
export function useIsSpotPlayed({ id, areaId }: Spot): boolean {
  const isPlayedAtom = useMemo(() => atom((get) => get(visitsAtom)[areaId]?.spotStates[id] === "played"), [areaId, id]);
  return useAtomValue(isPlayedAtom);
}
