import { describe, expect, it } from "vitest";
import { buildAreaFiles, buildCatalogFiles, buildSvg, GATE, TOWER } from "../support/catalog-file-builders.ts";
import { findWarnings } from "../support/catalog-validation.ts";
import { buildLine, buildPosition, buildRectangle } from "../support/metric-grid.ts";
import { readFixture } from "../support/read-fixture.ts";

const CLOSE_SPOTS = [GATE, { ...TOWER, ...buildPosition(45.5, 0) }];
const LONG_NARRATION = { "narration/en/gate.m4a": readFixture("aac-300s.m4a") };

describe("tour warnings", () => {
  it("warns of overlapping trigger radii", async () => {
    expect(await findWarnings(buildAreaFiles({ spots: CLOSE_SPOTS }))).toEqual([
      'park/area.yaml: spots[0] "gate" and spots[1] "tower" are 45 m apart, so their trigger radii of 30 m and 30 m overlap',
    ]);
  });

  it("accepts overlapping trigger radii in a museum", async () => {
    expect(await findWarnings(buildAreaFiles({ type: "museum", spots: CLOSE_SPOTS }))).toEqual([]);
  });

  it("warns of a spot outside the boundary", async () => {
    const warnings = await findWarnings({
      ...buildAreaFiles(),
      "boundary.geojson": buildRectangle([-50, -50, 100, 50]),
    });

    expect(warnings).toEqual(['park/area.yaml: spots[1] "tower" is outside the boundary']);
  });

  it("warns of a spot out of reach of any path", async () => {
    const warnings = await findWarnings(buildAreaFiles({ spots: [GATE, { ...TOWER, ...buildPosition(120, 40) }] }));

    expect(warnings).toEqual([
      'park/area.yaml: spots[1] "tower" is 40 m from the nearest path, beyond its triggerRadiusM of 30',
    ]);
  });

  it("warns of a spot outside the overlay", async () => {
    const bounds = { swLat: 45.099, swLng: 7.099, neLat: 45.101, neLng: 7.101 };

    const warnings = await findWarnings({ ...buildAreaFiles(), "overlay.svg": buildSvg(), "overlay.json": bounds });

    expect(warnings).toEqual(['park/area.yaml: spots[1] "tower" is outside the overlay bounds']);
  });

  it("warns of narration much longer than the walk to the next spot", async () => {
    expect(await findWarnings({ ...buildAreaFiles(), ...LONG_NARRATION })).toEqual([
      'park/area.yaml: spots[0] "gate" has 300 s of narration (en), but the walk to "tower" takes 100 s',
    ]);
  });

  it("measures the walk along the paths", async () => {
    const detour = buildLine("0,0 0,90 120,90 120,0");

    expect(await findWarnings({ ...buildAreaFiles(), ...LONG_NARRATION, "paths.geojson": detour })).toEqual([]);
  });

  it("still warns when another field is invalid", async () => {
    const warnings = await findWarnings(buildAreaFiles({ spots: CLOSE_SPOTS, countryCode: "Italy" }));

    expect(warnings).toEqual([expect.stringContaining("overlap")]);
  });
});

describe("file warnings", () => {
  it("warns of an image whose name matches no id", async () => {
    const warnings = await findWarnings({ ...buildAreaFiles(), "images/towre.svg": buildSvg() });

    expect(warnings).toEqual(['park/images/towre.svg: is not imported: no item has the id "towre"']);
  });

  it("warns of a misspelled directory", async () => {
    const warnings = await findWarnings({ ...buildCatalogFiles(), "place/town.yaml": { places: [] } }, "catalog");

    expect(warnings).toEqual([expect.stringContaining("catalog/place: is not imported")]);
  });

  it("warns of a cue after the end of the audio", async () => {
    const warnings = await findWarnings({
      ...buildAreaFiles(),
      "narration/en/gate.vtt": "WEBVTT\n\n00:20.000 --> 00:25.000\nLate.",
    });

    expect(warnings).toEqual(["park/narration/en/gate.vtt: cue at 20 s starts after the audio ends at 3 s"]);
  });

  it.each([".DS_Store", "._cover.svg", "Thumbs.db", "cover.svg~"])("ignores %s", async (name) => {
    expect(await findWarnings({ ...buildAreaFiles(), [`images/${name}`]: "" })).toEqual([]);
  });
});
