import type { Translation } from "../translation";

export const units: Translation<"units"> = {
  meters: "{{value, number}} 米",
  kilometers: "{{value, number}} 公里",
  feet: "{{value, number}} 英尺",
  miles: "{{value, number}} 英里",
  minutes: "{{minutes}} 分钟",
  hours: "{{hours}} 小时",
  hoursAndMinutes: "{{hours}} 小时 {{minutes}} 分",
  megabytes: "{{value, number}}\u00a0MB",
  gigabytes: "{{value, number}}\u00a0GB",
};
