import { getTrackAction } from "../track-action";

it.each([
  ["idle", "granted", false, "play"],
  ["idle", "granted", true, "resume"],
  ["idle", "locked", true, "unlock"],
  ["idle", "needs-connection", false, "play"],
  ["loading", "granted", false, "pause"],
  ["playing", "locked", false, "pause"],
  ["paused", "granted", false, "resume"],
  ["failed", "granted", true, "retry"],
  ["failed", "locked", false, "unlock"],
] as const)(
  "maps status %s, access %s and hasResumePosition %s to %s",
  (status, access, hasResumePosition, expected) => {
    expect(getTrackAction({ status, access, hasResumePosition })).toBe(expected);
  },
);
