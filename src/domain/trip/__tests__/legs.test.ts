import { buildLeg, buildStops, buildTrip } from "@/test/builders/trip";
import { getDayDestination } from "../day-destination";
import { getDayRouteStops, getDrivenRoute, getDriveTotals, listLegEndpoints } from "../legs";

const buildStopAt = (lat: number) => ({ name: `Stop ${lat}`, lat, lng: 0 });

it("joins one day's last stop to the next day's first", () => {
  const stops = buildStops([[buildStopAt(1), buildStopAt(2)], [buildStopAt(3)]]);

  expect(listLegEndpoints(stops).map(({ key }) => key)).toEqual(["1,0;2,0", "2,0;3,0"]);
});

it.each([
  ["the first day", 0, ["A", "B"]],
  ["a later day", 1, ["B", "C"]],
  ["a day with no stops", 2, []],
  ["a day after one with no stops", 3, ["C", "D"]],
])("lists the route stops of %s", (_, dayIndex, expectedNames) => {
  const trip = buildTrip([["A", "B"], ["C"], [], ["D"]]);

  expect(getDayRouteStops(trip, dayIndex).map(({ name }) => name)).toEqual(expectedNames);
});

it.each([
  ["keeps an origin that a road connects", [["A"], ["B"]], 300, ["A", "B"]],
  ["drops an origin outside routing coverage", [["A"], ["B"]], null, ["B"]],
  ["keeps the day's own stops outside routing coverage", [["A", "B"]], null, ["A", "B"]],
])("%s in the driven route", (_, days, durationSec, expectedNames) => {
  const route = getDrivenRoute({ stops: buildStops(days), legs: [{ ...buildLeg(5), durationSec }] });

  expect(route.stops.map(({ name }) => name)).toEqual(expectedNames);
});

it("adds up the legs of a day", () => {
  expect(getDriveTotals([buildLeg(10), buildLeg(20)])).toEqual({ distanceM: 30_000, durationMin: 30 });
});

it.each([
  ["not loaded", undefined],
  ["outside routing coverage", { ...buildLeg(5), durationSec: null }],
])("has no totals while a leg is %s", (_, leg) => {
  expect(getDriveTotals([buildLeg(10), leg])).toBeNull();
});

it("drives a day along its roads, and straight where a leg is not loaded", () => {
  const stops = buildStops([[buildStopAt(1), buildStopAt(2), buildStopAt(3)]]);
  const roadLeg = { ...buildLeg(5), path: [1, 1.5, 2].map((lat) => ({ lat, lng: 0 })) };

  const destination = getDayDestination({ stops, legs: [roadLeg, undefined] });

  expect(destination.path.map(({ lat }) => lat)).toEqual([1, 1.5, 2, 2, 3]);
});

it("drives to a single stop with no planned path", () => {
  const stops = buildStops([[buildStopAt(1)]]);

  expect(getDayDestination({ stops, legs: [] })).toEqual({ name: "Stop 1", lat: 1, lng: 0 });
});
