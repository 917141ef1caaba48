export const route = {
  audiences: { general: "Everyone", family: "Families", senior: "Slow pace", friends: "Friends" },
  hasSteps: "Has steps",
  noSteps: "No mapped steps",
  audio: "Audio",
  stopsTitle: "Along the way",
  offRoute: "Not on this route",
  lockedStops_one: "{{count}} spot on this route is locked.",
  lockedStops_other: "{{count}} spots on this route are locked.",
  start: "Start this route",
} as const;
