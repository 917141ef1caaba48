import { randomUUID } from "node:crypto";
import path from "node:path";
import { z } from "zod";
import type { Bounds } from "../../geo/bounds.ts";
import { OperatorError } from "../../operator-error.ts";
import { runOsmium } from "./osmium.ts";

const boxSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .transform(([swLng, swLat, neLng, neLat]) => ({ swLat, swLng, neLat, neLng }));

const fileInfoSchema = z.object({
  header: z.object({ boxes: z.array(boxSchema) }),
  data: z.object({
    bbox: boxSchema.optional(),
    objects_ordered: z.boolean(),
    multiple_versions: z.boolean().optional(),
    count: z.object({ nodes: z.number() }),
  }),
});

export interface Extract {
  /** An absolute path to a file that is sorted and has one version of each object, as osmium and Valhalla require. */
  filePath: string;
  bounds: Bounds;
  /** The box to which the file was cut, if its header says so. Ways that cross the box reach beyond it. */
  headerBounds: Bounds | undefined;
}

/** Returns the path of a copy of the sorted file `filePath` that has only the newest version of each object. */
export async function removeOldVersions(filePath: string, workDirectory: string): Promise<string> {
  const outputPath = path.join(workDirectory, `${randomUUID()}.osm.pbf`);
  await runOsmium("time-filter", filePath, ["--output", outputPath]);
  return outputPath;
}

/** Reads the whole file, so a truncated one fails here. An unsorted or merged one is rewritten in `workDirectory`. */
export async function prepareExtract(inputPath: string, workDirectory: string): Promise<Extract> {
  const filePath = path.resolve(inputPath);
  const output = await runOsmium("fileinfo", filePath, ["--extended", "--no-crc", "--json"]);
  const { header, data } = fileInfoSchema.parse(JSON.parse(output));
  const [headerBounds] = header.boxes;
  const bounds = headerBounds ?? data.bbox;
  if (!bounds || data.count.nodes === 0) throw new OperatorError(`${filePath} has no nodes.`);
  if (data.objects_ordered && !data.multiple_versions) return { filePath, bounds, headerBounds };

  const sortedPath = path.join(workDirectory, `${randomUUID()}.osm.pbf`);
  await runOsmium("sort", filePath, ["--output", sortedPath]);
  return { filePath: await removeOldVersions(sortedPath, workDirectory), bounds, headerBounds };
}
