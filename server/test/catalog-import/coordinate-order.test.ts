import { describe, expect, it } from "vitest";
import {
  buildAreaFiles,
  buildCatalogFiles,
  buildCityFiles,
  buildStoryFiles,
  buildSvg,
  GATE,
  PLACE,
  prefixPaths,
  STORY,
  TOWER,
} from "../support/catalog-file-builders.ts";
import { findErrors } from "../support/catalog-validation.ts";
import { buildLine, buildRectangle } from "../support/metric-grid.ts";

const OVERLAY_BOUNDS = { swLat: 45.09, swLng: 7.09, neLat: 45.11, neLng: 7.11 };

function swapPosition(item) {
  return { ...item, lat: item.lng, lng: item.lat };
}

function swapCoordinates(feature) {
  return JSON.stringify(feature, (_, value) => (typeof value?.[0] === "number" ? value.toReversed() : value));
}

function buildOverlayFiles(bounds) {
  return { "areas/park/overlay.svg": buildSvg(), "areas/park/overlay.json": bounds };
}

function findCatalogErrors(files) {
  return findErrors({ ...buildCatalogFiles(), ...files }, "catalog");
}

describe("swapped latitude and longitude", () => {
  it.each([
    ["areas/park/area.yaml: spots[0]", buildCatalogFiles(buildAreaFiles({ spots: [swapPosition(GATE), TOWER] }))],
    [
      "areas/park/boundary.geojson: coordinates[0][0]",
      { "areas/park/boundary.geojson": swapCoordinates(buildRectangle([-50, -50, 200, 100])) },
    ],
    [
      "areas/park/paths.geojson: features[0].geometry.coordinates[0]",
      { "areas/park/paths.geojson": swapCoordinates(buildLine("0,0 120,0")) },
    ],
    [
      "areas/park/overlay.json: swLat/swLng",
      buildOverlayFiles({ swLat: 7.09, swLng: 45.09, neLat: 7.11, neLng: 45.11 }),
    ],
    ["cities/town/city.yaml: center", prefixPaths("cities/town", buildCityFiles({ center: { lat: 7.1, lng: 45.1 } }))],
    ["places/town.yaml: places[0]", { "places/town.yaml": { places: [swapPosition(PLACE)] } }],
    [
      "drive-stories/hills/stories.yaml: stories[0]",
      prefixPaths("drive-stories/hills", buildStoryFiles(swapPosition(STORY))),
    ],
    [
      "roads/town.geojson: features[0].geometry.coordinates[0]",
      { "roads/town.geojson": swapCoordinates(buildLine("0,0 900,0", { highway: "primary" })) },
    ],
  ])("names %s", async (expectedLocation, files) => {
    const errors = await findCatalogErrors(files);

    expect(errors).toEqual([expect.stringContaining(`${expectedLocation} has latitude and longitude swapped`)]);
  });

  it("names the spots, not the boundary, when every spot is swapped", async () => {
    const errors = await findErrors(buildAreaFiles({ spots: [GATE, TOWER].map(swapPosition) }));

    expect(errors).toEqual([
      "park/area.yaml: spots[0] has latitude and longitude swapped, received lat 7.1 and lng 45.1; likewise spots[1]",
    ]);
  });

  it("accepts a place in Alexandria, whose mirror image is in Cairo", async () => {
    const places = [
      { ...PLACE, id: "cairo", lat: 30.04, lng: 31.24 },
      { ...PLACE, id: "alexandria", lat: 31.2, lng: 29.95 },
    ];

    expect(await findCatalogErrors({ "places/egypt.yaml": { places } })).toEqual([]);
  });
});

describe("overlay bounds", () => {
  it.each([
    [{ swLat: 45.11, neLat: 45.09 }, "swLat must be less than neLat (45.09), received 45.11"],
    [{ swLng: 7.11, neLng: 7.09 }, "swLng must be less than neLng (7.09), received 7.11"],
  ])("names the inverted pair %j", async (fields, expectedProblem) => {
    const errors = await findCatalogErrors(buildOverlayFiles({ ...OVERLAY_BOUNDS, ...fields }));

    expect(errors).toEqual([`catalog/areas/park/overlay.json: ${expectedProblem}; the bounds are inverted`]);
  });

  it("reports an overlay image without bounds", async () => {
    expect(await findCatalogErrors(buildOverlayFiles(null))).toEqual([
      expect.stringContaining("overlay.json: file is missing"),
    ]);
  });
});
