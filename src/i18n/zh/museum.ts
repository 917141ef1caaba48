import type { Translation } from "../translation";

export const museum: Translation<"museum"> = {
  progress: "已听 {{playedCount}} / {{exhibitCount}}",
  remaining: "还剩约 {{duration}}",
  complete: "全部听完了",
  playInOrder: "顺序播放",
  pause: "暂停",
  resume: "继续播放",
  unlockRest: "解锁其余展品",
  autoPlayTitle: "边走边听",
  otherExhibits: "其他展品",
  exhibitNumber: "{{number}} 号",
  markPlayed: "已听{{name}}",
  keypad: {
    open: "输入展品编号",
    title: "展品编号",
    hint: "请输入展品说明牌上的编号。",
    incomplete: "请继续输入…",
    noMatch: "这里没有编号为 {{digits}} 的展品。",
    deleteDigit: "删除一位",
  },
};
