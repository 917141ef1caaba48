import { View } from "react-native";
import type { VideoAdapterProps } from "@/adapters/video/video-adapter";

/** Keeps its props on the view with the test id "video", so `fireEvent(video, "error", 12)` calls `onError`. */
export function FakeVideo(props: VideoAdapterProps) {
  return <View testID="video" {...props} />;
}
