import * as fc from "fast-check";
import { buildPathNetwork, getGridPosition } from "@/test/builders/path-network";
import { buildPathGraph } from "../path-graph";
import { findWalkingPath } from "../walking-path";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const OPTIONS = { avoidSteps: false };
const STREET_OFFSETS_M = [0, 100, 200, 300];
const STREET_GRID = STREET_OFFSETS_M.flatMap((streetM) => [
  { points: STREET_OFFSETS_M.map((offsetM) => `${streetM},${offsetM}`).join(" ") },
  { points: STREET_OFFSETS_M.map((offsetM) => `${offsetM},${streetM}`).join(" ") },
]);

const offsetArbitrary = fc.integer({ min: 0, max: 300 });
const streetArbitrary = fc.constantFrom(...STREET_OFFSETS_M);
const positionArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary)
  .map(([eastM, northM]) => getGridPosition(eastM, northM));

it("finds the Manhattan distance between crossing streets of a grid", () => {
  const graph = buildPathGraph(buildPathNetwork(STREET_GRID));

  const property = fc.property(
    offsetArbitrary,
    streetArbitrary,
    streetArbitrary,
    offsetArbitrary,
    (fromEast, fromNorth, toEast, toNorth) => {
      const walk = findWalkingPath(
        graph,
        getGridPosition(fromEast, fromNorth),
        getGridPosition(toEast, toNorth),
        OPTIONS,
      );
      expect(walk?.distanceM).toBeCloseTo(Math.abs(toEast - fromEast) + Math.abs(toNorth - fromNorth), 0);
    },
  );

  return fc.assert(property, PROPERTY_OPTIONS);
});

it("gives the same result after an earlier query on the graph", () => {
  const property = fc.property(positionArbitrary, positionArbitrary, positionArbitrary, (first, second, third) => {
    const usedGraph = buildPathGraph(buildPathNetwork(STREET_GRID));
    const newGraph = buildPathGraph(buildPathNetwork(STREET_GRID));
    findWalkingPath(usedGraph, third, first, OPTIONS);

    expect(findWalkingPath(usedGraph, first, second, OPTIONS)).toEqual(
      findWalkingPath(newGraph, first, second, OPTIONS),
    );
  });

  return fc.assert(property, PROPERTY_OPTIONS);
});
