import type { Translation } from "../translation";

export const map: Translation<"map"> = {
  yourLocation: "你的位置",
  chosenPlace: "已选地点",
  tapToChoose: "轻点地图选择地点",
  tapToMove: "再点一下可移动标记",
};
