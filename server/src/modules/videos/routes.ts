import type { App, AppDependencies } from "../../app-types.ts";
import { idParamsSchema, languageQuerySchema } from "../../schemas/query-parameters.ts";
import { videoPlaybackSchema } from "./schemas.ts";
import { getVideoPlayback } from "./service.ts";

export function registerVideoRoutes(app: App, dependencies: AppDependencies): void {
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
    ({ params, query, userId }) =>
      getVideoPlayback(dependencies, userId, { videoId: params.id, language: query.language }),
  );
}
