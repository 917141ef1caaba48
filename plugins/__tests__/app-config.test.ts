import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { LOGO_COLORS } from "@/constants/logo";
import { LINKING } from "@/navigation/linking";

const PROJECT_ROOT = path.join(__dirname, "..", "..");

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  // The API URL is unset, as introspection must not need it.
  const variables = {
    GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
    GOOGLE_MAPS_IOS_API_KEY: "ios-key",
    EXPO_PUBLIC_API_URL: "",
  };
  const args = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, ...variables, EXPO_NO_DOTENV: "1", EXPO_OFFLINE: "1" };
  config = JSON.parse(execFileSync(process.execPath, args, { cwd: PROJECT_ROOT, env, encoding: "utf8" }));
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

function listPermissions(mergeRule: "remove" | undefined) {
  const permissions = manifest["uses-permission"].filter((permission) => permission.$["tools:node"] === mergeRule);
  return permissions.map((permission) => permission.$["android:name"].replace("android.permission.", "")).sort();
}

function findApplicationElement(tagName: string, name: string) {
  return manifest.application[0][tagName].find((element) => element.$["android:name"] === name).$;
}

describe("iOS", () => {
  it("declares only the audio and location background modes", () => {
    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(["audio", "location"]);
  });

  it("asks only for location, apart from the development launcher's local network", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.includes("UsageDescription"));

    expect(usageKeys.sort()).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
    ]);
  });

  it("keeps the launcher's own local network text, by which a release build finds and removes it", () => {
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain("Expo Dev Launcher");
  });

  it.each(["NSLocationWhenInUseUsageDescription", "NSLocationAlwaysAndWhenInUseUsageDescription"])(
    "explains %s in English and Chinese",
    (key) => {
      expect(infoPlist[key]).toContain("start each story as you arrive");
      expect(config.locales.en.ios[key]).toBe(infoPlist[key]);
      expect(config.locales["zh-Hans"].ios[key]).toContain("在你到达时自动播放讲解");
    },
  );

  it("allows plain HTTP only on the local network", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  });

  it("has Sign in with Apple as its only entitlement", () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({ "com.apple.developer.applesignin": ["Default"] });
  });

  it("has the Google Maps key", () => {
    expect(infoPlist.GMSApiKey).toBe("ios-key");
  });

  it("registers the waytale scheme", () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain("waytale");
  });
});

describe("Android", () => {
  it("declares exactly the permissions that the app uses", () => {
    expect(listPermissions(undefined)).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("removes the unused permissions that libraries declare", () => {
    expect(listPermissions("remove")).toEqual([
      "ACCESS_NOTIFICATION_POLICY",
      "FOREGROUND_SERVICE_DATA_SYNC",
      "READ_EXTERNAL_STORAGE",
      "SCHEDULE_EXACT_ALARM",
      "SYSTEM_ALERT_WINDOW",
      "USE_FULL_SCREEN_INTENT",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("replaces the type of Notifee's service with location", () => {
    expect(findApplicationElement("service", "app.notifee.core.ForegroundService")).toMatchObject({
      "android:foregroundServiceType": "location",
      "tools:replace": "android:foregroundServiceType",
    });
  });

  it("declares one foreground service for location and one for playback", () => {
    const serviceTypes = manifest.application[0].service.map((service) => service.$["android:foregroundServiceType"]);

    expect(serviceTypes.sort()).toEqual(["location", "mediaPlayback"]);
  });

  it("adds the Maven repository that holds Notifee's core", () => {
    const { gradleProperties } = config._internal.modResults.android;
    const [repository] = JSON.parse(gradleProperties.find(({ key }) => key === "android.extraMavenRepos").value);

    expect(existsSync(path.join(PROJECT_ROOT, "android/app", repository.url, "app/notifee/core"))).toBe(true);
  });

  it("has the Google Maps key", () => {
    expect(findApplicationElement("meta-data", "com.google.android.geo.API_KEY")["android:value"]).toBe("android-key");
  });

  it("registers the waytale scheme", () => {
    const intentData = manifest.application[0].activity[0]["intent-filter"].flatMap((filter) => filter.data ?? []);

    expect(intentData.map((data) => data.$["android:scheme"])).toContain("waytale");
  });
});

it("uses the scheme that the navigator handles", () => {
  expect(LINKING.prefixes).toEqual([`${config.scheme}://`]);
});

it("enables the React Compiler", () => {
  expect(config.experiments.reactCompiler).toBe(true);
});

describe("images", () => {
  const readMetadata = (imagePath: string) => sharp(path.join(PROJECT_ROOT, imagePath)).metadata();
  const getPluginOptions = (name: string) => config.plugins.find((plugin) => plugin[0].includes(name))[1];

  it("has an icon without an alpha channel, as the App Store requires", async () => {
    expect(await readMetadata(config.icon)).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  it("draws the adaptive icon on the logo's background color", async () => {
    const { foregroundImage, monochromeImage, backgroundColor } = config.android.adaptiveIcon;

    expect(backgroundColor).toBe(LOGO_COLORS.background);
    expect(await readMetadata(foregroundImage)).toMatchObject({ hasAlpha: true });
    expect(await readMetadata(monochromeImage)).toMatchObject({ hasAlpha: true });
  });

  it("draws the splash image on the logo's background color", async () => {
    const { image, backgroundColor } = getPluginOptions("expo-splash-screen");

    expect(backgroundColor).toBe(LOGO_COLORS.background);
    expect(await readMetadata(image)).toMatchObject({ hasAlpha: true });
  });

  it("has a notification icon of 96 px with an alpha channel", async () => {
    const { imagePath } = getPluginOptions("with-notification-icon");

    expect(await readMetadata(imagePath)).toMatchObject({ width: 96, height: 96, hasAlpha: true });
  });
});
