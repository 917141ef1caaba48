/** The seek buttons' icons and labels show this number. */
export const SEEK_STEP_SEC = 15;

export const PLAYBACK_SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2];

/** The least size of a playback control during a drive. */
export const DRIVE_TOUCH_SIZE = 80;

export const TRACK_ACTION_ICONS = {
  play: "play",
  resume: "play",
  pause: "pause",
  retry: "refresh",
  unlock: "lock-outline",
} as const;
