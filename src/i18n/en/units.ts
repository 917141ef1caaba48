export const units = {
  meters: "{{value, number}} m",
  kilometers: "{{value, number}} km",
  feet: "{{value, number}} ft",
  miles: "{{value, number}} mi",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
  megabytes: "{{value, number}}\u00a0MB",
  gigabytes: "{{value, number}}\u00a0GB",
} as const;
