import type { Translation } from "../translation";

export const walking: Translation<"walking"> = {
  navigate: "导航",
  navigateTo: "导航到{{name}}",
  nearestToilet: "最近的洗手间",
  nearestExit: "最近的出口",
  locating: "正在定位…",
  routing: "正在规划路线…",
  arrived: "已到达",
  destination: "前往{{name}}",
  hasSteps: "这条路有台阶",
  noSteps: "这条路未标注台阶",
  avoidSteps: "避开台阶",
  stepsUnavoidable: "没有找到无台阶的路线，这条路台阶最少。",
  noPath: "没有找到从这里出发的路线，箭头直指目的地。",
  needsConnection: "需要网络连接才能规划路线，箭头直指目的地。",
  end: "结束",
  compass: {
    north: "正北",
    northEast: "东北",
    east: "正东",
    southEast: "东南",
    south: "正南",
    southWest: "西南",
    west: "正西",
    northWest: "西北",
  },
};
