import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const NOTIFEE_SERVICE_NAME = "app.notifee.core.ForegroundService";

/** Notifee declares its foreground service as `shortService`, which Android 14 stops after about 3 minutes. */
const withLocationServiceType: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = application.service?.filter((service) => service.$["android:name"] !== NOTIFEE_SERVICE_NAME);
    const attributes = {
      "android:name": NOTIFEE_SERVICE_NAME,
      "android:foregroundServiceType": "location",
      "tools:replace": "android:foregroundServiceType",
    };
    application.service = [...(otherServices ?? []), { $: attributes }];
    return manifestConfig;
  });

export default withLocationServiceType;
