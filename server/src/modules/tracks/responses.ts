import { localizeText, selectTranslation } from "../../localized-text.ts";
import type { PublishedTrack, TrackListing } from "../catalog/listings.ts";
import { getRecordingUrl } from "../media/responses.ts";
import type { AudioTrack, TrackPlayback } from "./schemas.ts";

export function toAudioTrack(track: TrackListing, language: string): AudioTrack {
  const narration = selectTranslation(track.narrations, language, track.defaultLanguage);
  return {
    id: track.id,
    title: localizeText(track.title, language, track.defaultLanguage),
    durationSec: narration.value.durationSec,
    language: narration.language,
    isPreview: track.isPreview,
    isFree: track.isFree,
    credit: narration.value.credit,
  };
}

export function toUnsignedTrackPlayback(track: PublishedTrack, language: string): TrackPlayback {
  const { audioFile, transcript, cues } = selectTranslation(track.narrations, language, track.defaultLanguage).value;
  const mediaUrl = getRecordingUrl(audioFile, track);
  return { track: toAudioTrack(track, language), mediaUrl, expiresAt: null, transcript, cues };
}
