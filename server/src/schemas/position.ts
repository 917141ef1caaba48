import { z } from "zod";

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: "Position", description: "WGS-84 degrees." });

export type Position = z.infer<typeof positionSchema>;
