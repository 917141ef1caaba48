import { describe, expect, it } from "vitest";
import { getWalkingDirection, isPaved, isWalkable } from "../../src/publishing/path-network/way-rules.ts";

describe("isWalkable", () => {
  it.each([
    { highway: "residential" },
    { highway: "footway", tunnel: "yes" },
    { highway: "footway", tunnel: "building_passage" },
    { highway: "pedestrian", area: "yes" },
    { highway: "footway", access: "customers" },
    { highway: "footway", access: "permissive" },
    { highway: "service", access: "private", foot: "yes" },
    { highway: "cycleway", foot: "designated" },
    { highway: "steps", barrier: "city_wall" },
  ])("accepts %o", (tags) => {
    expect(isWalkable(tags)).toBe(true);
  });

  it.each([
    { highway: "footway", access: "private" },
    { highway: "footway", access: "no" },
    { highway: "residential", access: "yes", foot: "no" },
    { highway: "motorway" },
    { highway: "construction" },
    { barrier: "city_wall" },
  ])("rejects %o", (tags) => {
    expect(isWalkable(tags)).toBe(false);
  });
});

describe("getWalkingDirection", () => {
  it.each([
    [{ highway: "footway", oneway: "yes" }, "forward"],
    [{ highway: "path", oneway: "yes" }, "forward"],
    [{ highway: "steps", oneway: "-1" }, "backward"],
    [{ highway: "residential", oneway: "yes" }, "both"],
    [{ highway: "pedestrian", oneway: "yes" }, "both"],
    [{ highway: "footway", oneway: "yes", "oneway:foot": "no" }, "both"],
    [{ highway: "residential", "oneway:foot": "yes" }, "forward"],
  ])("maps %o to %s", (tags, expectedDirection) => {
    expect(getWalkingDirection(tags)).toBe(expectedDirection);
  });
});

describe("isPaved", () => {
  it.each([
    [{ highway: "footway" }, true],
    [{ highway: "path", surface: "concrete:plates" }, true],
    [{ highway: "path" }, false],
    [{ highway: "residential", surface: "unpaved" }, false],
    [{ highway: "footway", surface: "woodchips" }, false],
  ])("maps %o to %s", (tags, expectedValue) => {
    expect(isPaved(tags)).toBe(expectedValue);
  });
});
