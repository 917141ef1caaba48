import { ApiError } from "../../api-error.ts";
import type { App, AppDependencies } from "../../app-types.ts";
import { idParamsSchema, languageQuerySchema } from "../../schemas/query-parameters.ts";
import { assertContentAccess } from "../entitlements/service.ts";
import { signMediaUrl } from "../media/signed-urls.ts";
import { findTrack } from "./repository.ts";
import { toUnsignedTrackPlayback } from "./responses.ts";
import { trackPlaybackSchema } from "./schemas.ts";

export function registerTrackRoutes(app: App, { config, database }: AppDependencies): void {
  app.get(
    "/tracks/:id/playback",
    {
      config: { authentication: "optional" },
      schema: {
        summary: "Check access to a track and get what is needed to play it",
        params: idParamsSchema,
        querystring: languageQuerySchema,
        response: { 200: trackPlaybackSchema },
      },
    },
    async ({ params, query, userId }, reply) => {
      const track = await findTrack(database, params.id);
      if (!track) throw new ApiError("not_found", `No track has id "${params.id}"`);
      await assertContentAccess(database, userId, track);

      const playback = toUnsignedTrackPlayback(track, query.language);
      if (track.isFree) return playback;

      reply.header("cache-control", "private, no-store");
      return { ...playback, ...signMediaUrl(config.MEDIA_URL_SECRET, playback.mediaUrl, playback.track.durationSec) };
    },
  );
}
