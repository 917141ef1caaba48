import { getStateFromPath } from "@react-navigation/native";
import { notifyManager } from "@tanstack/react-query";
import { configure, render, userEvent } from "@testing-library/react-native";
import { App } from "@/app/app";
import { LINKING } from "@/navigation/linking";
import type { Services } from "@/services/services";
import { fakePlatformComponents } from "./fake-platform-components";

configure({ asyncUtilTimeout: 10_000 });
// React Query's default scheduler uses a timer, whose callback would run outside act().
notifyManager.setScheduler(queueMicrotask);

/** Garbage collection timers would keep Jest's process alive. */
function disableQueryGarbageCollection({ queryClient }: Services) {
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
}

/**
 * Renders the whole app on the screen that the link `path` opens, and returns a `userEvent` instance.
 * With a null `path`, the app asks `Linking` for its initial URL.
 */
export async function renderApp(
  services: Services,
  path: string | null = "/",
  platformComponents = fakePlatformComponents,
) {
  disableQueryGarbageCollection(services);
  await render(
    <App
      services={services}
      platformComponents={platformComponents}
      initialNavigationState={path === null ? undefined : getStateFromPath(path, LINKING.config)}
    />,
  );
  return userEvent.setup();
}
