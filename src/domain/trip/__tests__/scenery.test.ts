import { buildStops } from "@/test/builders/trip";
import { listSceneryByLeg } from "../scenery";

it("omits the day's own areas from the scenery", () => {
  const stops = buildStops([[{ name: "Rock", kind: "area", refId: "rock" }, "B"]]);

  expect(listSceneryByLeg(stops, [{ areas: [{ id: "rock" }, { id: "cape" }] }])).toEqual([[{ id: "cape" }]]);
});

it("lists an area only on the first leg that passes it", () => {
  const leg = { areas: [{ id: "cape" }] };

  expect(listSceneryByLeg(buildStops([["A", "B", "C"]]), [leg, leg])).toEqual([[{ id: "cape" }], []]);
});
