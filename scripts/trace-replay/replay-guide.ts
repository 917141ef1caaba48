import type { AudioTrack } from "@/api/types";
import { driveStatusAtom } from "@/atoms/drive-atoms";
import { autoPlayStatusAtom } from "@/atoms/visit-atoms";
import type { GuideMode } from "@/domain/location/guide-mode";
import { buildArea, buildSpot, buildTrack, buildTrackPlayback } from "@/test/builders/catalog";
import { buildRoadStory } from "@/test/builders/drive-story";
import type { FakeAdapters } from "@/test/create-fake-adapters";
import { flushPromises } from "@/test/flush-promises";
import { createGuideHarness, type GuideHarness } from "@/test/guide/guide-harness";
import type { Trigger } from "./input-files";

/** No fix is outside this boundary, so a walk is one visit. */
const WORLD_BOUNDARY = [
  { lat: -90, lng: -180 },
  { lat: -90, lng: 180 },
  { lat: 90, lng: 180 },
  { lat: 90, lng: -180 },
];

interface Narration {
  trigger: Trigger;
  track: AudioTrack;
}

interface ReplayGuide {
  adapters: FakeAdapters;
  getStatusKind: () => string;
}

function openArea({ autoPlay }: GuideHarness, narrations: Narration[]): void {
  const spots = narrations.map(({ trigger: { id, lat, lng, radiusM }, track }, index) =>
    buildSpot({ order: index + 1, name: id, lat, lng, triggerRadiusM: radiusM, audioId: track.id }),
  );
  const tracks = narrations.map(({ track }) => track);
  autoPlay.openArea(buildArea({ boundary: WORLD_BOUNDARY, spots, tracks, freeSpotCount: 0 }), null);
}

function startDrive({ adapters, drive }: GuideHarness, narrations: Narration[]): Promise<void> {
  const stories = narrations.map(({ trigger: { id, lat, lng, radiusM }, track }) => ({
    ...buildRoadStory(track.id, 0, { radiusM }),
    title: id,
    anchor: { lat, lng },
    audioId: track.id,
    track,
  }));
  adapters.network.addRoute("GET", "/drive-stories", () => ({ stories, nextCursor: null }));
  return drive.startDrive(null);
}

/** Starts the app's services on a fake device, as a member. The title of each narration is its trigger's id. */
export async function startReplayGuide(mode: GuideMode, triggers: Trigger[]): Promise<ReplayGuide> {
  const harness = await createGuideHarness();
  const { adapters, store } = harness;
  harness.grantMembership();

  const narrations = triggers.map((trigger, index) => ({
    trigger,
    track: buildTrack({ id: `track-${index}`, title: trigger.id, durationSec: trigger.durationSec, isFree: false }),
  }));
  const playbacksByTrackId = new Map(narrations.map(({ track }) => [track.id, buildTrackPlayback(track)]));
  adapters.network.addRoute("GET", "/tracks/:id/playback", ({ params }) => playbacksByTrackId.get(params.id ?? ""));
  // The replay ends each source at its exact time.
  adapters.audio.setDuration("", Infinity);

  if (mode === "walk") openArea(harness, narrations);
  else await startDrive(harness, narrations);
  await flushPromises();

  return {
    adapters,
    getStatusKind: () => (mode === "walk" ? store.get(autoPlayStatusAtom) : store.get(driveStatusAtom)).kind,
  };
}
