import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import type { Area } from "@/api/types";
import { latestFixAtom } from "@/atoms/location-atoms";
import { isWithinParkingMargin } from "@/domain/catalog/area-presence";
import { useArea } from "../area/useArea";

/** The area while the car is close enough to park for it, otherwise null. Only that change causes a render. */
export function useReachedArea(areaId: string): Area | null {
  const { data: area } = useArea(areaId);
  const reachedAreaAtom = useMemo(
    () =>
      atom((get) => {
        const fix = get(latestFixAtom);
        return area && fix && isWithinParkingMargin(fix, area.boundary) ? area : null;
      }),
    [area],
  );
  return useAtomValue(reachedAreaAtom);
}
