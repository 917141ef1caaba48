import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.waytale";
const ICON_DIRECTORY = "./src/assets/app-icons";
const BRAND_COLOR = "#124f5c";

const LOCATION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Waytale uses your location to show you on the map, find places nearby and start each story as you arrive.",
    NSLocationAlwaysAndWhenInUseUsageDescription:
      "During a walk or a drive, Waytale uses your location to start each story as you arrive, even with the screen off.",
  },
  zh: {
    NSLocationWhenInUseUsageDescription:
      "Waytale 使用你的位置信息，在地图上标出你的位置、查找附近的景点，并在你到达时自动播放讲解。",
    NSLocationAlwaysAndWhenInUseUsageDescription:
      "步行导览或自驾期间，Waytale 使用你的位置信息，在你到达时自动播放讲解，锁屏后也能继续收听。",
  },
};

/** Expo's template, expo-file-system, expo-image and Notifee declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NOTIFICATION_POLICY",
  "android.permission.FOREGROUND_SERVICE_DATA_SYNC",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_FULL_SCREEN_INTENT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name: "Waytale",
  slug: "waytale",
  version: "1.0.0",
  scheme: "waytale",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${ICON_DIRECTORY}/icon.png`,
  locales: { en: { ios: LOCATION_TEXTS.en }, "zh-Hans": { ios: LOCATION_TEXTS.zh } },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...LOCATION_TEXTS.en,
      // Plain HTTP is allowed only on the local network, where a development build finds Metro and the dev API.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
      monochromeImage: `${ICON_DIRECTORY}/adaptive-monochrome.png`,
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "expo-apple-authentication",
    ["expo-audio", { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
    ["expo-localization", { supportedLocales: ["en", "zh-Hans"], supportsRTL: false }],
    [
      "expo-location",
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: `${ICON_DIRECTORY}/splash.png`, imageWidth: 180, backgroundColor: BRAND_COLOR }],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    // Notifee ships its Android core in a Maven repository inside its package. The path is relative to android/app.
    [
      "expo-build-properties",
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
    "./plugins/with-backup-exclusion.ts",
    "./plugins/with-location-service-type.ts",
    ["./plugins/with-notification-icon.ts", { imagePath: `${ICON_DIRECTORY}/notification.png` }],
    "./plugins/without-background-fetch.ts",
    "./plugins/with-build-variable-check.ts",
  ],
};

export default config;
