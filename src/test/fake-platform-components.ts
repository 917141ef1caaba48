import type { PlatformComponents } from "@/adapters/platform-components";
import { FakeDateTimePicker } from "./fakes/fake-date-time-picker";
import { FakeMap } from "./fakes/fake-map";
import { FakeVideo } from "./fakes/fake-video";

export const fakePlatformComponents: PlatformComponents = {
  AppleButton: null,
  DateTimePicker: FakeDateTimePicker,
  MapView: FakeMap,
  VideoView: FakeVideo,
};
