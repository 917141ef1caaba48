import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { queueAtom } from "@/atoms/playback-atoms";
import { SPACING } from "@/constants/layout";
import { useServices } from "@/hooks/app/useServices";
import { IconButton } from "../form/icon-button";
import { AppText } from "../layout/app-text";
import { PanelMessage } from "./panel-message";
import { TrackRow } from "./track-row";

/** A playlist can hold a whole museum, and a list inside the Player's ScrollView cannot be virtualized. */
const MAX_ROW_COUNT = 20;

export function QueueList(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const queue = useAtomValue(queueAtom);

  if (queue.length === 0) return <PanelMessage icon="playlist-play" message={t("player.emptyQueue")} />;
  return (
    <ScrollView nestedScrollEnabled>
      {queue.slice(0, MAX_ROW_COUNT).map((item) => (
        <TrackRow
          key={item.track.id}
          playable={item}
          actions={
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t("player.removeFromQueue", { title: item.title })}
              onPress={() => playback.removeFromQueue(item.track.id)}
            />
          }
        />
      ))}
      {queue.length > MAX_ROW_COUNT && (
        <AppText variant="caption" style={styles.overflowCount}>
          {t("player.moreInQueue", { count: queue.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overflowCount: { padding: SPACING.md, textAlign: "center" },
});
