import type { Translation } from "../translation";

export const search: Translation<"search"> = {
  placeholder: "搜索景点、城市、博物馆",
  cities: "城市",
  areas: "景点和博物馆",
  resultCount_other: "找到 {{count}} 个结果",
  emptyTitle: "没有找到“{{query}}”",
  emptyMessage: "检查一下有没有错别字，或试试城市名。",
  offline: "当前没有网络，只能搜索已下载的内容。",
};
