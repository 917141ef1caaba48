import type { Translation } from "../translation";

export const tripDownload: Translation<"tripDownload"> = {
  title: "离线使用这个行程",
  titles: {
    missing: "下载行程所需内容",
    downloading: "正在下载行程内容",
    waiting: "等待网络连接",
    incomplete: "部分内容可离线使用",
    ready: "已可离线使用",
  },
  captions: {
    missing: "导览、路线和故事，没有信号也能用",
    downloading: "完成前请保持 Waytale 打开",
    waiting: "联网后会自动继续下载",
    incomplete: "查看还有哪些没下载",
    ready: "查看已下载的内容",
  },
  messages: {
    missing: "下载导览、各站之间的路线和沿途故事，没有信号也能使用。",
    downloading: "下载完成前，请保持 Waytale 打开。",
    waiting: "网络恢复后，下载会自动继续。",
    incomplete: "这个行程还有部分内容需要联网。",
    ready: "行程内容已存到手机，没有信号也能使用。",
  },
  actions: { missing: "全部下载", downloading: "正在下载…", waiting: "立即重试", incomplete: "下载其余内容" },
  deleteTitle: "删除这些沿途故事？",
  deleteMessage: "删除后需要联网才能收听。行程和已下载的导览会保留。",
  route: "路线和沿途故事",
  deleteRoute: "删除已下载的沿途故事",
  notDownloaded: "未下载",
  downloading: "正在下载…",
  legCount_other: "{{count}} 段路线",
  storyCount_zero: "暂无故事",
  storyCount_other: "{{count}} 个故事",
  staleReasons: { route: "下载后路线有了变化", access: "你已解锁更多故事", language: "已下载的是其他语言" },
  lockedStories_other: "沿途还有 {{count}} 个故事，购买通行证即可收听。",
};
