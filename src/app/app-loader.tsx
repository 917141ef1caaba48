import { reloadAppAsync } from "expo";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import type { PlatformComponents } from "@/adapters/platform-components";
import { FatalError } from "@/components/status/fatal-error";
import { useAppFonts } from "@/hooks/app/useAppFonts";
import type { Services } from "@/services/services";
import { App } from "./app";
import { UiProviders } from "./ui-providers";

type Startup = { status: "pending" } | { status: "failed" } | { status: "ready"; services: Services };

interface Props {
  servicesPromise: Promise<Services>;
  platformComponents: PlatformComponents;
}

/** Keeps the splash screen until the services and the fonts are ready. */
export function AppLoader({ servicesPromise, platformComponents }: Props): ReactNode {
  const [startup, setStartup] = useState<Startup>({ status: "pending" });
  const fonts = useAppFonts();
  const isLoading = startup.status === "pending" || fonts.isLoading;

  useEffect(() => {
    servicesPromise.then(
      (services) => setStartup({ status: "ready", services }),
      () => setStartup({ status: "failed" }),
    );
  }, [servicesPromise]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.status === "ready") return <App services={startup.services} platformComponents={platformComponents} />;
  return (
    <UiProviders>
      <FatalError onRetry={() => void reloadAppAsync()} />
    </UiProviders>
  );
}
