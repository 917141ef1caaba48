import type { PlatformComponents } from "@/adapters/platform-components";
import { FakeMap } from "./fakes/fake-map";
import { FakeVideo } from "./fakes/fake-video";

export const fakePlatformComponents: PlatformComponents = {
  AppleButton: null,
  MapView: FakeMap,
  VideoView: FakeVideo,
};
