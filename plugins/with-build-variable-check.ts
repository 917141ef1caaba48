import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

type Platform = "android" | "ios";

function listVariableErrors(platform: Platform): string[] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  const errors: string[] = [];
  if (!apiUrl.startsWith("https://") || !URL.canParse(apiUrl)) {
    errors.push(`EXPO_PUBLIC_API_URL must be an https URL, received "${apiUrl}".`);
  }
  if (platform === "android" && !process.env.GOOGLE_MAPS_ANDROID_API_KEY) {
    errors.push("GOOGLE_MAPS_ANDROID_API_KEY must be set.");
  }
  if (platform === "ios" && !process.env.GOOGLE_MAPS_IOS_API_KEY) {
    errors.push("GOOGLE_MAPS_IOS_API_KEY must be set.");
  }
  return errors;
}

const withPlatformCheck: ConfigPlugin<Platform> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      const errors = listVariableErrors(platform);
      if (errors.length > 0) throw new Error(`${errors.join(" ")} See .env.example.`);
      return modConfig;
    },
  ]);

/**
 * Fails a native build that would crash at launch or on its first map. A dangerous mod runs only when a native
 * project is generated, so Metro, exports and introspection need none of these variables.
 */
const withBuildVariableCheck: ConfigPlugin = (config) => withPlatformCheck(withPlatformCheck(config, "android"), "ios");

export default withBuildVariableCheck;
