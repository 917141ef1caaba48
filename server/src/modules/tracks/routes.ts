import type { App, AppDependencies } from "../../app-types.ts";
import { idParamsSchema, languageQuerySchema } from "../../schemas/query-parameters.ts";
import { trackPlaybackSchema } from "./schemas.ts";
import { getTrackPlayback } from "./service.ts";

export function registerTrackRoutes(app: App, dependencies: AppDependencies): void {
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
    ({ params, query, userId }) =>
      getTrackPlayback(dependencies, userId, { trackId: params.id, language: query.language }),
  );
}
