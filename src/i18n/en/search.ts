export const search = {
  placeholder: "Search places, cities, museums",
  cities: "Cities",
  areas: "Places and museums",
  emptyTitle: "Nothing found for “{{query}}”",
  emptyMessage: "Check the spelling, or try the name of the city.",
  offline: "You’re offline, so only your downloads are searched.",
  offlineEmptyMessage: "Connect to search every place.",
} as const;
