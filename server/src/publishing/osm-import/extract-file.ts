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
    count: z.object({ nodes: z.number() }),
  }),
});

export interface Extract {
  /** An absolute path to a file that is sorted by type and id, as osmium and Valhalla require. */
  filePath: string;
  bounds: Bounds;
}

/** Reads the whole file, so a truncated one fails here. An unsorted one is sorted into `workDirectory`. */
export async function prepareExtract(inputPath: string, workDirectory: string): Promise<Extract> {
  const filePath = path.resolve(inputPath);
  const output = await runOsmium("fileinfo", filePath, ["--extended", "--no-crc", "--json"]);
  const { header, data } = fileInfoSchema.parse(JSON.parse(output));
  const bounds = header.boxes[0] ?? data.bbox;
  if (!bounds || data.count.nodes === 0) throw new OperatorError(`${filePath} has no nodes.`);
  if (data.objects_ordered) return { filePath, bounds };

  const sortedPath = path.join(workDirectory, `${randomUUID()}.osm.pbf`);
  await runOsmium("sort", filePath, ["--output", sortedPath]);
  return { filePath: sortedPath, bounds };
}
