import { useEffect, useRef, useState } from "react";
import { useServices } from "../app/useServices";

/**
 * Suspends narration for a video, and returns the handler of the video's playing state.
 * A video that is not playing in the background lifts the suspension, so a guide continues on a phone that was
 * locked on this screen. The app state alone cannot decide: Android's full-screen player puts the app in the background.
 */
export function useNarrationSuspension(): (isVideoPlaying: boolean) => void {
  const { adapters, playback } = useServices();
  const isVideoPlayingRef = useRef(false);
  const [isSuspended, setIsSuspended] = useState(adapters.appState.isActive);

  useEffect(() => (isSuspended ? playback.suspendPlayback() : undefined), [isSuspended, playback]);

  useEffect(
    () =>
      adapters.appState.subscribe((isActive) => {
        if (!isActive && !isVideoPlayingRef.current) setIsSuspended(false);
      }),
    [adapters],
  );

  return (isVideoPlaying) => {
    isVideoPlayingRef.current = isVideoPlaying;
    setIsSuspended(isVideoPlaying || adapters.appState.isActive());
  };
}
