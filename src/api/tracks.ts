import type { Language } from "@/constants/languages";
import type { ApiClient } from "./client";
import type { TrackPlayback } from "./types";

export function fetchTrackPlayback(api: ApiClient, id: string, language: Language): Promise<TrackPlayback> {
  return api.callOperation((http) =>
    http.GET("/tracks/{id}/playback", { params: { path: { id }, query: { language } } }),
  );
}
