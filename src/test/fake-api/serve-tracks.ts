import type { AudioTrack } from "@/api/types";
import { buildTrackPlayback } from "../builders/catalog";
import type { FakeNetwork } from "../fakes/fake-network";

/** Makes the fake API answer the playback request of each of `tracks`. */
export function serveTracks(network: FakeNetwork, tracks: AudioTrack[]) {
  for (const track of tracks) network.addRoute("GET", `/tracks/${track.id}/playback`, () => buildTrackPlayback(track));
}
