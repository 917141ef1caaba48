import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playbackFailureAtom } from "@/atoms/playback-atoms";
import { LANGUAGES } from "@/constants/languages";
import { SPACING } from "@/constants/layout";
import type { QueueItem } from "@/domain/playback/playable-track";
import { useSettings } from "@/hooks/settings/useSettings";
import { AppText } from "../layout/app-text";
import { Badge } from "../layout/badge";

const TRIGGER_ICONS = { proximity: "map-marker-radius", drive: "steering", playlist: "playlist-play" } as const;

interface Props {
  item: QueueItem;
}

export function TrackHeading({ item: { title, track, trigger } }: Props): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const hasFailed = useAtomValue(playbackFailureAtom) !== null;
  const trackLanguage = LANGUAGES.find((language) => language === track.language) ?? "other";

  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <View style={styles.badges}>
        {trigger !== "manual" && !hasFailed && (
          <Badge tone="accent" icon={TRIGGER_ICONS[trigger]} label={t(`player.triggers.${trigger}`)} />
        )}
        {trackLanguage !== settings.language && (
          <Badge tone="neutral" icon="translate" label={t(`player.fallbackLanguages.${trackLanguage}`)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
