import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Spot } from "@/api/types";
import { useOpenVideo } from "@/hooks/video/useOpenVideo";
import { Button } from "../form/button";
import { IconButton } from "../form/icon-button";

interface Props {
  area: Area;
  spot: Spot;
  isLabelVisible?: boolean;
}

/** Renders nothing for a spot without a video. */
export function SpotVideoButton({ area, spot, isLabelVisible = false }: Props): ReactNode {
  const { t } = useTranslation();
  const openVideo = useOpenVideo();
  const video = area.videos.find(({ id }) => id === spot.videoId);
  if (!video) return null;

  const buttonProps = { icon: "video-outline" as const, onPress: () => openVideo(video, area.id) };
  if (isLabelVisible) return <Button {...buttonProps} variant="outlined" label={t("video.caption")} />;
  return <IconButton {...buttonProps} variant="tonal" label={t("video.watch", { title: video.title })} />;
}
