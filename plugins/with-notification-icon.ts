import { cp } from "node:fs/promises";
import path from "node:path";
import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

/** The notification adapter refers to this resource by name. Android scales it down for lower densities. */
const DRAWABLE_PATH = "app/src/main/res/drawable-xxxhdpi/notification_icon.png";

/** `imagePath` is a 96 px PNG, relative to the project root. Android uses only its alpha channel. */
const withNotificationIcon: ConfigPlugin<{ imagePath: string }> = (config, { imagePath }) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.resolve(projectRoot, imagePath), path.join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);

export default withNotificationIcon;
