import { createFakeAdapters, type FakeAdapters } from "./create-fake-adapters";
import { flushPromises } from "./flush-promises";

/** The device after its process has died: the same storage and time, with none of the old subscriptions. */
export async function createRestartedAdapters({
  clock,
  fileStorage,
  openSqlConnection,
  tokenStore,
}: FakeAdapters): Promise<FakeAdapters> {
  await flushPromises();
  const adapters = { ...createFakeAdapters(), fileStorage, openSqlConnection, tokenStore };
  adapters.clock.advanceTime(clock.getNowMs() - adapters.clock.getNowMs());
  return adapters;
}

/** Also waits for the requests that the return to the foreground starts. */
export async function enterForeground({ appState }: FakeAdapters) {
  appState.setActive(true);
  await flushPromises();
}
