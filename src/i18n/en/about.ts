export const about = {
  title: "About Waytale",
  tagline: "Stories that start when you arrive.",
  version: "Version {{version}}",
  terms: "Terms",
  privacy: "Privacy",
  creditsTitle: "Credits",
  credits: {
    narration: { title: "Narration", caption: "Each story’s credit is shown in the player." },
    mapData: {
      title: "Paths, places and illustrated maps",
      caption: "© OpenStreetMap contributors, Open Database License",
    },
    baseMap: { title: "Street map", caption: "Google Maps" },
    routing: { title: "Directions", caption: "Valhalla, MIT License" },
    typeface: { title: "Typeface", caption: "Inter, SIL Open Font License" },
    icons: { title: "Icons", caption: "Material Design Icons, Apache License 2.0" },
  },
} as const;
