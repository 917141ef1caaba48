import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Spot } from "@/api/types";
import { useOpenVideo } from "@/hooks/video/useOpenVideo";
import { IconButton } from "../form/icon-button";

interface Props {
  area: Area;
  spot: Spot;
}

/** Renders nothing for a spot without a video. */
export function SpotVideoButton({ area, spot }: Props): ReactNode {
  const { t } = useTranslation();
  const openVideo = useOpenVideo();
  const video = area.videos.find(({ id }) => id === spot.videoId);
  if (!video) return null;

  return (
    <IconButton
      variant="tonal"
      icon="video-outline"
      label={t("video.watch", { title: video.title })}
      onPress={() => openVideo(video, area.id)}
    />
  );
}
