import { AREA_CENTER, buildArea, buildRoute, offsetPosition } from "@/test/builders/catalog";
import { createWalk } from "../journey";
import { advanceProgress, createProgress } from "../journey-progress";

function listStopDistancesM({ stops }) {
  return stops.map(({ distanceM }) => Math.round(distanceM / 10) * 10);
}

it("stops at the first pass of each spot that follows the previous stop", () => {
  const outAndBackPath = [AREA_CENTER, offsetPosition(AREA_CENTER, 300), AREA_CENTER];
  const route = buildRoute({ path: outAndBackPath, spotIds: ["spot-2", "spot-4", "spot-3"] });

  const walk = createWalk(buildArea(), route);

  expect(listStopDistancesM(walk)).toEqual([100, 300, 400]);
});

it("visits every spot of an area that has no route", () => {
  expect(listStopDistancesM(createWalk(buildArea(), undefined))).toEqual([0, 100, 200, 300]);
});

it("goes straight to each exhibit of a museum's route", () => {
  const route = buildRoute({ spotIds: ["spot-2", "spot-4"] });

  const walk = createWalk(buildArea({ type: "museum" }), route);

  expect(listStopDistancesM(walk)).toEqual([0, 200]);
});

it("does not move past a stop, however long the step", () => {
  const journey = { ...createWalk(buildArea(), buildRoute()), stops: [{ name: "Gate", distanceM: 120 }] };

  const progress = advanceProgress(createProgress(journey), 3600);

  expect(progress.distanceM).toBe(120);
});
