export const search = {
  placeholder: "Search places and cities",
  cities: "Cities",
  areas: "Places and museums",
  resultCount_one: "{{count}} result",
  resultCount_other: "{{count}} results",
  emptyTitle: "Nothing found for “{{query}}”",
  emptyMessage: "Check the spelling, or try a city’s name.",
  offline: "You’re offline, so only your downloads are searched.",
} as const;
