import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/app/useColors";
import { MediaImage } from "../layout/media-image";

interface Props {
  posterUrl?: string;
}

/** Covers its parent. */
export function VideoLoading({ posterUrl }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
    >
      {posterUrl !== undefined && <MediaImage url={posterUrl} style={styles.poster} />}
      <ActivityIndicator aria-hidden size="large" color={colors.onImage} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "center" },
  poster: { width: "100%", aspectRatio: 16 / 9, opacity: 0.5 },
});
