import type { PlatformComponents } from "@/adapters/platform-components";
import { FakeMap } from "./fakes/fake-map";

export const fakePlatformComponents: PlatformComponents = {
  AppleButton: null,
  MapView: FakeMap,
};
