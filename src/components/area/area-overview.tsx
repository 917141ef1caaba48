import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useAreaAccess } from "@/hooks/area/useAreaAccess";
import { toIntroTrack } from "@/services/playback/playable-tracks";
import { FactRow } from "../layout/fact-row";
import { RowGroup } from "../layout/row-group";
import { TrackRow } from "../player/track-row";

interface Props {
  area: Area;
}

/** An area's key facts and its introduction. */
export function AreaOverview({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const isLocked = useAreaAccess(area) === "locked";
  const isMuseum = area.type === "museum";
  const mainRoute = isMuseum ? undefined : area.routes.find((route) => route.audience === "general");
  const facts = [
    { label: t(isMuseum ? "area.exhibits" : "area.spots"), value: String(area.spotCount) },
    { label: t("area.duration"), value: formatDuration(area.visitDurationMin * 60) },
    ...(mainRoute ? [{ label: t("area.walk"), value: formatDistance(mainRoute.distanceM) }] : []),
    { label: t("area.bestTime"), value: t(`area.bestTimes.${area.bestVisitTime}`) },
  ];

  return (
    <RowGroup>
      <FactRow facts={facts} />
      <TrackRow playable={toIntroTrack(area)} caption={t(isLocked ? "area.freeIntroduction" : "area.introduction")} />
    </RowGroup>
  );
}
