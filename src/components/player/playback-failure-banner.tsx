import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { PlayableTrack, PlaybackFailure } from "@/domain/playback/playable-track";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { usePlayTrack } from "@/hooks/playback/usePlayTrack";
import { Banner } from "../status/banner";

const FAILURE_ICONS = { offline: "cloud-off-outline", locked: "lock-outline", audio: "alert-circle-outline" } as const;

interface Props {
  playable: PlayableTrack;
  failure: PlaybackFailure;
}

export function PlaybackFailureBanner({ playable, failure }: Props): ReactNode {
  const { t } = useTranslation();
  const { action, performAction } = usePlayTrack(playable);
  const message = t(`player.failures.${failure}`);
  const actionLabel = t(action === "unlock" ? "common.unlock" : "common.retry");
  useAnnouncement(message);

  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon={FAILURE_ICONS[failure]}
        message={message}
        action={{ label: actionLabel, onPress: performAction }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
