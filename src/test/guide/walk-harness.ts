import { autoPlayStatusAtom } from "@/atoms/visit-atoms";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { AREA_CENTER, buildArea, buildSpots, offsetPosition } from "../builders/catalog";
import { createFakeAdapters } from "../create-fake-adapters";
import { serveArea } from "../fake-api/serve-area";
import { flushPromises } from "../flush-promises";
import { createGuideHarness } from "./guide-harness";

/** Inside the boundary, and in range of no spot. */
export const INSIDE_POSITION = offsetPosition(AREA_CENTER, 200, 270);
export const OUTSIDE_POSITION = offsetPosition(AREA_CENTER, 3000, 270);

/** Has the guide of `area` on screen. By default that is 6 free spots, 100 m apart. */
export async function createWalkHarness({
  area = buildArea({ spots: buildSpots(6), freeSpotCount: 6 }),
  routeId = null as string | null,
  adapters = createFakeAdapters(),
} = {}) {
  serveArea(adapters.network, area);
  const harness = await createGuideHarness(adapters);
  const closeArea = harness.autoPlay.openArea(area, routeId);
  await flushPromises();

  const getSpot = (order: number) => area.spots[order - 1];
  const getSpotTrack = (order: number) => toSpotTrack(area, getSpot(order));

  return {
    ...harness,
    area,
    closeArea,
    getSpot,
    getSpotTrack,
    async walkToSpots(...orders: number[]) {
      for (const order of orders) await harness.sendFix(getSpot(order));
    },
    async playSpot(order: number) {
      harness.playback.playTrack(getSpotTrack(order));
      await flushPromises();
    },
    getSpotStates: () => harness.visits.getVisit(area.id).spotStates,
    getStatus: () => harness.store.get(autoPlayStatusAtom),
  };
}
