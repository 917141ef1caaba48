import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { Adapters } from "@/adapters/adapters";
import type { PlatformComponents } from "@/adapters/platform-components";
import type { Services } from "@/services/services";
import { AppLoader } from "./app-loader";
import { createServices } from "./create-services";

/** Services start here, outside React, because the system can launch the app for a location event with no screen. */
export function registerApp(adapters: Adapters, platformComponents: PlatformComponents): Promise<Services> {
  void preventAutoHideAsync();

  const servicesPromise = createServices(adapters);
  servicesPromise.catch(adapters.crashReporter.captureError);

  registerRootComponent(() => <AppLoader servicesPromise={servicesPromise} platformComponents={platformComponents} />);
  return servicesPromise;
}
