import fs from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { parse as parseYaml } from "yaml";
import { formatAreaYaml } from "../../src/publishing/area-drafting/area-yaml.ts";
import { draftArea } from "../../src/publishing/area-drafting/draft-area.ts";
import { assertNoDraftFiles, copyDraftFiles } from "../../src/publishing/area-drafting/draft-files.ts";
import { assertBoundaryCovered, parseOsmId } from "../../src/publishing/area-drafting/draft-input.ts";
import { formatDraftReport } from "../../src/publishing/area-drafting/draft-report.ts";
import { AVENUE, buildSight, draftPark } from "../support/draft-builders.ts";
import { buildPoint } from "../support/metric-grid.ts";
import { writeDirectory } from "../support/temporary-files.ts";

describe("a draft's area.yaml", () => {
  it("keeps markup and quotes in a name as text", () => {
    const name = `<b>Tom & "Jerry's"</b>: #1, {x}`;

    const area = parseYaml(formatAreaYaml(draftPark([AVENUE, buildSight(200, 500, name)])));

    expect(area.spots[0].name).toEqual({ en: name });
  });

  it("has the country that contains the area", () => {
    expect(parseYaml(formatAreaYaml(draftPark([]))).countryCode).toBe("IT");
  });

  it("belongs to a large city rather than to a nearer small one", () => {
    const settlements = [
      buildPoint(2000, 0, { place: "town", name: "Susa", population: "6000" }),
      buildPoint(20_000, 0, { place: "city", name: "Torino", "name:en": "Turin", population: "850000" }),
    ];

    expect(parseYaml(formatAreaYaml(draftPark(settlements))).cityId).toBe("turin");
  });
});

describe("a draft's report", () => {
  it("lists the narration and images to supply", () => {
    const report = formatDraftReport(draftPark([AVENUE, buildSight(200, 500, "Pond")]));

    expect(report.match(/(narration|images)\/\S+/g)).toEqual([
      "narration/en/intro.txt",
      "narration/en/pond.txt",
      "images/cover.jpg",
      "images/pond.jpg",
    ]);
  });
});

describe("an author's files", () => {
  it.each(["area.yaml", "Area.yml", "overlay.png", "boundary.geojson"])("stop a draft when %s exists", async (name) => {
    const outputDirectory = writeDirectory({ [name]: "edited" });

    const drafting = draftArea("city.osm.pbf", { osmId: "way/1", outputDirectory, maxSpotCount: 20 });

    await expect(drafting).rejects.toThrow(`already holds ${name}`);
  });

  it("may include the boundary file that is being drafted", () => {
    const directory = writeDirectory({ "boundary.geojson": "edited" });

    expect(() => assertNoDraftFiles(directory, path.join(directory, "boundary.geojson"))).not.toThrow();
  });

  it("are not overwritten", async () => {
    const outputDirectory = writeDirectory({ "boundary.geojson": "edited" });

    await copyDraftFiles(writeDirectory({ "boundary.geojson": "drafted" }), outputDirectory);

    expect(await fs.readFile(path.join(outputDirectory, "boundary.geojson"), "utf8")).toBe("edited");
  });

  it("get no second cover", async () => {
    const outputDirectory = writeDirectory({ "images/cover.png": "" });

    await copyDraftFiles(writeDirectory({ "images/cover.jpg": "" }), outputDirectory);

    expect(await fs.readdir(path.join(outputDirectory, "images"))).toEqual(["cover.png"]);
  });
});

describe("assertBoundaryCovered", () => {
  const boundary = { type: "Polygon", coordinates: JSON.parse("[[[7,45],[8,45],[8,46],[7,46],[7,45]]]") };

  it("rejects an extract that holds only a part of the area", () => {
    const extractBounds = { swLng: 7.745, swLat: 44, neLng: 9, neLat: 47 };

    expect(() => assertBoundaryCovered(boundary, extractBounds)).toThrow("The extract covers 25% of the boundary");
  });

  it("accepts a boundary that reaches a little beyond the extract", () => {
    const extractBounds = { swLng: 7.05, swLat: 44, neLng: 9, neLat: 47 };

    expect(() => assertBoundaryCovered(boundary, extractBounds)).not.toThrow();
  });
});

describe("parseOsmId", () => {
  it.each(["way/42", " Way 42 ", "w42", "https://www.openstreetmap.org/way/42#map=17/1/2"])("accepts %j", (text) => {
    expect(parseOsmId(text)).toBe("way/42");
  });

  it.each(["42", "node/42", "way/"])("rejects %j", (text) => {
    expect(() => parseOsmId(text)).toThrow("--osm-id must be way/NUMBER or relation/NUMBER");
  });
});
