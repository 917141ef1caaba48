export const city = {
  listTitle: "City guides",
  caption: "City guide",
  listen: "Listen",
  areas: "Places to visit",
  audioGuide: "Audio guide",
  emptyListTitle: "No city guides yet",
  emptyTitle: "No guides here yet",
  browseAreas: "Browse other places",
} as const;
