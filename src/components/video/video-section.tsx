import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Video } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { SectionHeader } from "../layout/section-header";
import { VideoCard } from "./video-card";

interface Props {
  videos: Video[];
  /** Null for a city's videos. */
  areaId: string | null;
}

export function VideoSection({ videos, areaId }: Props): ReactNode {
  const { t } = useTranslation();
  if (videos.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t("video.sectionTitle")} />
      <View style={styles.cards}>
        {videos.map((video) => (
          <VideoCard key={video.id} video={video} areaId={areaId} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});
