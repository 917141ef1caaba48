import type { IncomingHttpHeaders } from "node:http";
import type { App, AppDependencies } from "../../app-types.ts";
import { createFileResponses } from "../../schemas/file-responses.ts";
import { idParamsSchema } from "../../schemas/query-parameters.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import { getPackageDirectory } from "./package-store.ts";
import { packageManifestSchema, packageQuerySchema } from "./schemas.ts";
import { getPackage } from "./service.ts";

/** `sendFile` compares conditions only with its own weak ETag, so those on `etag` are evaluated and removed first. */
function resolveEtagConditions(headers: IncomingHttpHeaders, etag: string): void {
  const isRangeStale = headers["if-range"] !== undefined && headers["if-range"] !== etag;
  if (isRangeStale) delete headers.range;
  delete headers["if-range"];
  if (headers["if-match"] === etag) delete headers["if-match"];
}

export function registerPackageRoutes(app: App, { config, database }: AppDependencies, catalog: CatalogCache): void {
  app.get(
    "/areas/:id/package/manifest",
    {
      config: { authentication: "optional" },
      schema: {
        summary: "Get the offset, size and SHA-256 of each entry of an offline package",
        params: idParamsSchema,
        querystring: packageQuerySchema,
        response: { 200: packageManifestSchema },
      },
    },
    async ({ params, query, userId }) => {
      const snapshot = await catalog.getSnapshot();
      const { manifest } = await getPackage(database, snapshot, userId, { ...query, areaId: params.id });
      return manifest;
    },
  );

  app.get(
    "/areas/:id/package",
    {
      // A download is many range requests, so they are counted apart from the other routes.
      config: { authentication: "optional", rateLimit: { max: config.RATE_LIMIT_PER_MINUTE } },
      schema: {
        summary: "Get an offline package, an uncompressed tar archive",
        params: idParamsSchema,
        querystring: packageQuerySchema,
        response: createFileResponses("application/x-tar"),
      },
    },
    async ({ params, query, userId, headers }, reply) => {
      const snapshot = await catalog.getSnapshot();
      const { fileName, manifest } = await getPackage(database, snapshot, userId, { ...query, areaId: params.id });

      resolveEtagConditions(headers, manifest.etag);

      const directory = getPackageDirectory(config.DATA_DIRECTORY, manifest.areaId);
      return reply
        .headers({ etag: manifest.etag, "cache-control": "private, no-store" })
        .sendFile(fileName, directory, { etag: false, lastModified: false, cacheControl: false });
    },
  );
}
