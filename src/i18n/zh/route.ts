import type { Translation } from "../translation";

export const route: Translation<"route"> = {
  audiences: { general: "适合所有人", family: "亲子", senior: "轻松慢行", friends: "朋友同游" },
  hasSteps: "有台阶",
  noSteps: "地图未标注台阶",
  audio: "讲解",
  stopsTitle: "沿途讲解",
  offRoute: "不在本路线上",
  lockedStops_other: "这条路线有 {{count}} 个讲解点尚未解锁。",
  start: "走这条路线",
};
