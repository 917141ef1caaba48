import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import type { QueueItem } from "@/domain/playback/playable-track";
import { AppText } from "../layout/app-text";
import { MediaImage } from "../layout/media-image";
import { ScrollContent } from "../layout/scroll-content";
import { PlayerControls } from "./player-controls";
import { PlayerPanel } from "./player-panel";
import { TrackHeading } from "./track-heading";

interface Props {
  item: QueueItem;
}

export function PlayerContent({ item }: Props): ReactNode {
  const [isPanelExpanded, setIsPanelExpanded] = useState(false);
  return (
    <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {item.imageUrl !== null && !isPanelExpanded && <MediaImage url={item.imageUrl} style={styles.image} />}
      <View>
        <TrackHeading item={item} />
        <PlayerControls playable={item} />
      </View>
      <PlayerPanel isExpanded={isPanelExpanded} onExpandedChange={setIsPanelExpanded} />
      {item.track.credit !== null && (
        <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.credit}>
          {item.track.credit}
        </AppText>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  image: { flexGrow: 9, minHeight: 130, borderRadius: BORDER_RADIUS },
  credit: { marginTop: -SPACING.xs, fontSize: 12, textAlign: "center" },
});
