import { ApiError } from "../../api-error.ts";
import type { App, AppDependencies } from "../../app-types.ts";
import { createFileResponses } from "../../schemas/file-responses.ts";
import { getMediaDirectory, getMediaUrl } from "./media-store.ts";
import { fileParamsSchema, signatureQuerySchema } from "./schemas.ts";
import { isSignatureValid } from "./signed-urls.ts";

export function registerMediaRoutes(app: App, { config }: AppDependencies): void {
  const publicDirectory = getMediaDirectory(config.DATA_DIRECTORY, "public");
  const privateDirectory = getMediaDirectory(config.DATA_DIRECTORY, "private");

  app.get(
    "/media/public/:fileName",
    {
      // A CDN requests these files for every user from a few addresses.
      config: { authentication: "public", rateLimit: false },
      schema: {
        summary: "Get an image, a path network or a free recording",
        params: fileParamsSchema,
        response: createFileResponses("*/*"),
      },
    },
    async ({ params }, reply) => reply.sendFile(params.fileName, publicDirectory, { immutable: true, maxAge: "365d" }),
  );

  app.get(
    "/media/private/:fileName",
    {
      config: { authentication: "public" },
      schema: {
        summary: "Get a paid recording with the signed URL from its playback endpoint",
        params: fileParamsSchema,
        querystring: signatureQuerySchema,
        response: createFileResponses("*/*"),
      },
    },
    async ({ params, query }, reply) => {
      if (!isSignatureValid(config.MEDIA_URL_SECRET, getMediaUrl(params.fileName, "private"), query)) {
        throw new ApiError("media_url_invalid", "signature is missing, incorrect or expired");
      }
      return reply
        .header("cache-control", "private, no-store")
        .sendFile(params.fileName, privateDirectory, { cacheControl: false });
    },
  );
}
