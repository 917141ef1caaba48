import path from "node:path";

const { REAL_DATA_DIRECTORY } = process.env;
if (!REAL_DATA_DIRECTORY) throw new Error("REAL_DATA_DIRECTORY must name a directory that holds osm/*.osm.pbf");

export const EXTRACT_DIRECTORY = path.resolve(REAL_DATA_DIRECTORY, "osm");

export const REAL_AREAS = [
  { id: "forbidden-city", extractName: "beijing_center", osmId: "relation/9511883" },
  { id: "temple-of-heaven", extractName: "beijing_center", osmId: "way/24824550" },
  { id: "beihai-park", extractName: "beijing_center", osmId: "way/366464114" },
  { id: "badaling", extractName: "beijing_badaling", osmId: "way/1464136593" },
  { id: "central-park", extractName: "central_park", osmId: "way/427818536" },
];

export function getRealExtractPath(extractName: string): string {
  return path.join(EXTRACT_DIRECTORY, `${extractName}.osm.pbf`);
}
