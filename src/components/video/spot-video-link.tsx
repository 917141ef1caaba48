import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Area, Spot } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useOpenVideo } from "@/hooks/video/useOpenVideo";
import { formatPlaybackTime, joinCaption } from "@/utils/format";
import { Button } from "../form/button";

interface Props {
  area: Area;
  spot: Spot;
}

/** Goes under a spot's row. Renders nothing for a spot without a video. */
export function SpotVideoLink({ area, spot }: Props): ReactNode {
  const { t } = useTranslation();
  const openVideo = useOpenVideo();
  const video = area.videos.find(({ id }) => id === spot.videoId);
  if (!video) return null;

  return (
    <Button
      variant="outlined"
      icon="video-outline"
      label={joinCaption(t("video.watchShort"), formatPlaybackTime(video.durationSec))}
      onPress={() => openVideo(video, area.id)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: SPACING.md, marginTop: SPACING.xs },
});
