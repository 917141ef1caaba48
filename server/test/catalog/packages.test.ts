import { hash } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { extract } from "tar-stream";
import { afterAll, describe, expect, it } from "vitest";
import { buildArea, buildVideo, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";
import { createTestUser } from "../support/test-users.ts";

const testApp = await createTestApp();
const { app, database, getJson } = testApp;
afterAll(testApp.destroyApp);

await publishRecords(testApp, {
  areas: [
    buildArea({ id: "old-town", name: { en: "Old Town", zh: "老城" }, videos: [buildVideo()] }),
    buildArea({ id: "free-park", freeSpotCount: 2 }),
  ],
});
const member = await createTestUser(app, database, { durationDays: 7 });

async function downloadPackage(query) {
  const manifest = await getJson(`/areas/old-town/package/manifest?${query}`, member.headers);
  const { rawPayload: archive } = await app.inject({
    url: `/areas/old-town/package?${query}`,
    headers: member.headers,
  });

  function readEntry(name) {
    const { offset, size } = manifest.entries.find((entry) => entry.name === name);
    return archive.toString("utf8", offset, offset + size);
  }

  return { manifest, archive, readEntry };
}

async function parseArchiveEntries(archive) {
  const extractor = extract();
  extractor.end(archive);
  const entries = [];
  for await (const entry of extractor) {
    const { name, size } = entry.header;
    entries.push({ name, size, offset: entry.offset + 512, sha256: hash("sha256", await buffer(entry)) });
  }
  return entries;
}

describe.each(["free", "full"])("the %s package", (access) => {
  it("is a tar archive with the manifest's names, offsets, sizes and checksums", async () => {
    const { manifest, archive } = await downloadPackage(`access=${access}&language=zh`);

    expect(await parseArchiveEntries(archive)).toEqual(manifest.entries);
  });

  it("has the size that the area and the manifest state", async () => {
    const area = await getJson("/areas/old-town?language=zh");

    const { manifest, archive } = await downloadPackage(`access=${access}&language=zh`);

    expect(archive).toHaveLength(manifest.packageBytes);
    expect(archive).toHaveLength({ free: area.freePackageBytes, full: area.packageBytes }[access]);
  });

  it("holds the area's response as area.json", async () => {
    const { readEntry } = await downloadPackage(`access=${access}&language=zh`);

    expect(JSON.parse(readEntry("area.json"))).toEqual(await getJson("/areas/old-town?language=zh"));
  });

  it("holds exactly the media that its two JSON files refer to", async () => {
    const { manifest, readEntry } = await downloadPackage(`access=${access}`);

    const referencedNames = new Set((readEntry("area.json") + readEntry("tracks.json")).match(/media\/[^"]+/g));
    const entryNames = manifest.entries.map((entry) => entry.name);
    expect(entryNames.sort()).toEqual(["area.json", "tracks.json", ...referencedNames].sort());
  });
});

describe("package access", () => {
  it("omits paid audio and transcripts from the package that needs no token", async () => {
    const response = await app.inject("/areas/old-town/package");

    expect(response.body).toContain("About gate");
    expect(response.body).not.toContain("About palace");
  });

  it("includes paid audio and transcripts in the full package", async () => {
    const { readEntry } = await downloadPackage("access=full");

    const { transcript, mediaUrl } = JSON.parse(readEntry("tracks.json")).at(-1);
    expect(transcript).toBe("About palace");
    expect(readEntry(mediaUrl.slice(1))).toBe("Audio: About palace");
  });

  it.each(["package", "package/manifest"])("withholds the full %s with another area's unlock", async (resource) => {
    const { headers } = await createTestUser(app, database, { areaId: "harbor" });

    const response = await app.inject({ url: `/areas/old-town/${resource}?access=full`, headers });

    expect(response.statusCode).toBe(403);
    expect(response.json().code).toBe("content_locked");
  });

  it("serves the full package with the area's unlock", async () => {
    const { headers } = await createTestUser(app, database, { areaId: "old-town" });

    expect((await app.inject({ url: "/areas/old-town/package?access=full", headers })).statusCode).toBe(200);
  });

  it("serves the full package of an entirely free area without a token", async () => {
    expect((await app.inject("/areas/free-park/package?access=full")).statusCode).toBe(200);
  });
});

describe("GET /areas/:id/package", () => {
  it("sends the manifest's strong ETag", async () => {
    const { etag } = await getJson("/areas/old-town/package/manifest");

    const response = await app.inject({ method: "HEAD", url: "/areas/old-town/package" });

    expect(response.headers.etag).toBe(etag);
    expect(etag).toMatch(/^"[0-9a-f]{32}"$/);
  });

  it.each(["if-range", "if-match"])("serves a range when %s has the current ETag", async (headerName) => {
    const { etag } = await getJson("/areas/old-town/package/manifest");

    const response = await app.inject({
      url: "/areas/old-town/package",
      headers: { range: "bytes=5-8", [headerName]: etag },
    });

    expect(response.statusCode).toBe(206);
    expect(response.body).toBe("json");
  });

  it("serves the whole new package when it changed during a download", async () => {
    await publishRecords(testApp, { areas: [buildArea({ id: "harbor" })] });
    const { etag } = await getJson("/areas/harbor/package/manifest");
    await publishRecords(testApp, { areas: [buildArea({ id: "harbor", name: { en: "New Harbor" } })] });

    const response = await app.inject({
      url: "/areas/harbor/package",
      headers: { range: "bytes=5-8", "if-range": etag },
    });

    expect(response.statusCode).toBe(200);
    expect(response.body).toContain("New Harbor");
  });

  it("uses the default language for a language that the area lacks", async () => {
    expect((await getJson("/areas/free-park/package/manifest?language=zh")).language).toBe("en");
  });

  it("returns not_found for an unknown area", async () => {
    expect((await app.inject("/areas/atlantis/package")).json().code).toBe("not_found");
  });
});
