import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { VideoPlayback } from "@/api/types";
import { fetchVideoPlayback } from "@/api/videos";
import { QUERY_KEYS } from "@/constants/query-keys";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

type VideoState =
  | { status: "loading" }
  | { status: "ready"; playback: VideoPlayback; startPositionSec: number }
  /** `requestError` is null when the API granted playback and the stream failed. */
  | { status: "failed"; requestError: Error | null };

interface VideoControl {
  state: VideoState;
  title: string | undefined;
  handleStreamError: (positionSec: number) => void;
  /** Requests a new media URL, and continues from the position of the last stream error. */
  retryPlayback: () => void;
}

export function useVideoPlayback(videoId: string): VideoControl {
  const { adapters, api } = useServices();
  const { language } = useSettings();
  const [startPositionSec, setStartPositionSec] = useState(0);
  const [hasStreamFailed, setHasStreamFailed] = useState(false);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: QUERY_KEYS.videoPlayback(videoId, language),
    queryFn: () => fetchVideoPlayback(api, videoId, language),
    // A signed URL must neither change during playback nor outlive the screen.
    staleTime: Infinity,
    gcTime: 0,
  });

  function getState(): VideoState {
    if (isFetching) return { status: "loading" };
    if (error || hasStreamFailed) return { status: "failed", requestError: error };
    return data ? { status: "ready", playback: data, startPositionSec } : { status: "loading" };
  }

  function retryPlayback(): void {
    void refetch().then(() => setHasStreamFailed(false));
  }

  function handleStreamError(positionSec: number): void {
    setStartPositionSec(positionSec);
    setHasStreamFailed(true);

    // Requiring progress prevents a retry loop when the device clock is ahead.
    const hasProgressed = positionSec > startPositionSec;
    const hasUrlExpired = data?.expiresAt ? Date.parse(data.expiresAt) <= adapters.clock.getNowMs() : false;
    if (hasUrlExpired && hasProgressed) retryPlayback();
  }

  return { state: getState(), title: data?.video.title, handleStreamError, retryPlayback };
}
