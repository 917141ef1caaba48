import type { Translation } from "../translation";

export const history: Translation<"history"> = {
  title: "收听记录",
  today: "今天",
  yesterday: "昨天",
  date: "{{date, datetime(year: numeric; month: long; day: numeric)}}",
  replay: "从头播放{{title}}",
  emptyTitle: "还没有听过的故事",
  emptyMessage: "听过的讲解都会留在这里，随时可以接着听。",
  findGuide: "去找导览",
};
