import type { TrackPlayback } from "@/api/types";
import type { QueueItem } from "@/domain/playback/playable-track";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { buildArea, buildSpots, buildTrack, buildTrackPlayback } from "../builders/catalog";
import { createFakeAdapters } from "../create-fake-adapters";
import { serveArea } from "../fake-api/serve-area";
import { flushPromises } from "../flush-promises";
import { createGuideHarness } from "./guide-harness";

interface Options {
  spotCount?: number;
  trigger?: QueueItem["trigger"];
  /** Replaces fields of the API's answer for the first spot's track. */
  firstPlayback?: Partial<TrackPlayback>;
}

/** "Spot 1" is playing, and the other spots are queued. Each lasts 60 s. */
export async function startPlayerHarness(
  { spotCount = 1, trigger = "proximity", firstPlayback }: Options = {},
  adapters = createFakeAdapters(),
) {
  const area = buildArea({ spots: buildSpots(spotCount), freeSpotCount: spotCount });
  serveArea(adapters.network, area);
  adapters.network.addRoute("GET", "/tracks/track-1/playback", () => buildTrackPlayback(buildTrack(), firstPlayback));

  const harness = await createGuideHarness(adapters);
  for (const spot of area.spots) harness.playback.enqueueItem({ ...toSpotTrack(area, spot), trigger });
  await flushPromises();
  return harness;
}
