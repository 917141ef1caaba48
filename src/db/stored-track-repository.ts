import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { TrackPlayback } from "@/api/types";

export interface StoredTrack {
  requestedLanguage: string;
  /** The unsigned URLs of the audio and the images. */
  mediaUrls: string[];
  playback: TrackPlayback;
}

interface StoredTrackRow {
  requested_language: string;
  media_urls_json: string;
  playback_json: string;
}

/** A track has one row for each owner that needs it. */
interface StoredTrackRepository {
  findTracks: (trackId: string) => Promise<StoredTrack[]>;
  listMediaUrls: () => Promise<string[]>;
  writeTrack: (ownerKey: string, track: StoredTrack) => Promise<void>;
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
      }));
    },
    async listMediaUrls() {
      const statement = "SELECT DISTINCT value FROM stored_tracks, json_each(media_urls_json)";
      const rows = await connection.getAllAsync<{ value: string }>(statement, []);
      return rows.map((row) => row.value);
    },
    async writeTrack(ownerKey, { requestedLanguage, mediaUrls, playback }) {
      await connection.runAsync(
        `INSERT OR REPLACE INTO stored_tracks (track_id, owner_key, requested_language, media_urls_json, playback_json)
         VALUES (?, ?, ?, ?, ?)`,
        [playback.track.id, ownerKey, requestedLanguage, JSON.stringify(mediaUrls), JSON.stringify(playback)],
      );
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
