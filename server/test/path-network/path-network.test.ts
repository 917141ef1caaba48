import { describe, expect, it } from "vitest";
import { getDistanceToNetworkM } from "../../src/publishing/path-network/edge-snapping.ts";
import { buildPathNetwork, serializePathNetwork } from "../../src/publishing/path-network/path-network.ts";
import { buildLine, buildPosition } from "../support/metric-grid.ts";

describe("serializePathNetwork", () => {
  it("gives a shared coordinate one node index", () => {
    const network = buildPathNetwork([
      buildLine("0,0 100,0"),
      buildLine("100,0 100,50", { highway: "steps", oneway: "yes" }),
    ]);

    const { ways } = serializePathNetwork(network);

    expect(ways).toEqual([
      { nodeIndexes: [0, 1], hasSteps: false, isOneWay: false },
      { nodeIndexes: [1, 2], hasSteps: true, isOneWay: true },
    ]);
  });

  it("writes a node as latitude, then longitude", () => {
    const { nodes } = serializePathNetwork(buildPathNetwork([buildLine("0,0 100,0")]));

    expect(nodes[0]).toEqual([45.1, 7.1]);
  });

  it("drops a repeated coordinate", () => {
    const { ways } = serializePathNetwork(buildPathNetwork([buildLine("0,0 0,0 100,0")]));

    expect(ways[0].nodeIndexes).toEqual([0, 1]);
  });
});

describe("getDistanceToNetworkM", () => {
  it("measures to the nearest edge, not to the nearest node", () => {
    const network = buildPathNetwork([buildLine("0,0 1000,0")]);

    const distanceM = getDistanceToNetworkM(network, buildPosition(500, 40));

    expect(distanceM).toBeCloseTo(40, 1);
  });
});
