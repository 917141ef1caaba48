import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Spot } from "@/api/types";
import { useAreaAccess } from "@/hooks/area/useAreaAccess";
import { useOpenMembership } from "@/hooks/membership/useOpenMembership";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { Banner } from "../status/banner";

interface Props {
  area: Area;
  stops: Spot[];
}

export function LockedStopsBanner({ area, stops }: Props): ReactNode {
  const { t } = useTranslation();
  const openMembership = useOpenMembership();
  const isAreaLocked = useAreaAccess(area) === "locked";
  const paidStops = stops.filter((stop) => !toSpotTrack(area, stop).track.isFree);
  if (!isAreaLocked || paidStops.length === 0) return null;

  return (
    <Banner
      icon="lock-outline"
      message={t("route.lockedStops", { count: paidStops.length })}
      action={{ label: t("common.unlock"), onPress: () => openMembership(area.id) }}
    />
  );
}
