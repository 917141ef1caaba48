import { setImmediate } from "node:timers/promises";
import { createServices } from "@/app/create-services";
import { entitlementAtom } from "@/atoms/entitlement-atom";
import { queueAtom } from "@/atoms/playback-atoms";
import type { Position } from "@/domain/geo/position";
import type { LocationFix } from "@/domain/location/fix";
import { buildEntitlement } from "../builders/membership";
import { createFakeAdapters } from "../create-fake-adapters";

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Resolves once every promise that does not wait for a timer has settled. */
export function flushPromises() {
  return setImmediate();
}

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

/** The real services on a fake device, with no React tree. */
export async function createGuideHarness(adapters = createFakeAdapters()) {
  const services = await createServices(adapters);

  async function advanceSeconds(durationSec: number) {
    await flushPromises();
    adapters.clock.advanceTime(durationSec * 1000);
    await flushPromises();
  }

  return {
    ...services,
    adapters,
    advanceSeconds,
    /** Sends a fix one second from now. */
    async sendFix({ lat, lng }: Position, measurements: Partial<LocationFix> = {}) {
      await advanceSeconds(1);
      adapters.location.emitFix({ lat, lng, ...measurements });
      await flushPromises();
    },
    async setAppActive(isActive: boolean) {
      adapters.appState.setActive(isActive);
      await flushPromises();
    },
    grantMembership: () => services.store.set(entitlementAtom, buildEntitlement(adapters.clock.getNowMs())),
    getPlayedTitles: () => adapters.audio.playedSources.map((source) => source.metadata.title),
    getQueuedTitles: () => services.store.get(queueAtom).map((item) => item.title),
  };
}
