import { describe, expect, it } from "vitest";
import { formatDraftReport } from "../../src/publishing/area-drafting/draft-report.ts";
import { AVENUE, buildSight, draftPark, listIds } from "../support/draft-builders.ts";
import { buildLine, buildRectangle, formatGridPoints } from "../support/metric-grid.ts";

const STATUE = buildSight(200, 500, "Statue", { tourism: "artwork" });
const POND = buildSight(400, 500, "Pond");
const PALACE = buildSight(600, 500, "Palace", { tourism: "attraction", wikidata: "Q1" });

describe("a draft's spots", () => {
  it("are ranked by prominence", () => {
    const { spots } = draftPark([AVENUE, STATUE, POND, PALACE]);

    expect(listIds(spots)).toEqual(["palace", "pond", "statue"]);
  });

  it("stop at maxSpotCount", () => {
    const { spots } = draftPark([AVENUE, STATUE, POND, PALACE], { maxSpotCount: 1 });

    expect(listIds(spots)).toEqual(["palace"]);
  });

  it.each([
    ["a cafe", buildSight(200, 500, "Cafe", { amenity: "cafe", building: "yes" })],
    ["a residence", buildSight(200, 500, "Villa", { building: "yes", "addr:housenumber": "4" })],
    ["a sight outside the boundary", buildSight(-20, 500, "Arch")],
    ["a label for the area itself", buildSight(200, 500, "Test Park")],
  ])("exclude %s", (_, feature) => {
    expect(listIds(draftPark([AVENUE, POND, feature]).spots)).toEqual(["pond"]);
  });

  it("are the area itself, beside a path, when no sight is mapped", () => {
    const { spots } = draftPark([buildLine("-50,200 500,200 1050,200")]);

    expect(listIds(spots)).toEqual(["test-park"]);
    expect(formatGridPoints(spots)).toBe("500,213");
  });

  it("move the center of a large sight to within two thirds of the radius from a path", () => {
    const hall = buildRectangle([400, 510, 600, 710], { name: "Hall", historic: "palace" });

    const { spots } = draftPark([AVENUE, hall]);

    expect(formatGridPoints(spots)).toBe("500,513");
  });

  it("shrink trigger radii so that they do not overlap", () => {
    const { spots } = draftPark([AVENUE, buildSight(200, 500, "West"), buildSight(251, 500, "East")]);

    expect(spots.map((spot) => spot.triggerRadiusM)).toEqual([25, 25]);
  });

  it("keep the more prominent of two sights at one position", () => {
    const { spots } = draftPark([AVENUE, STATUE, buildSight(210, 500, "Fountain")]);

    expect(listIds(spots)).toEqual(["fountain"]);
  });

  it("report a sight beside a disconnected path", () => {
    const draft = draftPark([AVENUE, POND, buildLine("400,900 450,900"), buildSight(420, 900, "Island")]);

    expect(formatDraftReport(draft)).toContain("No connected path comes near Island");
  });

  it("have a name in each tagged language", () => {
    const tags = { tourism: "attraction", "name:en": "White Pagoda", "name:fr": "Dagoba blanc" };

    const { spots } = draftPark([AVENUE, buildSight(200, 500, "白塔", tags)]);

    expect(spots[0].name).toEqual({ en: "White Pagoda", zh: "白塔", fr: "Dagoba blanc" });
  });

  it("prefer the simplified Chinese name", () => {
    const tags = { tourism: "attraction", "name:zh": "博物館", "name:zh-Hans": "博物馆" };

    const { spots } = draftPark([AVENUE, buildSight(200, 500, "Museum", tags)]);

    expect(spots[0].name.zh).toBe("博物馆");
  });

  it.each([
    ["Église Saint-Charles", "eglise-saint-charles"],
    ["北8楼", "node-200-500"],
    ["Intro", "intro-2"],
  ])("derive from the name %s the id %s", (name, expectedId) => {
    expect(listIds(draftPark([AVENUE, buildSight(200, 500, name)]).spots)).toEqual([expectedId]);
  });
});
