import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { compileModsAsync } from "expo/config-plugins";
import withBuildVariableCheck from "../with-build-variable-check";
import withNotificationIcon from "../with-notification-icon";

const VALID_VARIABLES = {
  EXPO_PUBLIC_API_URL: "https://api.waytale.test",
  GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
  GOOGLE_MAPS_IOS_API_KEY: "ios-key",
};

let projectRoot: string;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), "waytale-plugin-"));
});
afterEach(() => rmSync(projectRoot, { recursive: true }));

function buildConfig() {
  return { name: "Waytale", slug: "waytale" };
}

function runVariableCheck(variables: object, options: object) {
  Object.assign(process.env, VALID_VARIABLES, variables);
  return compileModsAsync(withBuildVariableCheck(buildConfig()), { projectRoot, ...options });
}

it.each([
  ["android", { GOOGLE_MAPS_ANDROID_API_KEY: "" }, "GOOGLE_MAPS_ANDROID_API_KEY must be set"],
  ["ios", { GOOGLE_MAPS_IOS_API_KEY: "" }, "GOOGLE_MAPS_IOS_API_KEY must be set"],
  ["ios", { EXPO_PUBLIC_API_URL: "" }, 'EXPO_PUBLIC_API_URL must be an https URL, received ""'],
  ["android", { EXPO_PUBLIC_API_URL: "http://api.waytale.test" }, "EXPO_PUBLIC_API_URL must be an https URL"],
])("fails a native build for %s with %p", async (platform, variables, expectedMessage) => {
  const result = runVariableCheck(variables, { platforms: [platform] });

  await expect(result).rejects.toThrow(expectedMessage);
});

it("does not require the other platform's Google Maps key", async () => {
  const result = runVariableCheck({ GOOGLE_MAPS_IOS_API_KEY: "" }, { platforms: ["android"] });

  await expect(result).resolves.toMatchObject({ name: "Waytale" });
});

it("requires no variable for introspection", async () => {
  const emptyVariables = { EXPO_PUBLIC_API_URL: "", GOOGLE_MAPS_ANDROID_API_KEY: "", GOOGLE_MAPS_IOS_API_KEY: "" };

  const result = runVariableCheck(emptyVariables, { introspect: true });

  await expect(result).resolves.toMatchObject({ name: "Waytale" });
});

it("adds the drawable notification_icon to the Android project", async () => {
  writeFileSync(path.join(projectRoot, "icon.png"), "");

  await compileModsAsync(withNotificationIcon(buildConfig(), { imagePath: "icon.png" }), {
    projectRoot,
    platforms: ["android"],
  });

  expect(existsSync(path.join(projectRoot, "android/app/src/main/res/drawable-xxxhdpi/notification_icon.png"))).toBe(
    true,
  );
});
