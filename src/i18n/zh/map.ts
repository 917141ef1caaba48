import type { Translation } from "../translation";

export const map: Translation<"map"> = {
  yourLocation: "你的位置",
  chosenPlace: "已选地点",
  pinName: "地图上的地点",
  chooseOnMap: "在地图上选点",
  pinUnlisted: "没找到？在地图上标出来",
  backToSearch: "返回搜索",
  tapToChoose: "点按地图选择地点",
  tapToMove: "再次点按可移动标记",
};
