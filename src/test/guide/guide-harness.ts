import { createServices } from "@/app/create-services";
import { entitlementAtom } from "@/atoms/entitlement-atom";
import { queueAtom } from "@/atoms/playback-atoms";
import type { Position } from "@/domain/geo/position";
import type { LocationFix } from "@/domain/location/fix";
import { buildEntitlement } from "../builders/membership";
import { createFakeAdapters } from "../create-fake-adapters";
import { flushPromises } from "../flush-promises";

export type GuideHarness = Awaited<ReturnType<typeof createGuideHarness>>;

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
