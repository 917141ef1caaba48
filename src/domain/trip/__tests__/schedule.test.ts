import { buildLeg, buildStops, buildTrip, getStopNamesByDay } from "@/test/builders/trip";
import { getEarliestArrivals, isPlannedTooEarly, rescheduleStop } from "../schedule";

function buildTimedStops(plannedTimes: (string | null)[]) {
  return buildStops([plannedTimes.map((plannedTime, index) => ({ name: `Stop ${index}`, plannedTime }))]);
}

it.each([
  ["is a minute before the arrival", ["12:30", "13:07"], [buildLeg(38)], true],
  ["equals the arrival", ["12:30", "13:08"], [buildLeg(38)], false],
  ["is seconds before the arrival", ["12:30", "13:08"], [buildLeg(38.25)], true],
  ["is 23:45 after 23:30 and a 50-minute drive", ["23:30", "23:45"], [buildLeg(50)], true],
  ["ignores the drive through a stop with no time", ["09:00", null, "09:50"], [buildLeg(30), buildLeg(30)], true],
  ["is before the previous one, with no known drive", ["10:00", "09:00"], [undefined], true],
  ["is after the previous one, with no known drive", ["10:00", "10:01"], [undefined], false],
  ["is not set", ["10:00", null], [buildLeg(30)], false],
])("decides whether a time is too early when it %s", (_, plannedTimes, legs, expectedResult) => {
  const stops = buildTimedStops(plannedTimes);

  const earliestArrival = getEarliestArrivals(stops, legs).at(-1);

  expect(isPlannedTooEarly(stops.at(-1), earliestArrival)).toBe(expectedResult);
});

it("has no earliest arrival until a stop has a time", () => {
  expect(getEarliestArrivals(buildTimedStops([null, "09:00"]), [buildLeg(30)])).toEqual([null, null]);
});

it("puts an arrival after midnight on the next day", () => {
  const arrivals = getEarliestArrivals(buildTimedStops(["23:30", "23:45"]), [buildLeg(50)]);

  expect(arrivals[1]).toEqual({ time: "00:20", dayOffset: 1 });
});

it.each([
  ["23:30", { time: "00:20", dayOffset: 0 }],
  ["19:00", null],
])(
  "gives a day's first stop, 50 minutes from a stop at %s the day before, the arrival %j",
  (plannedTime, expectedArrival) => {
    const stops = buildStops([[{ name: "A", plannedTime }], ["B"]]);

    expect(getEarliestArrivals(stops, [buildLeg(50)])[1]).toEqual(expectedArrival);
  },
);

it("reschedules a stop to its arrival time", () => {
  const trip = rescheduleStop(buildTrip([["A", "B"]]), "B", { time: "13:08", dayOffset: 0 });

  expect(trip.stops[1]).toMatchObject({ name: "B", dayIndex: 0, plannedTime: "13:08" });
});

it("moves a stop reached after midnight, and those after it, to the start of the next day", () => {
  const trip = rescheduleStop(buildTrip([["A", "B", "C"], ["D"]]), "B", { time: "00:20", dayOffset: 1 });

  expect(getStopNamesByDay(trip)).toEqual([["A"], ["B", "C", "D"]]);
});
