export const location = {
  disclosure: {
    title: "Listen with your phone in your pocket",
    message:
      "Waytale uses your location to start narration as you reach each place on a walk or a drive, even when the app is closed or not in use.",
    duration: "Only while a walk or a drive is running.",
    privacy: "We keep no record of the way you take, and show no ads.",
    nextStep: "On the next screen, allow location all the time.",
    nextStepIos: "Choose “Always” to keep listening with the screen off.",
    accept: "Continue",
    decline: "Not now",
  },
  foregroundOnly: {
    message: "Background location is off, so stories start only while Waytale is open.",
    action: "Allow",
  },
  issues: {
    "permission-needed": {
      title: "Hear stories as you go",
      message: "Allow location and stories start as you arrive.",
      action: "Enable location",
    },
    "permission-blocked": {
      title: "Location isn’t allowed",
      message: "Allow location for Waytale in Settings and stories start as you arrive.",
      action: "Open Settings",
    },
    "location-off": {
      title: "Location is off",
      message: "Stories can’t start while the phone’s location is off.",
      action: "Turn on",
    },
    approximate: {
      title: "Approximate location",
      message: "Stories need your precise location to start.",
      action: "Open Settings",
    },
  },
} as const;
