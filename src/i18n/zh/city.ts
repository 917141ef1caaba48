import type { Translation } from "../translation";

export const city: Translation<"city"> = {
  listTitle: "城市导览",
  caption: "城市导览",
  listen: "听城市",
  areas: "值得一去",
  audioGuide: "语音导览",
  emptyListTitle: "还没有城市导览",
  emptyTitle: "这里还没有导览",
  browseAreas: "看看其他景点",
};
