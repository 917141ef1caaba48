import type { InitialState } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as StoreProvider } from "jotai";
import type { ReactNode } from "react";
import type { PlatformComponents } from "@/adapters/platform-components";
import { ErrorBoundary } from "@/components/status/error-boundary";
import { PlatformComponentsContext } from "@/hooks/app/usePlatformComponents";
import { ServicesContext } from "@/hooks/app/useServices";
import { AppNavigation } from "@/navigation/app-navigation";
import type { Services } from "@/services/services";
import { UiProviders } from "./ui-providers";

interface Props {
  services: Services;
  platformComponents: PlatformComponents;
  initialNavigationState?: InitialState;
}

export function App({ services, platformComponents, initialNavigationState }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <PlatformComponentsContext value={platformComponents}>
            <UiProviders>
              <ErrorBoundary onError={services.reportError}>
                <AppNavigation initialState={initialNavigationState} />
              </ErrorBoundary>
            </UiProviders>
          </PlatformComponentsContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
