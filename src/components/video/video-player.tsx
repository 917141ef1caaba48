import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { VideoPlayback } from "@/api/types";
import { usePlatformComponents } from "@/hooks/app/usePlatformComponents";
import { useServices } from "@/hooks/app/useServices";
import { useNarrationSuspension } from "@/hooks/video/useNarrationSuspension";
import { VideoLoading } from "./video-loading";

interface Props {
  source: VideoPlayback;
  startPositionSec: number;
  onError: (positionSec: number) => void;
}

export function VideoPlayer({ source, startPositionSec, onError }: Props): ReactNode {
  const { VideoView } = usePlatformComponents();
  const { api } = useServices();
  const [isReady, setIsReady] = useState(false);
  const handlePlayingChange = useNarrationSuspension();

  return (
    <View style={styles.player}>
      <VideoView
        uri={api.resolveMediaUrl(source.mediaUrl)}
        startPositionSec={startPositionSec}
        onReady={() => setIsReady(true)}
        onPlayingChange={handlePlayingChange}
        onError={onError}
      />
      {!isReady && <VideoLoading posterUrl={source.video.posterUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
});
