import { sumBy } from "es-toolkit";
import { getSegments, type Segment, translatePoint, type Vector } from "../plane-geometry.ts";

const MIN_SAMPLE_SPACING = 2.2;
/** The work for one roof is quadratic in its sample count. */
const TARGET_SAMPLE_COUNT = 500;

interface RoofFacet {
  outline: Vector[];
  /** The horizontal direction in which the facet rises. */
  uphill: Vector;
}

function getBisector(first: Vector, second: Vector): Vector {
  const angle = Math.atan2(first[1] + second[1], first[0] + second[0]);
  return [Math.cos(angle), Math.sin(angle)];
}

/** Returns evenly spaced points between the ends of a segment. */
function sampleSegment({ start, direction, length }: Segment, spacing: number): Vector[] {
  const intervalCount = Math.ceil(length / spacing);
  return Array.from({ length: intervalCount - 1 }, (_, index) =>
    translatePoint(start, direction, ((index + 1) * length) / intervalCount),
  );
}

/** The center of the largest circle that touches `eavePoint`, lies along `uphill` and contains no outline point. */
function findRidgePoint(eavePoint: Vector, uphill: Vector, outlinePoints: Vector[], maxDepth: number): Vector {
  let radius = maxDepth;
  for (const point of outlinePoints) {
    const deltaX = point[0] - eavePoint[0];
    const deltaY = point[1] - eavePoint[1];
    const depth = deltaX * uphill[0] + deltaY * uphill[1];
    if (depth > 1e-6) radius = Math.min(radius, (deltaX * deltaX + deltaY * deltaY) / (2 * depth));
  }
  return translatePoint(eavePoint, uphill, radius);
}

/**
 * Builds a hipped roof: each eave gets a facet that rises to the polygon's medial axis, or to a flat top at `maxDepth`.
 * The interior must be on the right of every ring.
 */
export function createRoofFacets(rings: Vector[][], maxDepth: number): RoofFacet[] {
  const eavesByRing = rings.map(getSegments);
  const perimeter = sumBy(eavesByRing.flat(), (eave) => eave.length);
  const spacing = Math.max(MIN_SAMPLE_SPACING, perimeter / TARGET_SAMPLE_COUNT);
  const outlinePoints = eavesByRing.flat().flatMap((eave) => [eave.start, ...sampleSegment(eave, spacing)]);

  return eavesByRing.flatMap((eaves) =>
    eaves.map((eave, index) => {
      const previousEave = eaves.at(index - 1) ?? eave;
      const nextEave = eaves[(index + 1) % eaves.length] ?? eave;
      const ridge = [
        findRidgePoint(eave.start, getBisector(previousEave.normal, eave.normal), outlinePoints, maxDepth),
        ...sampleSegment(eave, spacing).map((point) => findRidgePoint(point, eave.normal, outlinePoints, maxDepth)),
        findRidgePoint(eave.end, getBisector(eave.normal, nextEave.normal), outlinePoints, maxDepth),
      ];
      return { outline: [eave.start, ...ridge, eave.end], uphill: eave.normal };
    }),
  );
}
