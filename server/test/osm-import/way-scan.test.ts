import { describe, expect, it } from "vitest";
import { scanWayLines } from "../../src/publishing/osm-import/way-scan.ts";

function scanNodeOnWay(nodeTags, wayTags) {
  return scanWayLines([`n1 T${nodeTags} x7 y45`, `w9 T${wayTags} Nn1x7y45,n2x8y45`]);
}

describe("scanWayLines", () => {
  it.each([
    ["entrance=main", "leisure=park"],
    ["entrance=exit", "highway=footway"],
    ["entrance=yes", "building=gatehouse"],
    ["barrier=gate", "highway=footway"],
  ])("keeps %s on %s as a gate", async (nodeTags, wayTags) => {
    const { gateIds } = await scanNodeOnWay(nodeTags, wayTags);

    expect([...gateIds]).toEqual(["node/1"]);
  });

  it.each([
    ["entrance=main", "building=apartments"],
    ["entrance=emergency", "leisure=park"],
    ["barrier=gate,access=private", "highway=footway"],
    ["barrier=gate", "highway=service,access=private"],
    ["barrier=gate", "barrier=fence"],
  ])("drops %s on %s", async (nodeTags, wayTags) => {
    const { gateIds } = await scanNodeOnWay(nodeTags, wayTags);

    expect([...gateIds]).toEqual([]);
  });

  it.each(["12345678901", "-7"])("finds the gate with id %s on its way", async (id) => {
    const { gateIds } = await scanWayLines([`n${id} Tbarrier=gate x7 y45`, `w9 Thighway=footway Nn2x8y45,n${id}x7y45`]);

    expect([...gateIds]).toEqual([`node/${id}`]);
  });

  it("distinguishes node ids whose low 32 bits are equal", async () => {
    const { gateIds } = await scanWayLines(["n1 Tbarrier=gate x7 y45", "w9 Thighway=footway Nn4294967297x7y45"]);

    expect([...gateIds]).toEqual([]);
  });

  it("counts the ways that refer to missing nodes, and those nodes", async () => {
    const scan = await scanWayLines(["w1 T Nn1xy,n2xy,n3x7y45", "w2 Tname=Galaxy Nn3x7y45,n4x8y45"]);

    expect(scan).toMatchObject({ incompleteWayCount: 1, missingNodeCount: 2 });
  });
});
