export const history = {
  title: "Listening history",
  today: "Today",
  yesterday: "Yesterday",
  date: "{{date, datetime(year: numeric; month: long; day: numeric)}}",
  replay: "Replay {{title}} from the start",
  emptyTitle: "No stories yet",
  emptyMessage: "Everything you listen to appears here, so you can pick it up again.",
  findGuide: "Find a guide",
} as const;
