import type { PlayableTrack, PlaybackStatus } from "@/domain/playback/playable-track";
import { getTrackAction, type TrackAction } from "@/domain/playback/track-action";
import { useServices } from "../app/useServices";
import { useAccess } from "../membership/useAccess";
import { useRunWithAccess } from "../membership/useRunWithAccess";
import { useResumePosition } from "./useResumePosition";
import { useTrackStatus } from "./useTrackStatus";

interface TrackControl {
  status: PlaybackStatus;
  action: TrackAction;
  /** Null unless the track is unfinished. */
  resumePositionSec: number | null;
  performAction: () => void;
}

/** The state and the handler of a track's play button. A locked track opens Membership, and plays once unlocked. */
export function usePlayTrack(playable: PlayableTrack): TrackControl {
  const { playback } = useServices();
  const runWithAccess = useRunWithAccess();
  const content = { isFree: playable.track.isFree, areaId: playable.areaId };
  const access = useAccess(content);
  const status = useTrackStatus(playable.track.id);
  const resumePositionSec = useResumePosition(playable.track.id);
  const action = getTrackAction({ status, access, hasResumePosition: resumePositionSec !== null });

  function performAction(): void {
    if (status === "idle") runWithAccess(content, () => playback.playTrack(playable, resumePositionSec ?? 0));
    else if (status === "failed") runWithAccess(content, playback.resumePlayback);
    else if (status === "paused") playback.resumePlayback();
    else playback.pausePlayback();
  }

  return { status, action, resumePositionSec, performAction };
}
