import { buildLeg, buildStops } from "@/test/builders/trip";
import { getDayDestination } from "../day-destination";
import { getDriveTotals, listLegEndpoints } from "../legs";
import { listSceneryByLeg } from "../scenery";

const buildStopAt = (lat: number) => ({ name: `Stop ${lat}`, lat, lng: 0 });

it("has no leg between two days", () => {
  const stops = buildStops([[buildStopAt(1), buildStopAt(2)], [buildStopAt(3)]]);

  expect(listLegEndpoints(stops).map(({ key }) => key)).toEqual(["1,0;2,0"]);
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

it("omits the day's own areas from the scenery", () => {
  const stops = buildStops([[{ name: "Rock", kind: "area", refId: "rock" }, "B"]]);

  expect(listSceneryByLeg(stops, [{ areas: [{ id: "rock" }, { id: "cape" }] }])).toEqual([[{ id: "cape" }]]);
});

it("lists an area only on the first leg that passes it", () => {
  const leg = { areas: [{ id: "cape" }] };

  expect(listSceneryByLeg(buildStops([["A", "B", "C"]]), [leg, leg])).toEqual([[{ id: "cape" }], []]);
});

it("drives a day along its roads, and straight where a leg is not loaded", () => {
  const stops = buildStops([[buildStopAt(1), buildStopAt(2), buildStopAt(3)]]);
  const roadLeg = { ...buildLeg(5), path: [1, 1.5, 2].map((lat) => ({ lat, lng: 0 })) };

  const destination = getDayDestination(stops, [roadLeg, undefined]);

  expect(destination.path.map(({ lat }) => lat)).toEqual([1, 1.5, 2, 2, 3]);
});

it("drives to a single stop with no planned path", () => {
  expect(getDayDestination(buildStops([[buildStopAt(1)]]), [])).toEqual({ name: "Stop 1", lat: 1, lng: 0 });
});
