import { buildPathNetwork, formatGridPath, getGridPosition, type WayDescription } from "@/test/builders/path-network";
import { buildPathGraph } from "../path-graph";
import { findNearestDestination, findWalkingPath } from "../walking-path";

type GridPoint = [eastM: number, northM: number];

const STAIRS_AND_RAMP = [
  { points: "-50,0 0,0" },
  { points: "0,0 20,0", hasSteps: true },
  { points: "0,0 0,200 20,200 20,0" },
  { points: "20,0 70,0" },
];

function findPath(ways: WayDescription[], origin: GridPoint, destination: GridPoint, options = { avoidSteps: false }) {
  const graph = buildPathGraph(buildPathNetwork(ways));
  return findWalkingPath(graph, getGridPosition(...origin), getGridPosition(...destination), options);
}

function findNearestId(ways: WayDescription[], pointsById: Record<string, GridPoint>, options = { avoidSteps: false }) {
  const destinations = Object.entries(pointsById).map(([id, point]) => ({ id, ...getGridPosition(...point) }));
  return findNearestDestination(buildPathGraph(buildPathNetwork(ways)), getGridPosition(0, 0), destinations, options)
    ?.id;
}

describe("findWalkingPath", () => {
  it("joins and leaves the network at the nearest points of its edges", () => {
    const walk = findPath([{ points: "0,0 200,0" }, { points: "200,0 200,200" }], [50, 10], [210, 150]);

    expect(formatGridPath(walk?.path)).toBe("50,10 50,0 200,0 200,150 210,150");
  });

  it("includes the ways onto and off the network in the distance", () => {
    const walk = findPath([{ points: "0,0 200,0" }], [50, 10], [150, 20]);

    expect(walk?.distanceM).toBeCloseTo(130, 1);
  });

  it("takes the shorter of two ways between the same junctions", () => {
    const ways = ["-200,0 0,0", "0,0 50,300 100,0", "0,0 50,100 100,0", "100,0 300,0"].map((points) => ({ points }));

    const walk = findPath(ways, [-200, 0], [300, 0]);

    expect(formatGridPath(walk?.path)).toBe("-200,0 0,0 50,100 100,0 300,0");
  });

  it("turns at a junction in the middle of two ways", () => {
    const walk = findPath([{ points: "-100,0 0,0 100,0" }, { points: "0,-100 0,0 0,100" }], [-100, 0], [0, 100]);

    expect(formatGridPath(walk?.path)).toBe("-100,0 0,0 0,100");
  });

  it("walks against the direction of a single edge without visiting its ends", () => {
    const walk = findPath([{ points: "0,0 200,0 200,200" }], [200, 100], [100, 0]);

    expect(formatGridPath(walk?.path)).toBe("200,100 200,0 100,0");
  });

  it("uses the network when both ends are within 60 m of it", () => {
    const walk = findPath([{ points: "0,0 200,0" }], [0, 59], [200, -59]);

    expect(formatGridPath(walk?.path)).toBe("0,59 0,0 200,0 200,-59");
  });

  it.each<[string, GridPoint, GridPoint]>([
    ["origin", [0, 61], [200, 0]],
    ["destination", [0, 0], [200, 61]],
  ])("finds no path when the %s is over 60 m from the network", (_, origin, destination) => {
    expect(findPath([{ points: "0,0 200,0" }], origin, destination)).toBeNull();
  });

  it("snaps the origin to the nearest edge that is connected to the destination", () => {
    const walk = findPath([{ points: "0,30 40,30" }, { points: "0,0 300,0" }], [20, 28], [300, 0]);

    expect(formatGridPath(walk?.path)).toBe("20,28 20,0 300,0");
  });

  it("snaps the destination past a nearer edge that cannot be reached", () => {
    const walk = findPath([{ points: "0,30 40,30" }, { points: "0,0 300,0" }], [300, 0], [20, 28]);

    expect(formatGridPath(walk?.path)).toBe("300,0 20,0 20,28");
  });

  it("does not cut across to a farther edge to shorten the walk", () => {
    const switchback = [{ points: "0,0 300,0" }, { points: "300,0 300,20 0,20" }];

    const walk = findPath(switchback, [0, 8], [0, 20]);

    expect(formatGridPath(walk?.path)).toBe("0,8 0,0 300,0 300,20 0,20");
  });

  it("finds no path between disconnected parts of the network", () => {
    expect(findPath([{ points: "0,0 100,0" }, { points: "300,0 400,0" }], [0, 0], [400, 0])).toBeNull();
  });

  it("goes around a loop instead of walking against a one-way edge", () => {
    const ways = [{ points: "0,0 300,0", isOneWay: true }, { points: "300,0 300,100 0,100 0,0" }];

    const walk = findPath(ways, [200, 0], [100, 0]);

    expect(formatGridPath(walk?.path)).toBe("200,0 300,0 300,100 0,100 0,0 100,0");
  });

  it("reports steps on the shortest path", () => {
    expect(findPath(STAIRS_AND_RAMP, [-50, 0], [70, 0])?.hasSteps).toBe(true);
  });

  it("takes a long detour with avoidSteps", () => {
    const walk = findPath(STAIRS_AND_RAMP, [-50, 0], [70, 0], { avoidSteps: true });

    expect(formatGridPath(walk?.path)).toBe("-50,0 0,0 0,200 20,200 20,0 70,0");
  });

  it("reports unavoidable steps instead of snapping across them", () => {
    const ways = [{ points: "-200,0 0,0" }, { points: "0,0 10,0", hasSteps: true }, { points: "10,0 20,0" }];

    const walk = findPath(ways, [-200, 0], [20, 0], { avoidSteps: true });

    expect(walk?.hasSteps).toBe(true);
  });
});

describe("findNearestDestination", () => {
  it("compares walking distances", () => {
    const ways = [{ points: "-200,0 0,0 300,0 300,100 0,100" }];

    expect(findNearestId(ways, { acrossTheLake: [0, 100], downThePath: [-200, 0] })).toBe("downThePath");
  });

  it("skips a destination that the network does not reach", () => {
    expect(findNearestId([{ points: "0,0 300,0" }], { offNetwork: [0, 100], onNetwork: [300, 0] })).toBe("onNetwork");
  });

  it("compares straight lines when the network reaches no destination", () => {
    expect(findNearestId([], { far: [300, 0], near: [0, 100] })).toBe("near");
  });

  it("prefers a farther destination without steps with avoidSteps", () => {
    const ways = [{ points: "-300,0 0,0" }, { points: "0,0 100,0", hasSteps: true }];

    expect(findNearestId(ways, { upstairs: [100, 0], level: [-300, 0] }, { avoidSteps: true })).toBe("level");
  });
});
