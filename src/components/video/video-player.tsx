import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { VideoPlayback } from "@/api/types";
import { usePlatformComponents } from "@/hooks/app/usePlatformComponents";
import { useServices } from "@/hooks/app/useServices";
import { VideoLoading } from "./video-loading";

interface Props {
  source: VideoPlayback;
  startPositionSec: number;
  onError: (positionSec: number) => void;
}

export function VideoPlayer({ source, startPositionSec, onError }: Props): ReactNode {
  const { VideoView } = usePlatformComponents();
  const { api, playback } = useServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => playback.suspendPlayback(), [playback]);

  return (
    <View style={styles.player}>
      <VideoView
        uri={api.resolveMediaUrl(source.mediaUrl)}
        startPositionSec={startPositionSec}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      {!isReady && <VideoLoading posterUrl={source.video.posterUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
});
