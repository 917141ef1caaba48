import type { Translation } from "../translation";

export const location: Translation<"location"> = {
  disclosure: {
    title: "手机放口袋，讲解照样听",
    message: "步行或自驾时，Waytale 会使用你的位置信息，在你到达时自动播放讲解，即使应用已关闭或未在使用。",
    duration: "仅在步行导览或自驾进行期间使用。",
    privacy: "我们不保存你的行动轨迹，也不投放广告。",
    nextStep: "请在下一个页面选择“始终允许”。",
    nextStepIos: "选择“始终允许”，锁屏后也能继续收听。",
    accept: "继续",
    decline: "暂不开启",
  },
  foregroundOnly: {
    message: "后台定位未开启，只有打开 Waytale 时才会自动播放。",
    action: "允许",
  },
  issues: {
    "permission-needed": {
      title: "边走边听讲解",
      message: "允许定位后，走到哪里就讲到哪里。",
      action: "开启定位",
    },
    "permission-blocked": {
      title: "定位权限已关闭",
      message: "在设置中允许 Waytale 使用定位，到达时就会自动播放。",
      action: "打开设置",
    },
    "location-off": {
      title: "定位服务已关闭",
      message: "手机的定位服务已关闭，讲解无法自动播放。",
      action: "去开启",
    },
    approximate: {
      title: "只有大致位置",
      message: "开启精确位置后才能自动播放讲解。",
      action: "打开设置",
    },
  },
};
