export const video = {
  sectionTitle: "Watch",
  caption: "Video",
  watch: "Watch {{title}}",
  watchLocked: "Watch {{title}}, locked",
  watchShort: "Watch the video",
  lockedTitle: "This video is locked",
  lockedMessage: "Unlock it and it starts right away.",
  offlineMessage: "Videos play over the internet. Check your connection and try again.",
  errorTitle: "This video won’t play",
  errorMessage: "It may be a weak connection. Please try again.",
} as const;
