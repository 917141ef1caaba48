import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getDistanceToPathM } from "../../src/geo/segments.ts";
import { formatDraftReport } from "../../src/publishing/area-drafting/draft-report.ts";
import { buildPathNetwork } from "../../src/publishing/path-network/path-network.ts";
import { computeRouteLine } from "../../src/publishing/path-network/route-line.ts";
import { AVENUE, buildSight, draftPark, listIds } from "../support/draft-builders.ts";
import { buildLine, buildPoint } from "../support/metric-grid.ts";

const SIGHTS = [600, 200, 800, 400].map((x) => buildSight(x, 505, `Sight ${x}`));
const HILL = [buildLine("500,500 500,700", { highway: "steps" }), buildSight(500, 700, "Summit")];

function findRoute(draft, audience) {
  return draft.routes.find((route) => route.audience === audience);
}

describe("a draft's routes", () => {
  it("serve the four audiences with different numbers of spots", () => {
    const { routes } = draftPark([AVENUE, ...SIGHTS]);

    expect(routes.map((route) => `${route.id} ${route.spots.length}`)).toEqual([
      "highlights 3",
      "family 2",
      "senior 3",
      "friends 4",
    ]);
  });

  it("lead from a listed entrance to a listed exit", () => {
    const { routes, facilities } = draftPark([AVENUE, ...SIGHTS]);

    const ends = [routes[0].entrance, routes[0].exit].map(({ id }) =>
      facilities.find((facility) => facility.id === id),
    );

    expect(ends).toMatchObject([{ kind: "entrance" }, { kind: "exit" }]);
  });

  it("visit the spots in walking order from the main gate", () => {
    const draft = draftPark([AVENUE, ...SIGHTS, buildPoint(1000, 500, { entrance: "main" })]);

    expect(listIds(findRoute(draft, "friends").spots)).toEqual(["sight-800", "sight-600", "sight-400", "sight-200"]);
  });

  it("do not start at a one-way exit", () => {
    const paths = [buildLine("100,500 -50,500", { highway: "footway", oneway: "yes" }), buildLine("100,500 1050,500")];

    const draft = draftPark([...paths, ...SIGHTS, buildPoint(0, 500, { entrance: "main" })]);

    expect(draft.routes.map((route) => route.entrance.id)).toEqual(Array(4).fill("entrance-2"));
  });

  it.each([
    [100, ["sight-200", "sight-400"]],
    [900, ["sight-600", "sight-800"]],
  ])("take families past the toilets at x=%i", (x, expectedSpotIds) => {
    const draft = draftPark([AVENUE, ...SIGHTS, buildPoint(x, 510, { amenity: "toilets" })]);

    expect(listIds(findRoute(draft, "family").spots).sort()).toEqual(expectedSpotIds);
  });

  it("give families a walk rather than one sight at a gate", () => {
    const trail = buildLine("-50,20 980,20 980,500 20,500 20,980 980,980 1050,980");
    const sights = [buildSight(5, 20, "Pass"), buildSight(700, 980, "Garden", { leisure: "garden" })];

    expect(listIds(findRoute(draftPark([trail, ...sights]), "family").spots)).toEqual(["garden"]);
  });

  it("give seniors more time for the same spots", () => {
    const draft = draftPark([AVENUE, ...SIGHTS]);

    expect(["general", "senior"].map((audience) => findRoute(draft, audience).durationMin)).toEqual([35, 50]);
  });

  it("list the spots that the senior route omits for steps", () => {
    const report = formatDraftReport(draftPark([AVENUE, ...SIGHTS, ...HILL]));

    expect(report).toContain("No mapped steps. Omits for steps or unpaved paths: summit.");
  });

  it("keep seniors off a path that is not known to be paved", () => {
    const trail = [buildLine("500,500 500,700", { highway: "path" }), buildSight(500, 700, "Grove")];

    expect(listIds(draftPark([AVENUE, ...SIGHTS, ...trail]).steppedSpots)).toEqual(["grove"]);
  });

  it("report that there is no senior route when steps lead to the spots", () => {
    const report = formatDraftReport(draftPark([AVENUE, ...HILL]));

    expect(report).toContain("No senior route: 1 of 1 spots need steps or unpaved paths: summit.");
  });

  it("report that there are no routes when no path enters the area", () => {
    const report = formatDraftReport(draftPark([buildLine("100,500 900,500"), ...SIGHTS]));

    expect(report).toContain("No routes:");
  });

  it("pass within two thirds of each radius once imported, for any side paths", () => {
    const sidePath = fc.record({
      junctionX: fc.constantFrom(100, 500, 900),
      x: fc.integer({ min: 60, max: 940 }),
      y: fc.integer({ min: 60, max: 940 }),
      sightOffsetM: fc.integer({ min: 0, max: 55 }),
      tags: fc.record({ highway: fc.constantFrom("footway", "steps", "path"), oneway: fc.constantFrom("no", "yes") }),
    });

    return fc.assert(
      fc.property(fc.array(sidePath, { minLength: 1 }), (sidePaths) => {
        const features = sidePaths.flatMap(({ junctionX, x, y, sightOffsetM, tags }, index) => [
          buildLine(`${junctionX},500 ${x},${y}`, tags),
          buildSight(x + sightOffsetM, y, `Sight ${index}`),
        ]);

        const draft = draftPark([AVENUE, ...features]);

        for (const { entrance, spots, exit, audience } of draft.routes) {
          const { path } = computeRouteLine(buildPathNetwork(draft.paths), [entrance, ...spots, exit], audience);
          expect(spots.filter((spot) => getDistanceToPathM(spot, path) > (spot.triggerRadiusM * 2) / 3)).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
