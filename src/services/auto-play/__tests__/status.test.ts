import { AREA_CENTER, buildArea, buildRoute, buildSpot, buildSpots, offsetPosition } from "@/test/builders/catalog";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { createWalkHarness, INSIDE_POSITION, OUTSIDE_POSITION } from "@/test/guide/walk-harness";

it("names the nearest unplayed spot and its distance", async () => {
  const walk = await createWalkHarness();

  await walk.walkToSpots(1);

  expect(walk.getStatus()).toEqual({
    kind: "next",
    spotId: "spot-2",
    spotName: "Spot 2",
    distanceM: expect.closeTo(100),
  });
});

it("follows the active route instead of the nearest spot", async () => {
  const area = buildArea({ routes: [buildRoute({ spotIds: ["spot-1", "spot-3", "spot-2"] })] });
  const walk = await createWalkHarness({ area, routeId: "route-1" });

  await walk.walkToSpots(1, 1);

  expect(walk.getStatus()).toMatchObject({ kind: "next", spotId: "spot-3" });
});

it("continues forward on a route that was joined midway", async () => {
  const walk = await createWalkHarness({ area: buildArea({ routes: [buildRoute()] }), routeId: "route-1" });

  await walk.walkToSpots(2, 2);

  expect(walk.getStatus()).toMatchObject({ kind: "next", spotId: "spot-3" });
});

it.each([
  [{ foreground: "undetermined" }, "permission-needed"],
  [{ foreground: "blocked" }, "permission-blocked"],
  [{ areServicesEnabled: false }, "location-off"],
  [{ isPrecise: false }, "approximate"],
] as const)("reports the permissions %j as %s", async (permissions, expectedKind) => {
  const adapters = createFakeAdapters();
  adapters.location.setPermissions(permissions);

  const walk = await createWalkHarness({ adapters });

  expect(walk.getStatus()).toEqual({ kind: expectedKind });
});

it("reports location that is switched off while the app stays open", async () => {
  const walk = await createWalkHarness();
  await walk.sendFix(INSIDE_POSITION);
  walk.adapters.location.setPermissions({ areServicesEnabled: false });

  await walk.advanceSeconds(10);

  expect(walk.getStatus()).toEqual({ kind: "location-off" });
});

it.each([null, 80])("reports weak GPS for accuracyM %s", async (accuracyM) => {
  const walk = await createWalkHarness();

  await walk.sendFix(AREA_CENTER, { accuracyM });

  expect(walk.getStatus()).toEqual({ kind: "weak-gps" });
});

it("reports no fix 31 s after the last one", async () => {
  const walk = await createWalkHarness();
  await walk.sendFix(INSIDE_POSITION);

  await walk.advanceSeconds(31);

  expect(walk.getStatus()).toEqual({ kind: "no-fix" });
});

it("gives the distance to the nearest spot from outside the area", async () => {
  const walk = await createWalkHarness();

  await walk.sendFix(OUTSIDE_POSITION);

  expect(walk.getStatus()).toEqual({ kind: "outside-area", distanceM: expect.closeTo(3000) });
});

it("names a locked spot in range", async () => {
  const walk = await createWalkHarness({ area: buildArea() });

  await walk.walkToSpots(4);

  expect(walk.getStatus()).toEqual({ kind: "locked", spotId: "spot-4", spotName: "Spot 4" });
});

it("does not name a locked exhibit beside the one where the user stands", async () => {
  const spots = [0, 20, 10].map((distanceM, index) =>
    buildSpot({ order: index + 1, ...offsetPosition(AREA_CENTER, distanceM) }),
  );
  const walk = await createWalkHarness({ area: buildArea({ type: "museum", spots, freeSpotCount: 2 }) });

  await walk.walkToSpots(1, 1);

  expect(walk.getStatus()).toMatchObject({ kind: "next", spotId: "spot-2" });
});

it("names the nearest locked spot once every free one is played", async () => {
  const walk = await createWalkHarness({ area: buildArea({ freeSpotCount: 1 }) });

  await walk.walkToSpots(1, 1);

  expect(walk.getStatus()).toMatchObject({ kind: "locked", spotId: "spot-2" });
});

it("explains the silence at a spot after a manual play", async () => {
  const walk = await createWalkHarness();
  await walk.playSpot(6);
  walk.adapters.audio.finishSource();

  await walk.walkToSpots(1);

  expect(walk.getStatus()).toEqual({ kind: "manual-override" });
});

it("reports that every spot is played", async () => {
  const walk = await createWalkHarness({ area: buildArea({ spots: buildSpots(1) }) });

  await walk.walkToSpots(1, 1);

  expect(walk.getStatus()).toEqual({ kind: "all-played" });
});
