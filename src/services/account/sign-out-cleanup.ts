import type { Services } from "../services";

/** Playback, visits and the drive have no owner id, yet they show where the last user went and what they played. */
export function clearActivityOnSignOut({
  drive,
  playback,
  session,
  visits,
}: Pick<Services, "drive" | "playback" | "session" | "visits">): void {
  session.subscribeToSignOut(() => {
    // First, because the end of a track writes to its visit or drive.
    playback.stopPlayback();
    drive.stopDrive();
    drive.dismissSummary();
    visits.removeAllVisits();
  });
}
