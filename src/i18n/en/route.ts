export const route = {
  audiences: { general: "Everyone", family: "Families", senior: "Slow pace", friends: "Friends" },
  hasSteps: "Has steps",
  noSteps: "No mapped steps",
  stops: "Stops",
  stopCount_one: "{{count}} stop",
  stopCount_other: "{{count}} stops",
  audio: "Audio",
  stopsTitle: "Along the way",
  omittedTitle: "Not on this route",
  start: "Start this route",
  stopNumber: "Stop {{number}}",
} as const;
