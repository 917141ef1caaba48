import { describe, expect, it } from "vitest";
import { AVENUE, draftPark } from "../support/draft-builders.ts";
import { buildLine, buildPoint, buildRectangle, formatGridPoints } from "../support/metric-grid.ts";

const WEST_PATH = buildLine("-50,500 200,500");

function draftFacilityPoints(kind, features) {
  return formatGridPoints(draftPark(features).facilities.filter((facility) => facility.kind === kind));
}

describe("a draft's entrances", () => {
  it("lie where paths cross the boundary", () => {
    expect(draftFacilityPoints("entrance", [AVENUE])).toBe("-3,500 1003,500");
  });

  it("merge crossings within 30 m", () => {
    const paths = [WEST_PATH, buildLine("-50,529 200,529"), buildLine("-50,469 200,469")];

    expect(draftFacilityPoints("entrance", paths)).toBe("-3,500 -3,469");
  });

  it("prefer a tagged gate to the crossing beside it", () => {
    expect(draftFacilityPoints("entrance", [WEST_PATH, buildPoint(10, 500, { barrier: "gate" })])).toBe("10,500");
  });

  it("exclude a gate deep inside the area", () => {
    expect(draftFacilityPoints("entrance", [WEST_PATH, buildPoint(100, 500, { barrier: "gate" })])).toBe("-3,500");
  });

  it("exclude the door of a building beside the boundary", () => {
    const house = [buildRectangle([10, 505, 30, 525], { building: "yes" }), buildPoint(10, 505, { entrance: "main" })];

    expect(draftFacilityPoints("entrance", [WEST_PATH, ...house])).toBe("-3,500");
  });

  it("take the name of their gatehouse", () => {
    const gatehouse = buildRectangle([10, 480, 30, 520], { historic: "city_gate", name: "West Gate" });

    const { facilities } = draftPark([WEST_PATH, gatehouse]);

    expect(facilities[0].name).toEqual({ en: "West Gate" });
  });
});

describe("a draft's other facilities", () => {
  it("include ticket offices up to 100 m outside the boundary", () => {
    const offices = [buildPoint(-99, 500, { shop: "ticket" }), buildPoint(1101, 500, { shop: "ticket" })];

    expect(draftFacilityPoints("ticket", offices)).toBe("-99,500");
  });

  it("exclude toilets outside the boundary", () => {
    expect(draftPark([buildPoint(-10, 500, { amenity: "toilets" })]).facilities).toEqual([]);
  });

  it.each([
    ["yes", [{ kind: "toilet", isCustomersOnly: false }]],
    ["customers", [{ kind: "toilet", isCustomersOnly: true }]],
    ["private", []],
  ])("turn toilets with access=%s into %o", (access, expectedFacilities) => {
    const { facilities } = draftPark([buildPoint(100, 500, { amenity: "toilets", access })]);

    expect(facilities).toMatchObject(expectedFacilities);
  });
});
