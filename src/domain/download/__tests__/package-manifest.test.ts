import { getEntryPath, InvalidPackageError, parseManifest } from "../package-manifest";

const ENTRY = { name: "media/public/0a1b.m4a", offset: 512, size: 100, sha256: "c".repeat(64) };

function buildManifest(entryOverrides = {}) {
  return {
    areaId: "le-rocher",
    language: "en",
    access: "free",
    version: "2027-01-01T00:00:00.000Z",
    etag: '"0a1b"',
    packageBytes: 4096,
    entries: [
      { ...ENTRY, name: "area.json" },
      { ...ENTRY, name: "tracks.json" },
      { ...ENTRY, ...entryOverrides },
    ],
  };
}

it("accepts a valid manifest", () => {
  expect(parseManifest(buildManifest())).toEqual(buildManifest());
});

it.each([
  { name: "../x" },
  { name: "media/../../x.jpg" },
  { name: "/media/x.jpg" },
  { name: "media\\x.jpg" },
  { name: "x.jpg/../y" },
  { sha256: "../x" },
  { offset: -1 },
  { size: 4000 },
])("refuses an entry with %j", (entryOverrides) => {
  expect(() => parseManifest(buildManifest(entryOverrides))).toThrow(InvalidPackageError);
});

it("refuses a manifest without area.json", () => {
  expect(() => parseManifest({ ...buildManifest(), entries: [ENTRY] })).toThrow("must include area.json");
});

it("names a file by its checksum and extension", () => {
  expect(getEntryPath({ ...ENTRY, sha256: "c0ffee" })).toBe("areas/c0ffee.m4a");
});
