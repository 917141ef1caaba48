/** The seek buttons' icons and labels show this number. */
export const SEEK_STEP_SEC = 15;

export const TRACK_ACTION_ICONS = {
  play: "play",
  resume: "play",
  pause: "pause",
  retry: "refresh",
  unlock: "lock-outline",
} as const;
