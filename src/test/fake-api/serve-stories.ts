import type { DriveStory } from "@/domain/drive/drive-story";
import type { FakeNetwork } from "../fakes/fake-network";
import { serveMediaFiles } from "./serve-packages";
import { serveTracks } from "./serve-tracks";

/** Makes the fake API list `stories` for any query, and answer for their tracks and media. */
export function serveStories(network: FakeNetwork, stories: DriveStory[]) {
  const tracks = stories.map((story) => story.track);
  network.addRoute("GET", "/drive-stories", () => ({ stories, nextCursor: null }));
  serveTracks(network, tracks);
  serveMediaFiles(network);
}
