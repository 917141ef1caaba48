import type { Translation } from "../translation";

export const route: Translation<"route"> = {
  audiences: { general: "适合所有人", family: "亲子", senior: "轻松慢行", friends: "朋友同游" },
  hasSteps: "有台阶",
  noSteps: "地图未标注台阶",
  stops: "站点",
  stopCount_other: "{{count}} 站",
  audio: "讲解",
  stopsTitle: "沿途讲解",
  omittedTitle: "本路线不经过",
  lockedStops_other: "这条路线有 {{count}} 站尚未解锁。",
  unlock: "解锁",
  start: "走这条路线",
  stopNumber: "第 {{number}} 站",
};
