import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { projectOntoPath } from "@/domain/geo/polyline";

/** Two passes whose distances from a waypoint differ by less than this are equally near. */
const PASS_TOLERANCE_M = 1;

/** Returns one position for each meter of `path`, so that an index is also a distance. */
export function samplePath(path: Position[]): Position[] {
  const samples = path.slice(0, 1);
  let segmentStartM = 0;
  for (const [vertexIndex, start] of path.entries()) {
    const end = path[vertexIndex + 1] ?? start;
    const segmentLengthM = getDistanceM(start, end);
    while (samples.length <= segmentStartM + segmentLengthM) {
      const fraction = (samples.length - segmentStartM) / segmentLengthM;
      samples.push({
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      });
    }
    segmentStartM += segmentLengthM;
  }
  return samples;
}

/** The index of the sample nearest to `waypoint`, from `startIndex` on. A path that passes twice gives its first pass. */
export function findNearestSampleIndex(samples: Position[], waypoint: Position, startIndex: number): number {
  const remainingSamples = samples.slice(startIndex);
  const maxDistanceM = projectOntoPath(waypoint, remainingSamples).offsetM + PASS_TOLERANCE_M;
  return startIndex + remainingSamples.findIndex((sample) => getDistanceM(sample, waypoint) <= maxDistanceM);
}
