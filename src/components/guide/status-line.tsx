import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { autoPlayStatusAtom } from "@/atoms/visit-atoms";
import type { AutoPlayStatus } from "@/domain/auto-play/status";
import { useFormatters } from "@/hooks/app/useFormatters";
import type { IconName } from "../layout/icon";
import { NextSpotRow } from "./next-spot-row";
import { StatusAction } from "./status-action";
import { StatusRow } from "./status-row";

const STATUS_STYLES: Record<Exclude<AutoPlayStatus["kind"], "next">, { icon: IconName; isWarning?: boolean }> = {
  "permission-needed": { icon: "map-marker-off-outline", isWarning: true },
  "permission-blocked": { icon: "map-marker-off-outline", isWarning: true },
  "location-off": { icon: "map-marker-off-outline", isWarning: true },
  approximate: { icon: "map-marker-radius-outline", isWarning: true },
  "weak-gps": { icon: "signal-cellular-1", isWarning: true },
  locked: { icon: "lock-outline", isWarning: true },
  "needs-connection": { icon: "cloud-off-outline", isWarning: true },
  "no-fix": { icon: "crosshairs-question" },
  "outside-area": { icon: "walk" },
  off: { icon: "headphones-off" },
  stopped: { icon: "headphones-off" },
  "drive-active": { icon: "steering" },
  paused: { icon: "pause" },
  "manual-override": { icon: "timer-sand" },
  "all-played": { icon: "check-all" },
};

interface Props {
  area: Area;
  onSpotPress?: (spotId: string) => void;
}

/** Says what plays next and how far away it is, or why nothing plays. The screen must call `useAutoPlay`. */
export function StatusLine({ area, onSpotPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const status = useAtomValue(autoPlayStatusAtom);

  if (status.kind === "next") {
    const spot = area.spots.find(({ id }) => id === status.spotId);
    return spot && <NextSpotRow spot={spot} onPress={onSpotPress} />;
  }

  const rowProps = {
    ...STATUS_STYLES[status.kind],
    action: <StatusAction areaId={area.id} statusKind={status.kind} />,
  };
  switch (status.kind) {
    case "permission-needed":
    case "permission-blocked":
    case "location-off":
    case "approximate": {
      const key = `location.issues.${status.kind}` as const;
      return <StatusRow {...rowProps} title={t(`${key}.title`)} message={t(`${key}.message`)} />;
    }
    case "locked":
    case "needs-connection":
      return <StatusRow {...rowProps} title={status.spotName} message={t(`guide.status.${status.kind}.message`)} />;
    case "outside-area": {
      const title = t("guide.status.outside-area.title");
      const message = t("guide.status.outside-area.message", { distance: formatDistance(status.distanceM) });
      return <StatusRow {...rowProps} title={title} message={message} announcement={title} />;
    }
    default: {
      const key = `guide.status.${status.kind}` as const;
      return <StatusRow {...rowProps} title={t(`${key}.title`)} message={t(`${key}.message`)} />;
    }
  }
}
