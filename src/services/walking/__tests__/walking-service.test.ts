import { walkingDestinationIdAtom } from "@/atoms/walking-atoms";
import { buildSpot } from "@/test/builders/catalog";
import { getGridPosition } from "@/test/builders/path-network";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";
import { createNavigationHarness } from "@/test/guide/navigation-harness";

const TOILET = { id: "toilet", ...getGridPosition(300, 300) };

describe("the source of directions", () => {
  it("uses the path network, with no route request, when both ends are near it", async () => {
    const navigation = await createNavigationHarness();

    await navigation.startAt(0, 0, [TOILET]);

    expect(navigation.getPath()).toBe("0,0 300,0 300,300");
    expect(navigation.network.requestLog).not.toContain("GET /route");
  });

  it("uses a preloaded path network after the connection is lost", async () => {
    const navigation = await createNavigationHarness();
    await navigation.preloadPaths();
    navigation.network.setCondition("offline");

    await navigation.startAt(0, 0, [TOILET]);

    expect(navigation.getPath()).toBe("0,0 300,0 300,300");
  });

  it("uses the server's route when the user is over 60 m from the network", async () => {
    const navigation = await createNavigationHarness();
    navigation.serveRoute([getGridPosition(0, 110), getGridPosition(0, 300), getGridPosition(290, 300)]);

    await navigation.startAt(0, 100, [TOILET]);

    expect(navigation.getPath()).toBe("0,100 0,110 0,300 290,300 300,300");
  });

  it("asks the server for a walk with the avoidSteps setting", async () => {
    const navigation = await createNavigationHarness();
    const queries = navigation.serveRoute([]);
    await navigation.walking.setAvoidSteps(true);

    await navigation.startAt(0, 100, [TOILET]);

    expect(queries).toMatchObject([{ mode: "walk", avoidSteps: "true" }]);
  });

  it.each([
    [422, "route_not_covered"],
    [503, "routing_unavailable"],
  ] as const)("gives bearing and distance when the server answers %d %s", async (status, code) => {
    const navigation = await createNavigationHarness();
    navigation.network.addRoute("GET", "/route", () => buildErrorResponse(status, code));

    await navigation.startAt(100, 300, [TOILET]);

    expect(navigation.getGuidance()).toMatchObject({
      kind: "straight-line",
      bearingDeg: expect.closeTo(90, 0),
      distanceM: expect.closeTo(200, 0),
      needsConnection: false,
    });
  });

  it("says that a connection is needed when the server cannot be reached", async () => {
    const navigation = await createNavigationHarness();
    navigation.network.setCondition("offline");

    await navigation.startAt(100, 300, [TOILET]);

    expect(navigation.getGuidance()).toMatchObject({ kind: "straight-line", needsConnection: true });
  });

  it("replaces the straight line when the connection returns", async () => {
    const navigation = await createNavigationHarness();
    navigation.network.setCondition("offline");
    await navigation.startAt(0, 0, [TOILET]);

    navigation.network.setCondition("online");
    await flushPromises();

    expect(navigation.getPath()).toBe("0,0 300,0 300,300");
  });

  it("replaces the straight line when the user comes near the network", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(200, 200, [TOILET]);

    await navigation.moveTo(250, 200);

    expect(navigation.getPath()).toBe("250,200 300,200 300,300");
  });

  it("does not repeat a refused route request while the user stands still", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(100, 300, [TOILET]);

    await navigation.moveTo(103, 300);
    await navigation.moveTo(100, 304);

    expect(navigation.network.requestLog.filter((request) => request === "GET /route")).toHaveLength(1);
  });
});

describe("progress", () => {
  it("updates distance and duration as the user walks", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(0, 0, [TOILET]);

    await navigation.moveTo(240, 0);

    expect(navigation.getGuidance()).toMatchObject({
      distanceM: expect.closeTo(360, 0),
      durationSec: expect.closeTo(300, 0),
    });
  });

  it("reroutes when the user leaves the path", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(0, 0, [TOILET]);

    await navigation.moveTo(400, 0);

    expect(navigation.getPath()).toBe("400,0 300,0 300,300");
  });

  it("does not reroute for a deviation within the fix's accuracy", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(0, 0, [TOILET]);

    await navigation.moveTo(100, 30, { accuracyM: 40 });

    expect(navigation.getPath()).toBe("100,0 300,0 300,300");
  });

  it.each([
    [16, "route"],
    [14, "arrived"],
  ])("at %d m from a facility gives %s guidance", async (distanceM, expectedKind) => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(0, 0, [TOILET]);

    await navigation.moveTo(300, 300 - distanceM);

    expect(navigation.getGuidance()?.kind).toBe(expectedKind);
  });

  it("arrives at a spot at its trigger radius", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(0, 0, [buildSpot({ ...getGridPosition(300, 0), triggerRadiusM: 30 })]);

    await navigation.moveTo(271, 0);

    expect(navigation.getGuidance()).toEqual({ kind: "arrived" });
  });

  it("does not arrive on a fix whose accuracy exceeds 50 m", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(0, 0, [TOILET]);

    await navigation.moveTo(300, 300, { accuracyM: 51 });

    expect(navigation.getGuidance()?.kind).toBe("route");
  });

  it("stays arrived when the user walks on", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(300, 295, [TOILET]);

    await navigation.moveTo(300, 200);

    expect(navigation.getGuidance()).toEqual({ kind: "arrived" });
  });
});

describe("starting and stopping", () => {
  it("plans on the first fix when it starts without one", async () => {
    const navigation = await createNavigationHarness();
    navigation.walking.startNavigation(navigation.area, [TOILET]);

    await navigation.moveTo(0, 0);

    expect(navigation.getPath()).toBe("0,0 300,0 300,300");
  });

  it("selects the nearest of several destinations", async () => {
    const navigation = await createNavigationHarness();

    await navigation.startAt(0, 0, [TOILET, { id: "nearer-toilet", ...getGridPosition(500, 0) }]);

    expect(navigation.store.get(walkingDestinationIdAtom)).toBe("nearer-toilet");
  });

  it.each([
    { accuracyM: 500, expectedId: "toilet" },
    { accuracyM: 5, expectedId: "east-toilet" },
  ])(
    "ends with $expectedId after choosing from a fix with accuracy $accuracyM m",
    async ({ accuracyM, expectedId }) => {
      const navigation = await createNavigationHarness();
      await navigation.moveTo(550, 0, { accuracyM });
      navigation.walking.startNavigation(navigation.area, [TOILET, { id: "east-toilet", ...getGridPosition(600, 0) }]);
      await flushPromises();

      await navigation.moveTo(300, 200);

      expect(navigation.store.get(walkingDestinationIdAtom)).toBe(expectedId);
    },
  );

  it("plans again when avoidSteps is turned on", async () => {
    const navigation = await createNavigationHarness();
    await navigation.startAt(0, 0, [TOILET]);

    await navigation.walking.setAvoidSteps(true);
    await flushPromises();

    expect(navigation.getPath()).toBe("0,0 300,0 600,0 600,300 300,300");
  });

  it("discards a plan that completes after navigation has stopped", async () => {
    const navigation = await createNavigationHarness();
    await navigation.moveTo(0, 0);
    navigation.walking.startNavigation(navigation.area, [TOILET]);

    navigation.walking.stopNavigation();
    await flushPromises();

    expect(navigation.getGuidance()).toBeNull();
  });

  it("loads the path network once for several walks", async () => {
    const navigation = await createNavigationHarness();

    await navigation.startAt(0, 0, [TOILET]);
    await navigation.startAt(500, 0, [TOILET]);

    expect(navigation.network.requestLog).toEqual(["GET /media/paths.json"]);
  });
});
