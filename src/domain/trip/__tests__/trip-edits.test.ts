import * as fc from "fast-check";
import { buildTrip, getStopNamesByDay } from "@/test/builders/trip";
import { clampDayIndex, findStop, getDayStops } from "../trip";
import { duplicateStop, moveStop, removeStop, restoreStop, updateDetails, updateStop } from "../trip-edits";

const TRIP = buildTrip([["A", "B", "C"], ["D"]]);

it.each([
  ["down", "A", { dayIndex: 0, order: 1 }, [["B", "A", "C"], ["D"]]],
  ["up", "C", { dayIndex: 0, order: 0 }, [["C", "A", "B"], ["D"]]],
  ["to the end of another day", "D", { dayIndex: 0 }, [["A", "B", "C", "D"], []]],
  ["to a new day", "B", { dayIndex: 2 }, [["A", "C"], ["D"], ["B"]]],
])("moves a stop %s", (_, stopId, target, expectedNames) => {
  expect(getStopNamesByDay(moveStop(TRIP, stopId, target))).toEqual(expectedNames);
});

it("inserts a duplicate after its original", () => {
  const trip = duplicateStop(TRIP, "B", "copy");

  expect(trip.stops.map((stop) => stop.id)).toEqual(["A", "B", "copy", "C", "D"]);
});

it("restores a removed stop at its index", () => {
  expect(restoreStop(removeStop(TRIP, "B"), findStop(TRIP, "B"))).toEqual(TRIP);
});

it("keeps an edit made between a removal and its restoration", () => {
  const editedTrip = updateStop(removeStop(TRIP, "B"), "C", { name: "Renamed" });

  const trip = restoreStop(editedTrip, findStop(TRIP, "B"));

  expect(getStopNamesByDay(trip)).toEqual([["A", "B", "Renamed"], ["D"]]);
});

it("does not restore a stop that is already back", () => {
  expect(restoreStop(TRIP, findStop(TRIP, "B"))).toEqual(TRIP);
});

it("ignores a move of a stop that no longer exists", () => {
  expect(moveStop(TRIP, "removed", { dayIndex: 1 })).toEqual(TRIP);
});

it("keeps the stops of a 5-day trip that moves by a week", () => {
  const trip = updateDetails(buildTrip([["A"], [], ["B"], [], ["C"]]), { startDate: "2027-04-24" });

  expect(getStopNamesByDay(trip)).toEqual([["A"], [], ["B"], [], ["C"]]);
});

it("removes the stops of the last days when a trip shrinks from 5 days to 3", () => {
  const trip = updateDetails(buildTrip([["A"], [], ["B"], [], ["C"]]), { days: 3 });

  expect(trip.stops.map((stop) => stop.id)).toEqual(["A", "B"]);
});

it.each([
  [undefined, 0],
  [NaN, 0],
  [-1, 0],
  [1, 1],
  [7, 1],
])("clamps dayIndex %s to %d", (dayIndex, expectedIndex) => {
  expect(clampDayIndex(TRIP, dayIndex)).toBe(expectedIndex);
});

describe("after any sequence of moves", () => {
  const moveArbitrary = fc.record({
    stopId: fc.constantFrom("A", "B", "C", "D"),
    dayIndex: fc.nat(3),
    order: fc.nat(5),
  });
  const tripArbitrary = fc.array(moveArbitrary).map((moves) => {
    let trip = TRIP;
    for (const move of moves) trip = moveStop(trip, move.stopId, move);
    return trip;
  });

  it("has each stop once", () => {
    const property = fc.property(tripArbitrary, (trip) => {
      expect(getStopNamesByDay(trip).flat().sort()).toEqual(["A", "B", "C", "D"]);
    });

    return fc.assert(property, { seed: 5 });
  });

  it("gives each stop the order of its index in the day", () => {
    const property = fc.property(tripArbitrary, (trip) => {
      for (const stop of trip.stops) expect(getDayStops(trip, stop.dayIndex)[stop.order]).toBe(stop);
    });

    return fc.assert(property, { seed: 5 });
  });
});
