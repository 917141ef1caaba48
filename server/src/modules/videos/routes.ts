import { ApiError } from "../../api-error.ts";
import type { App, AppDependencies } from "../../app-types.ts";
import { idParamsSchema, languageQuerySchema } from "../../schemas/query-parameters.ts";
import { assertContentAccess } from "../entitlements/service.ts";
import { signMediaUrl } from "../media/signed-urls.ts";
import { findVideo } from "./repository.ts";
import { toUnsignedVideoPlayback } from "./responses.ts";
import { videoPlaybackSchema } from "./schemas.ts";

export function registerVideoRoutes(app: App, { config, database }: AppDependencies): void {
  app.get(
    "/videos/:id/playback",
    {
      config: { authentication: "optional" },
      schema: {
        summary: "Check access to a video and get what is needed to play it",
        params: idParamsSchema,
        querystring: languageQuerySchema,
        response: { 200: videoPlaybackSchema },
      },
    },
    async ({ params, query, userId }, reply) => {
      const video = await findVideo(database, params.id);
      if (!video) throw new ApiError("not_found", `No video has id "${params.id}"`);
      await assertContentAccess(database, userId, video);

      const playback = toUnsignedVideoPlayback(video, query.language);
      if (video.isFree) return playback;

      reply.header("cache-control", "private, no-store");
      return { ...playback, ...signMediaUrl(config.MEDIA_URL_SECRET, playback.mediaUrl, playback.video.durationSec) };
    },
  );
}
