import type { Translation } from "../translation";

export const settings: Translation<"settings"> = {
  title: "设置",
  autoPlayCaption: "走到讲解点附近时自动播放",
  radius: "自动播放距离",
  radiusOptions: { nearest: "最近", near: "较近", normal: "标准", far: "较远", farthest: "最远" },
  radiusCaption: "{{scale, number}} 倍 · 距多数讲解点约 {{distance}}",
  language: "讲解语言",
  languageNote: "界面文字会一起切换。没有该语言的导览会用原语言播放。",
  backgroundLocation: "锁屏时继续讲解",
  backgroundLocationCaption: "游览或自驾期间在后台使用位置",
  avoidStepsCaption: "步行导航时尽量绕开台阶",
  appearance: "外观",
  appearanceOptions: { system: "跟随系统", light: "浅色", dark: "深色" },
  distanceUnit: "距离单位",
  distanceUnitOptions: { kilometers: "公里", miles: "英里" },
};
