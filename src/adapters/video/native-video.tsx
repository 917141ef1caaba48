import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from "expo-video";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { AppState, StyleSheet } from "react-native";
import type { VideoAdapterProps } from "./video-adapter";

const POSITION_UPDATE_INTERVAL_SEC = 1;

export function NativeVideo({
  uri,
  startPositionSec,
  onReady,
  onPlayingChange,
  onError,
}: VideoAdapterProps): ReactNode {
  const viewRef = useRef<VideoView>(null);
  const hasStartedRef = useRef(false);
  const isFullscreenRef = useRef(false);
  // A failed player no longer reports its position.
  const positionSecRef = useRef(startPositionSec);

  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.audioMixingMode = "doNotMix";
    newPlayer.timeUpdateEventInterval = POSITION_UPDATE_INTERVAL_SEC;
  });

  /** The status returns to `readyToPlay` after each seek and stall, which must not undo the user's pause. */
  function startPlaybackOnce(): void {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    if (startPositionSec > 0) player.seekBy(startPositionSec);
    // The library pauses a video only at the moment that the app leaves the foreground.
    if (AppState.currentState !== "background") player.play();
    onReady();
  }

  /** Native full screen covers the app, and would hide the error message. */
  async function reportFailure(): Promise<void> {
    if (isFullscreenRef.current) await viewRef.current?.exitFullscreen();
    onError(positionSecRef.current);
  }

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === "readyToPlay") startPlaybackOnce();
    if (status === "error") void reportFailure();
  });

  useEffect(() => {
    const subscription = player.addListener("statusChange", ({ status }) => handleStatus(status));
    // The player starts to load during render, so its status can change before the subscription.
    handleStatus(player.status);
    return () => subscription.remove();
  }, [player]);

  useEventListener(player, "playingChange", ({ isPlaying }) =>
    onPlayingChange(isPlaying || player.status === "loading"),
  );
  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (currentTime > 0) positionSecRef.current = currentTime;
  });

  return (
    <VideoView
      ref={viewRef}
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: true, orientation: "landscape", autoExitOnRotate: true }}
      allowsVideoFrameAnalysis={false}
      onFullscreenEnter={() => (isFullscreenRef.current = true)}
      onFullscreenExit={() => (isFullscreenRef.current = false)}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%" },
});
