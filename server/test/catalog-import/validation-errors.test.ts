import { describe, expect, it } from "vitest";
import {
  buildAreaFiles,
  buildCatalogFiles,
  buildCollection,
  buildStoryFiles,
  GATE,
  PLACE,
  PLAN,
  prefixPaths,
  ROUTE,
  TOWER,
} from "../support/catalog-file-builders.ts";
import { findErrors } from "../support/catalog-validation.ts";
import { buildLine } from "../support/metric-grid.ts";
import { readFixture } from "../support/read-fixture.ts";

describe("validateCatalog on one area", () => {
  it("accepts a complete area", async () => {
    expect(await findErrors(buildAreaFiles())).toEqual([]);
  });

  it("accepts file and directory names in upper case", async () => {
    const entries = Object.entries(buildAreaFiles()).map(([name, content]) => [name.toUpperCase(), content]);

    expect(await findErrors(Object.fromEntries(entries))).toEqual([]);
  });

  it("reports field, reference and file errors in one run", async () => {
    const fields = { spots: [GATE, { ...TOWER, lat: 243.7 }], routes: [{ ...ROUTE, spotIds: ["gates", "tower"] }] };

    const errors = await findErrors({ ...buildAreaFiles(fields), "images/cover.svg": null, "boundary.geojson": null });

    expect(errors).toEqual([
      "park/area.yaml: spots[1].lat must be between -90 and 90, received 243.7",
      'park/area.yaml: routes[0].spotIds[0] must be an id in spots, received "gates"',
      "park/images/cover.jpg: file is missing",
      "park/boundary.geojson: file is missing",
    ]);
  });

  it.each([
    [{ spots: [GATE, TOWER, GATE] }, 'spots[2].id "gate" duplicates spots[0].id in park/area.yaml'],
    [
      { spots: [GATE, TOWER, { ...GATE, id: "intro" }] },
      'spots[2].id must not be "intro" or "cover", which are reserved file names',
    ],
    [
      { spots: [GATE, { ...TOWER, videoId: "overview" }] },
      'spots[1].videoId must be an id in videos, received "overview"',
    ],
    [
      { routes: [{ ...ROUTE, endFacilityId: "exit" }] },
      'routes[0].endFacilityId must be an id in facilities, received "exit"',
    ],
  ])("reports an invalid id (%#)", async (fields, expectedProblem) => {
    expect(await findErrors(buildAreaFiles(fields))).toEqual([`park/area.yaml: ${expectedProblem}`]);
  });

  it.each([
    ["no audio", { "narration/en/gate.m4a": null }, "gate.txt: has no audio"],
    ["no transcript", { "narration/en/gate.txt": null }, "gate.m4a: has no transcript"],
    ["no files", { "narration/en/gate.txt": null, "narration/en/gate.m4a": null }, "gate.txt: file is missing"],
    ["an empty transcript", { "narration/en/gate.txt": " \n" }, "gate.txt: transcript is empty"],
    ["two recordings", { "narration/en/gate.mp3": readFixture("mp3-2s.mp3") }, "gate.m4a: conflicts with gate.mp3"],
    [
      "unplayable audio",
      { "narration/en/gate.m4a": null, "narration/en/gate.ogg": readFixture("opus.ogg") },
      "gate.ogg: audio must be AAC",
    ],
  ])("reports a track with %s", async (_, files, expectedProblem) => {
    expect(await findErrors({ ...buildAreaFiles(), ...files })).toEqual([expect.stringContaining(expectedProblem)]);
  });

  it("reports a listed video without a file", async () => {
    const errors = await findErrors(buildAreaFiles({ videos: [{ id: "overview", title: "Overview" }] }));

    expect(errors).toEqual(["park/videos/overview.mp4: file is missing"]);
  });

  it("reports a route whose paths are disconnected", async () => {
    const paths = buildCollection(buildLine("0,0 50,0"), buildLine("70,0 120,0"));

    const errors = await findErrors({ ...buildAreaFiles(), "paths.geojson": paths });

    expect(errors).toEqual(['park/area.yaml: routes[0] has no connected path to "tower"']);
  });

  it("reports a senior route that needs steps", async () => {
    const files = buildAreaFiles({ routes: [{ ...ROUTE, audience: "senior" }] });
    const paths = buildCollection(buildLine("0,0 50,0"), buildLine("50,0 120,0", { highway: "steps" }));

    const errors = await findErrors({ ...files, "paths.geojson": paths });

    expect(errors).toEqual(['park/area.yaml: routes[0] has no connected path without steps to "tower"']);
  });
});

describe("validateCatalog on a catalog", () => {
  it("reports a directory without catalog files", async () => {
    expect(await findErrors({}, "catalog")).toEqual([expect.stringContaining("catalog: holds no catalog file")]);
  });

  it("reports an area directory without area.yaml", async () => {
    const errors = await findErrors({ ...buildCatalogFiles(), "areas/park/area.yaml": null }, "catalog");

    expect(errors).toEqual(["catalog/areas/park/area.yaml: file is missing"]);
  });

  it("reports an unknown city", async () => {
    const errors = await findErrors(buildCatalogFiles(buildAreaFiles({ cityId: "rome" })), "catalog");

    expect(errors).toEqual([
      'catalog/areas/park/area.yaml: cityId must be the id of a city in cities/, received "rome"',
    ]);
  });

  it.each([
    ["area", { ...buildCatalogFiles(), ...prefixPaths("areas/copy", buildAreaFiles()) }],
    [
      "story",
      {
        ...prefixPaths("drive-stories/east", buildStoryFiles()),
        ...prefixPaths("drive-stories/west", buildStoryFiles()),
      },
    ],
    ["place", { "places/east.yaml": { places: [PLACE] }, "places/west.yaml": { places: [PLACE] } }],
    ["plan", { "plans.yaml": { plans: [PLAN, PLAN] } }],
  ])("reports a duplicate %s id", async (_, files) => {
    expect(await findErrors(files, "catalog")).toEqual([expect.stringContaining("duplicates")]);
  });

  it("reports a membership plan without a duration", async () => {
    const errors = await findErrors({ "plans.yaml": { plans: [{ ...PLAN, durationDays: null }] } }, "catalog");

    expect(errors).toEqual(["catalog/plans.yaml: plans[0].durationDays is required when kind is member"]);
  });
});
