import type { InitialState } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as StoreProvider } from "jotai";
import type { ReactNode } from "react";
import { ErrorBoundary } from "@/components/status/error-boundary";
import { ServicesContext } from "@/hooks/app/useServices";
import { AppNavigation } from "@/navigation/app-navigation";
import type { Services } from "@/services/services";
import { UiProviders } from "./ui-providers";

interface Props {
  services: Services;
  initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <UiProviders>
            <ErrorBoundary onError={services.reportError}>
              <AppNavigation initialState={initialNavigationState} />
            </ErrorBoundary>
          </UiProviders>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
