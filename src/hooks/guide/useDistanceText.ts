import { useStore } from "jotai";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { latestFixAtom } from "@/atoms/location-atoms";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { useFormatters } from "../app/useFormatters";

const MIN_SHOWN_DISTANCE_M = 5;

/** "210 m away", or null without a fix. A fix that leaves the text unchanged causes no render. */
export function useDistanceText(position: Position): string | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const store = useStore();

  return useSyncExternalStore(
    (onChange) => store.sub(latestFixAtom, onChange),
    () => {
      const fix = store.get(latestFixAtom);
      if (!fix) return null;
      const distanceM = getDistanceM(fix, position);
      if (distanceM < MIN_SHOWN_DISTANCE_M) return t("guide.rightHere");
      return t("guide.distanceAway", { distance: formatDistance(distanceM) });
    },
  );
}
