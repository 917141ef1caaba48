/** `walk` is auto-play in an area, and `drive` is the Drive Companion. */
export type GuideMode = "walk" | "drive";
