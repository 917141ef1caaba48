import { minBy, sumBy } from "es-toolkit";
import type { Position } from "../../schemas/position.ts";
import { tracePath, type PathLabel } from "../path-network/shortest-paths.ts";
import { getGatePenaltyM, type Stop } from "./walk-matrix.ts";

const MIN_IMPROVEMENT_M = 1;

/** Stops in walking order. */
export type Tour = Stop[];

function listWalks(tour: Tour): (PathLabel | undefined)[] {
  const arrivals = tour.map((stop, index) => (index === 0 ? stop.entry.label : tour[index - 1]?.legs.get(stop.spot)));
  return [...arrivals, tour.at(-1)?.exit.label];
}

/** From the entrance to the exit. */
export function getTourLengthM(tour: Tour): number {
  return sumBy(listWalks(tour), (label) => label?.cost ?? Infinity);
}

/** Of two equal walks, such as a tour and its reverse, the one that starts at the better gate costs less. */
function getTourCost(tour: Tour): number {
  return getTourLengthM(tour) + (tour[0] ? getGatePenaltyM(tour[0].entry.gate) : 0);
}

export function getTourPath(tour: Tour): Position[] {
  return listWalks(tour)
    .flatMap(tracePath)
    .map((label) => label.node);
}

/** Cheapest insertion. */
export function insertStop(tour: Tour, stop: Stop): Tour {
  const candidates = [...tour, stop].map((_, index) => tour.toSpliced(index, 0, stop));
  return minBy(candidates, getTourCost) ?? tour;
}

/** Returns the tours that differ by one relocated stop or one reversed section (2-opt). */
function listNeighborTours(tour: Tour): Tour[] {
  const neighbors = tour.map((stop, index) => insertStop(tour.toSpliced(index, 1), stop));
  for (let start = 0; start < tour.length; start += 1) {
    for (let end = start + 2; end <= tour.length; end += 1) {
      neighbors.push([...tour.slice(0, start), ...tour.slice(start, end).reverse(), ...tour.slice(end)]);
    }
  }
  return neighbors;
}

/** Reorders the stops by local search. The result is short, but not always the shortest. */
export function shortenTour(tour: Tour): Tour {
  const neighbor = minBy(listNeighborTours(tour), getTourCost);
  const isShorter = neighbor && getTourCost(neighbor) < getTourCost(tour) - MIN_IMPROVEMENT_M;
  return isShorter ? shortenTour(neighbor) : tour;
}
