import { z } from "zod";
import { languageQuerySchema } from "../../schemas/query-parameters.ts";

const packageAccessSchema = z.enum(["free", "full"]);

export const packageManifestSchema = z
  .object({
    areaId: z.string(),
    language: z.string(),
    access: packageAccessSchema,
    version: z.iso.datetime().describe("The area's updatedAt."),
    etag: z.string().describe("The package's strong ETag, quotes included, for If-Range."),
    packageBytes: z.int(),
    entries: z
      .array(z.object({ name: z.string(), offset: z.int(), size: z.int(), sha256: z.string() }))
      .describe("area.json (an Area), tracks.json (TrackPlayback[]), and media/... for each media URL in those two."),
  })
  .meta({ id: "PackageManifest" });

export const packageQuerySchema = languageQuerySchema.extend({ access: packageAccessSchema.default("free") });

export type PackageAccess = z.infer<typeof packageAccessSchema>;
export type PackageManifest = z.infer<typeof packageManifestSchema>;
