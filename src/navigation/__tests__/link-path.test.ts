import { normalizeLinkPath } from "../link-path";

it.each(["/", "/areas/le-rocher", "/areas/le-rocher/map?routeId=le-rocher.highlights&spotId=le-rocher.palace"])(
  "keeps the well-formed path %s",
  (path) => {
    expect(normalizeLinkPath(path)).toBe(path);
  },
);

it.each([
  "Areas/Le-Rocher",
  "areas//le-rocher/",
  "areas/le-rocher ",
  "areas/le-rocher#routes",
  "areas/le-rocher?utm_source=poster",
])("reads %j as the clean link", (path) => {
  expect(normalizeLinkPath(path)).toBe("/areas/le-rocher");
});

it.each([
  ["a truncated escape", "%E0%A4%A"],
  ["an escaped slash", "le-rocher%2Fpackage"],
  ["256 characters", "a".repeat(256)],
])("matches no screen for an id with %s", (_, areaId) => {
  expect(normalizeLinkPath(`areas/${areaId}`)).toBe("/not-found");
});

it.each(["areaId", "areaId=", "areaId=%E0%A4%A"])("drops the malformed query %s", (query) => {
  expect(normalizeLinkPath(`membership?${query}`)).toBe("/membership");
});

it("keeps the first value of a repeated parameter", () => {
  expect(normalizeLinkPath("membership?areaId=first&areaId=second")).toBe("/membership?areaId=first");
});
