import type { Translation } from "../translation";

export const video: Translation<"video"> = {
  sectionTitle: "看视频",
  caption: "视频",
  watch: "观看{{title}}",
  watchLocked: "观看{{title}}，未解锁",
  watchShort: "观看视频",
  lockedTitle: "这个视频尚未解锁",
  lockedMessage: "解锁后立即开始播放。",
  offlineMessage: "视频需要联网播放，请检查网络后重试。",
  errorTitle: "视频无法播放",
  errorMessage: "可能是网络不稳定，请重试。",
};
