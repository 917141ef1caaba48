import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getDistanceToPathM, interpolatePosition, listSegments } from "../../src/geo/segments.ts";
import { getDistanceToNetworkM } from "../../src/publishing/path-network/edge-snapping.ts";
import { buildPathNetwork } from "../../src/publishing/path-network/path-network.ts";
import { computeRouteLine } from "../../src/publishing/path-network/route-line.ts";
import { buildLine, buildPosition, formatGridPoints, parseGridPoints } from "../support/metric-grid.ts";

const STEPS = buildLine("0,0 200,0", { highway: "steps" });
const DETOUR = buildLine("0,0 0,100 200,100 200,0");
const ENDS = parseGridPoints("0,0 200,0");

function buildSpot(x, y) {
  return { ...buildPosition(x, y), triggerRadiusM: 30 };
}

describe("computeRouteLine", () => {
  it("snaps waypoints to the middle of an edge", () => {
    const network = buildPathNetwork([buildLine("0,0 1000,0")]);

    const line = computeRouteLine(network, parseGridPoints("300,10 500,-10"), "general");

    expect(formatGridPoints(line.path)).toBe("300,0 500,0");
  });

  it("measures the distance along the path", () => {
    const line = computeRouteLine(buildPathNetwork([DETOUR]), ENDS, "general");

    expect(line.distanceM).toBe(400);
  });

  it("turns back at a waypoint in the middle of an edge", () => {
    const network = buildPathNetwork([buildLine("0,0 100,0 200,0"), buildLine("100,0 100,900")]);

    const line = computeRouteLine(network, parseGridPoints("0,0 105,200 200,0"), "general");

    expect(formatGridPoints(line.path)).toBe("0,0 100,0 100,200 100,0 200,0");
  });

  it("ignores a nearer path that is disconnected", () => {
    const network = buildPathNetwork([buildLine("0,0 500,0"), buildLine("0,20 50,20")]);

    const line = computeRouteLine(network, parseGridPoints("20,19 500,0"), "general");

    expect(formatGridPoints(line.path)).toBe("20,0 500,0");
  });

  it("does not connect lines that cross without a shared coordinate", () => {
    const network = buildPathNetwork([buildLine("0,0 400,0"), buildLine("200,-200 200,200")]);

    const line = computeRouteLine(network, parseGridPoints("0,0 200,0 200,200"), "general");

    expect(line).toEqual({ status: "unreachable", waypointIndex: 2 });
  });

  it("does not walk against a one-way path", () => {
    const network = buildPathNetwork([buildLine("200,0 0,0", { highway: "footway", oneway: "yes" }), DETOUR]);

    const line = computeRouteLine(network, ENDS, "general");

    expect(line.distanceM).toBe(400);
  });

  it("reports a waypoint more than 60 m from every path", () => {
    const network = buildPathNetwork([buildLine("0,0 500,0")]);

    const line = computeRouteLine(network, parseGridPoints("0,0 200,61"), "general");

    expect(line).toEqual({ status: "unreachable", waypointIndex: 1 });
  });

  it("takes a long detour to pass within two thirds of a trigger radius", () => {
    const network = buildPathNetwork([buildLine("0,0 900,0 900,40 100,40")]);

    const line = computeRouteLine(network, [buildPosition(0, 0), buildSpot(100, 25)], "general");

    expect(formatGridPoints(line.path.slice(-1))).toBe("100,40");
  });

  it("reports the steps on a general route", () => {
    const line = computeRouteLine(buildPathNetwork([STEPS, DETOUR]), ENDS, "general");

    expect(line).toMatchObject({ distanceM: 200, hasSteps: true });
  });

  it("stays on the network and passes every spot, for any order of spots", () => {
    const network = buildPathNetwork([STEPS, DETOUR]);
    const spot = fc.tuple(fc.integer({ min: 0, max: 200 }), fc.constantFrom(-15, 5, 90, 110));

    return fc.assert(
      fc.property(fc.array(spot, { maxLength: 6 }), (points) => {
        const spots = points.map(([x, y]) => buildSpot(x, y));

        const { path } = computeRouteLine(network, [...ENDS, ...spots], "general");

        const midpoints = listSegments(path).map((segment) => interpolatePosition(segment, 0.5));
        expect(midpoints.filter((midpoint) => getDistanceToNetworkM(network, midpoint) > 0.1)).toEqual([]);
        expect(spots.filter((position) => getDistanceToPathM(position, path) > 20)).toEqual([]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe("a senior route", () => {
  it("goes around steps", () => {
    const line = computeRouteLine(buildPathNetwork([STEPS, DETOUR]), ENDS, "senior");

    expect(line).toMatchObject({ distanceM: 400, hasSteps: false });
  });

  it.each([{ highway: "path" }, { highway: "footway", surface: "gravel" }])("goes around %o", (tags) => {
    const line = computeRouteLine(buildPathNetwork([buildLine("0,0 200,0", tags), DETOUR]), ENDS, "senior");

    expect(line.distanceM).toBe(400);
  });

  it("reports a spot whose trigger radius only steps enter", () => {
    const network = buildPathNetwork([buildLine("0,0 100,0"), buildLine("100,0 100,45", { highway: "steps" })]);

    const line = computeRouteLine(network, [buildPosition(0, 0), buildSpot(100, 45)], "senior");

    expect(line).toEqual({ status: "unreachable", waypointIndex: 1 });
  });
});
