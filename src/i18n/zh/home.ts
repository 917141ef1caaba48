import type { Translation } from "../translation";

export const home: Translation<"home"> = {
  nearMe: "附近景点",
  popular: "热门景点",
  seeAllAreas: "查看全部景点",
  seeAllCities: "查看全部城市导览",
  downloads: "我的下载",
  youAreHere: "你在这里",
  start: "开始",
  startArea: "开始游览{{areaName}}",
  openCity: "{{cityName}}城市导览",
  visitInProgress: "正在游览",
  continueVisit: "继续",
  endVisit: "结束",
  endVisitOf: "结束游览{{areaName}}",
  driveInProgress: "正在自驾",
  openDrive: "查看",
  locationTitle: "发现身边的故事",
  offline: "当前没有网络，已下载的内容照常可用。",
  offlineTitle: "当前没有网络",
  offlineMessage: "联网后即可查找景点。提前下载，没有信号也能听。",
};
