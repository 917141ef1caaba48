import type { Translation } from "../translation";

export const about: Translation<"about"> = {
  title: "关于 Waytale",
  tagline: "人到，故事就开始。",
  version: "版本 {{version}}",
  terms: "服务条款",
  privacy: "隐私政策",
  creditsTitle: "致谢",
  credits: {
    narration: { title: "讲解", caption: "每段讲解的署名见播放页。" },
    mapData: { title: "道路、地点和导览图", caption: "© OpenStreetMap 贡献者，开放数据库许可" },
    baseMap: { title: "街道地图", caption: "Google 地图" },
    routing: { title: "路线规划", caption: "Valhalla，MIT 许可" },
    typeface: { title: "字体", caption: "Inter，SIL 开放字体许可" },
    icons: { title: "图标", caption: "Material Design Icons，Apache 2.0 许可" },
  },
};
