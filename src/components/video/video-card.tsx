import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Video } from "@/api/types";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useAccess } from "@/hooks/membership/useAccess";
import { useOpenVideo } from "@/hooks/video/useOpenVideo";
import { formatPlaybackTime, joinCaption } from "@/utils/format";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { CoverImage } from "../layout/cover-image";
import { IconCircle } from "../layout/icon-circle";

interface Props {
  video: Video;
  areaId: string | null;
}

export function VideoCard({ video, areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const openVideo = useOpenVideo();
  const isLocked = useAccess({ isFree: video.isFree, areaId }) === "locked";

  return (
    <Touchable
      role="button"
      aria-label={t(isLocked ? "video.watchLocked" : "video.watch", { title: video.title })}
      onPress={() => openVideo(video, areaId)}
    >
      <CoverImage url={video.posterUrl} style={styles.poster}>
        <View style={styles.footer}>
          <View style={styles.text}>
            <AppText variant="section" color="onImage" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {video.title}
            </AppText>
            <AppText variant="caption" color="onImage">
              {joinCaption(t("video.caption"), formatPlaybackTime(video.durationSec))}
            </AppText>
          </View>
          <IconCircle icon={isLocked ? "lock" : "play"} size={48} color="inverseSurface" backgroundColor="onImage" />
        </View>
      </CoverImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: { paddingTop: 76, borderRadius: BORDER_RADIUS },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
