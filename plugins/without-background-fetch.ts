import { withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-task-manager always declares the `fetch` background mode, which a location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = (infoPlist.UIBackgroundModes as string[]).filter((mode) => mode !== "fetch");
    return plistConfig;
  });

export default withoutBackgroundFetch;
