import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Spot } from "@/api/types";
import { usePlayTrack } from "@/hooks/playback/usePlayTrack";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { Banner } from "../status/banner";

interface Props {
  area: Area;
  spot: Spot;
}

export function InterruptedSpotBanner({ area, spot }: Props): ReactNode {
  const { t } = useTranslation();
  const { action, performAction } = usePlayTrack(toSpotTrack(area, spot));
  return (
    <Banner
      icon="headphones"
      message={t("guide.interrupted", { name: spot.name })}
      action={{ label: t(`player.actions.${action}`), onPress: performAction }}
    />
  );
}
