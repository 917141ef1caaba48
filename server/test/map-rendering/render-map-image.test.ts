import { range } from "es-toolkit";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { renderMapImage } from "../../src/publishing/map-rendering/render-map-image.ts";
import { buildLine, buildPoint, buildPolygon, buildRing } from "../support/map-builders.ts";
import { renderTestMap } from "../support/test-map.ts";

const OUTER_RING = buildRing(300, 300, 700, 700);
const INNER_RING = buildRing(450, 450, 550, 550);

describe("georeferencing", () => {
  it("makes the longer side 2048 pixels and keeps the proportions of the ground", async () => {
    const boundary = { type: "Polygon", coordinates: [buildRing(0, 0, 1000, 250)] };

    const { jpeg } = await renderMapImage({ boundary, paths: [], features: [] });

    expect(await sharp(jpeg).metadata()).toMatchObject({ format: "jpeg", width: 2048, height: 1024 });
  });

  it.each([100, 4000, 60_000])("draws features within 2 pixels of their positions in a %i m area", async (sideM) => {
    const centers = [
      [0.05, 0.95],
      [0.4, 0.5],
      [0.95, 0.1],
    ].map(([x, y]) => [x * sideM, y * sideM]);
    const radiusM = sideM / 100;
    const features = centers.map(([x, y]) =>
      buildPolygon({ kind: "water" }, buildRing(x - radiusM, y - radiusM, x + radiusM, y + radiusM)),
    );

    const map = await renderTestMap({ features, sideM });

    for (const [eastM, northM] of centers) {
      const expected = map.locatePixel(eastM, northM);
      const actual = map.findWaterCentroid(expected);
      expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(2);
    }
  });
});

describe("holes", () => {
  it.each([
    ["building", "roof"],
    ["landmark", "roof"],
    ["water", "water"],
    ["sea", "water"],
  ])("leaves the hole of a %s polygon open", async (kind, expectedSurface) => {
    const map = await renderTestMap({ features: [buildPolygon({ kind }, OUTER_RING, INNER_RING)] });

    expect(map.getSurface(370, 500)).toBe(expectedSurface);
    expect(map.getSurface(500, 500)).toBe("land");
  });

  it("draws land over the sea, whatever their order in the file", async () => {
    const features = [buildPolygon({ kind: "land" }, INNER_RING), buildPolygon({ kind: "sea" }, OUTER_RING)];

    const map = await renderTestMap({ features });

    expect(map.getSurface(370, 500)).toBe("water");
    expect(map.getSurface(500, 500)).toBe("land");
  });
});

describe("style", () => {
  it("gives the same bytes for the same input", async () => {
    const features = [buildPolygon({ kind: "forest" }, OUTER_RING), buildPolygon({ kind: "water" }, INNER_RING)];

    const [first, second] = [await renderTestMap({ features }), await renderTestMap({ features })];

    expect(first.jpeg.equals(second.jpeg)).toBe(true);
  });

  it("draws no shore where two water polygons meet", async () => {
    const features = [
      buildPolygon({ kind: "water" }, buildRing(0, 0, 500, 1000)),
      buildPolygon({ kind: "sea" }, buildRing(500, 0, 1000, 1000)),
    ];

    const map = await renderTestMap({ features });

    const [red] = map.getColor(501, 500);
    expect(red).toBeCloseTo(125, -1);
  });

  it("keeps tree crowns off the center line of a path", async () => {
    const paths = [buildLine("300,500 700,500", { highway: "footway" })];

    const map = await renderTestMap({ features: [buildPolygon({ kind: "forest" }, OUTER_RING)], paths });

    const centerLineColors = range(310, 690).map((eastM) => map.getColor(eastM, 500));
    const crownColors = centerLineColors.filter(([red, green]) => green > red + 30);
    expect(crownColors).toEqual([]);
  });

  it("places no trees in a forest's lake", async () => {
    const features = [buildPolygon({ kind: "forest" }, OUTER_RING), buildPolygon({ kind: "water" }, INNER_RING)];

    const map = await renderTestMap({ features });

    const surfaces = range(460, 540).map((eastM) => map.getSurface(eastM, 500));
    expect(new Set(surfaces)).toEqual(new Set(["water"]));
  });

  it.each([
    [{}, "path"],
    [{ tunnel: "yes" }, "land"],
    [{ area: "yes" }, "land"],
  ])("shows a footway tagged %j as %s", async (tags, expectedSurface) => {
    const map = await renderTestMap({ paths: [buildLine("0,500 1000,500", { highway: "footway", ...tags })] });

    expect(map.getSurface(500, 500)).toBe(expectedSurface);
  });

  it("surrounds three peaks with foothills", async () => {
    const features = [100, 500, 900].map((eastM) => buildPoint(eastM, 950, { kind: "peak" }));

    const map = await renderTestMap({ features });

    expect(map.getSurface(500, 200)).toBe("vegetation");
  });

  it("gives an isolated peak no foothills", async () => {
    const map = await renderTestMap({ features: [buildPoint(500, 950, { kind: "peak" })] });

    expect(map.getSurface(500, 940)).toBe("vegetation");
    expect(map.getSurface(500, 200)).toBe("land");
  });
});
