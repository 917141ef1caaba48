export const notification = {
  channelName: "Auto-play and Drive",
  stop: "Stop",
  next: "Next: {{name}}",
  locked: "Unlock to hear {{name}}",
  paused: "Paused. Press play to carry on.",
  waitingForGps: "Waiting for a better GPS signal",
  allPlayed: "You’ve heard everything here",
  outsideArea: "Stories carry on when you’re back",
  walking: "Stories play as you reach each spot",
  driving: "Stories play as you drive past them",
} as const;
