import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { TrackPlayback } from "@/api/types";
import type { Language } from "@/constants/languages";

export interface StoredTrackKey {
  trackId: string;
  requestedLanguage: Language;
}

export interface StoredTrack {
  requestedLanguage: string;
  /** The unsigned URLs of the audio, which is first, and of the images. */
  mediaUrls: string[];
  playback: TrackPlayback;
  /** When `playback` was last compared with the catalog. */
  checkedAtMs: number;
}

interface StoredTrackRow {
  requested_language: string;
  media_urls_json: string;
  playback_json: string;
  checked_at_ms: number;
}

/** A track has one row for each owner that needs it. */
interface StoredTrackRepository {
  findTracks: (trackId: string) => Promise<StoredTrack[]>;
  listMediaUrls: () => Promise<string[]>;
  /** The tracks whose last check was at `timeMs` or earlier. */
  listKeysCheckedBy: (timeMs: number) => Promise<StoredTrackKey[]>;
  writeTrack: (ownerKey: string, track: StoredTrack) => Promise<void>;
  updatePlayback: (key: StoredTrackKey, playback: TrackPlayback) => Promise<void>;
  updateCheckTime: (key: StoredTrackKey, checkedAtMs: number) => Promise<void>;
  deleteOwnerTracks: (ownerKey: string) => Promise<void>;
  deleteTracksWithMediaUrl: (mediaUrl: string) => Promise<void>;
}

export function createStoredTrackRepository(connection: SqlConnection): StoredTrackRepository {
  return {
    async findTracks(trackId) {
      const statement = "SELECT * FROM stored_tracks WHERE track_id = ?";
      const rows = await connection.getAllAsync<StoredTrackRow>(statement, [trackId]);
      return rows.map((row) => ({
        requestedLanguage: row.requested_language,
        mediaUrls: JSON.parse(row.media_urls_json) as string[],
        playback: JSON.parse(row.playback_json) as TrackPlayback,
        checkedAtMs: row.checked_at_ms,
      }));
    },
    async listMediaUrls() {
      const statement = "SELECT DISTINCT value FROM stored_tracks, json_each(media_urls_json)";
      const rows = await connection.getAllAsync<{ value: string }>(statement, []);
      return rows.map((row) => row.value);
    },
    listKeysCheckedBy: (timeMs) =>
      connection.getAllAsync<StoredTrackKey>(
        `SELECT DISTINCT track_id AS trackId, requested_language AS requestedLanguage
         FROM stored_tracks WHERE checked_at_ms <= ? ORDER BY track_id`,
        [timeMs],
      ),
    async writeTrack(ownerKey, { requestedLanguage, mediaUrls, playback, checkedAtMs }) {
      const jsonValues = [JSON.stringify(mediaUrls), JSON.stringify(playback)];
      await connection.runAsync(
        `INSERT OR REPLACE INTO stored_tracks
           (track_id, owner_key, requested_language, checked_at_ms, media_urls_json, playback_json)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [playback.track.id, ownerKey, requestedLanguage, checkedAtMs, ...jsonValues],
      );
    },
    async updatePlayback({ trackId, requestedLanguage }, playback) {
      await connection.runAsync(
        `UPDATE stored_tracks SET playback_json = ?, media_urls_json = json_set(media_urls_json, '$[0]', ?)
         WHERE track_id = ? AND requested_language = ?`,
        [JSON.stringify(playback), playback.mediaUrl, trackId, requestedLanguage],
      );
    },
    async updateCheckTime({ trackId, requestedLanguage }, checkedAtMs) {
      const statement = "UPDATE stored_tracks SET checked_at_ms = ? WHERE track_id = ? AND requested_language = ?";
      await connection.runAsync(statement, [checkedAtMs, trackId, requestedLanguage]);
    },
    async deleteOwnerTracks(ownerKey) {
      await connection.runAsync("DELETE FROM stored_tracks WHERE owner_key = ?", [ownerKey]);
    },
    async deleteTracksWithMediaUrl(mediaUrl) {
      const statement = "DELETE FROM stored_tracks WHERE ? IN (SELECT value FROM json_each(media_urls_json))";
      await connection.runAsync(statement, [mediaUrl]);
    },
  };
}
