import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScrollContent } from "@/components/layout/scroll-content";
import { VideoFailure } from "@/components/video/video-failure";
import { VideoLoading } from "@/components/video/video-loading";
import { VideoPlayer } from "@/components/video/video-player";
import type { ScreenProps } from "@/constants/routes";
import { VIDEO_THEME } from "@/constants/theme";
import { useVideoPlayback } from "@/hooks/video/useVideoPlayback";

export function VideoScreen({ route: { params } }: ScreenProps<"Video">): ReactNode {
  const isFocused = useIsFocused();
  const { state, title, handleStreamError, retryPlayback } = useVideoPlayback(params.videoId);

  return (
    <ThemeProvider theme={VIDEO_THEME}>
      {isFocused && <StatusBar style="light" />}
      <Screen header={<ScreenHeader title={title} />} hasMiniPlayer={false}>
        {state.status === "loading" && <VideoLoading />}
        {state.status === "ready" && isFocused && (
          <VideoPlayer source={state.playback} startPositionSec={state.startPositionSec} onError={handleStreamError} />
        )}
        {state.status === "failed" && (
          <ScrollContent>
            <VideoFailure requestError={state.requestError} areaId={params.areaId ?? null} onRetry={retryPlayback} />
          </ScrollContent>
        )}
      </Screen>
    </ThemeProvider>
  );
}
