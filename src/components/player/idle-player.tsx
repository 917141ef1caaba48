import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { guideModeAtom } from "@/atoms/location-atoms";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { Card } from "../layout/card";
import { ScrollContent } from "../layout/scroll-content";
import { SectionHeader } from "../layout/section-header";
import { EmptyState } from "../status/empty-state";
import { TrackRow } from "./track-row";

interface Props {
  lastTrack: PlayableTrack | null;
}

export function IdlePlayer({ lastTrack }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuideRunning = useAtomValue(guideModeAtom) !== null;
  return (
    <ScrollContent>
      <EmptyState
        icon="headphones"
        title={t(isGuideRunning ? "player.waitingTitle" : "player.emptyTitle")}
        message={t(isGuideRunning ? "player.waitingMessage" : "player.emptyMessage")}
        action={{ label: t("common.keepExploring"), onPress: () => navigation.goBack() }}
      />
      {lastTrack && (
        <View>
          <SectionHeader title={t("player.lastPlayed")} />
          <Card>
            <TrackRow playable={lastTrack} caption={lastTrack.subtitle} />
          </Card>
        </View>
      )}
    </ScrollContent>
  );
}
