import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { currentTrackAtom } from "@/atoms/playback-atoms";
import { SCREEN_PADDING } from "@/constants/layout";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { useDriveOutcomes } from "@/hooks/drive/useDriveOutcomes";
import { useKeepAwake } from "@/hooks/drive/useKeepAwake";
import { Screen } from "../layout/screen";
import { ScrollContent } from "../layout/scroll-content";
import { LocationBanner } from "../location/location-banner";
import { Banner } from "../status/banner";
import { ArrivalCard } from "./arrival-card";
import { CategoryTiles } from "./category-tiles";
import { CurrentTrackCover } from "./current-track-cover";
import { DriveControls } from "./drive-controls";
import { DriveHeader } from "./drive-header";
import { NextStoryCard } from "./next-story-card";
import { ReplayButton } from "./replay-button";
import { SilenceCover } from "./silence-cover";

interface Props {
  destination: DriveDestination | null;
}

export function ActiveDrive({ destination }: Props): ReactNode {
  const { t } = useTranslation();
  const currentTrack = useAtomValue(currentTrackAtom);
  const { played: playedStories, locked: lockedStories } = useDriveOutcomes();
  const lastStory = playedStories.at(-1);
  useKeepAwake();

  return (
    <Screen header={<DriveHeader destination={destination} />} hasMiniPlayer={false}>
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {destination?.areaIds?.map((areaId) => (
          <ArrivalCard key={areaId} areaId={areaId} />
        ))}
        {currentTrack ? (
          <>
            <CurrentTrackCover playable={currentTrack} />
            <DriveControls playable={currentTrack} />
          </>
        ) : (
          <>
            <SilenceCover />
            {lastStory && <ReplayButton storyTitle={lastStory.title} />}
          </>
        )}
        <LocationBanner />
        <NextStoryCard />
        {lockedStories.length > 0 && (
          <Banner icon="lock-outline" message={t("drive.lockedSoFar", { count: lockedStories.length })} />
        )}
        <CategoryTiles />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_PADDING },
});
