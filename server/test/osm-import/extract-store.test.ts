import { describe, expect, it } from "vitest";
import { selectCurrentExtracts } from "../../src/publishing/osm-import/extract-store.ts";

const EXTRACT = { id: "first", swLat: 40, swLng: 0, neLat: 41, neLng: 1 };

describe("selectCurrentExtracts", () => {
  it("replaces an extract with a later one of the same region", () => {
    const update = { ...EXTRACT, id: "second", neLng: 1.01 };

    expect(selectCurrentExtracts([EXTRACT, update])).toEqual([update]);
  });

  it.each([
    ["elsewhere", { swLng: 5, neLng: 6 }],
    ["overlapping it", { swLng: 0.2, neLng: 1.2 }],
    ["inside it", { neLng: 0.5 }],
    ["whose box surrounds it", { swLat: 30, swLng: -10, neLat: 50, neLng: 10 }],
  ])("keeps an extract beside a later one %s", (_, bounds) => {
    expect(selectCurrentExtracts([EXTRACT, { ...EXTRACT, id: "second", ...bounds }])).toHaveLength(2);
  });
});
