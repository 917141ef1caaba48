import type { Language } from "@/constants/languages";
import type { ApiClient } from "./client";
import type { VideoPlayback } from "./types";

export function fetchVideoPlayback(api: ApiClient, id: string, language: Language): Promise<VideoPlayback> {
  return api.callOperation((http) =>
    http.GET("/videos/{id}/playback", { params: { path: { id }, query: { language } } }),
  );
}
