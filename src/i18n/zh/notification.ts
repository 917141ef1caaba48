import type { Translation } from "../translation";

export const notification: Translation<"notification"> = {
  channelName: "自动播放与自驾",
  stop: "停止",
  next: "下一站：{{name}}",
  locked: "解锁后可收听{{name}}",
  paused: "已暂停，点按播放即可继续。",
  waitingForGps: "正在等待更好的 GPS 信号",
  allPlayed: "这里的讲解已全部听完",
  outsideArea: "回到景点后将继续讲解",
  walking: "走到讲解点时会自动播放",
  driving: "途经故事地点时会自动播放",
};
