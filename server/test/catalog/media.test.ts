import { afterAll, describe, expect, it } from "vitest";
import { buildArea, buildSpot, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";
import { setClock } from "../support/test-clock.ts";
import { createTestUser } from "../support/test-users.ts";

const testApp = await createTestApp();
const { app, database, getJson } = testApp;
afterAll(testApp.destroyApp);

const spots = ["gate", "palace", "tower"].map((id) => buildSpot({ id }));
await publishRecords(testApp, { areas: [buildArea({ id: "old-town", freeSpotCount: 1, spots })] });

async function getMemberPlayback(spotId) {
  const member = await createTestUser(app, database, { durationDays: 7 });
  return getJson(`/tracks/area.old-town.${spotId}/playback`, member.headers);
}

describe("public media", () => {
  it("is cacheable for a year", async () => {
    const { coverUrl } = await getJson("/areas/old-town");

    expect((await app.inject(coverUrl)).headers).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "public, max-age=31536000, immutable",
    });
  });

  it("is usable from another origin", async () => {
    const { coverUrl } = await getJson("/areas/old-town");

    expect((await app.inject(coverUrl)).headers["cross-origin-resource-policy"]).toBe("cross-origin");
  });

  it("serves a byte range", async () => {
    const { mediaUrl } = await getMemberPlayback("gate");

    const response = await app.inject({ url: mediaUrl, headers: { range: "bytes=7-11" } });

    expect(response.statusCode).toBe(206);
    expect(response.headers["content-range"]).toBe("bytes 7-11/17");
    expect(response.body).toBe("About");
  });

  it("refuses a range beyond the end and states the size", async () => {
    const { mediaUrl } = await getMemberPlayback("gate");

    const response = await app.inject({ url: mediaUrl, headers: { range: "bytes=17-" } });

    expect(response.json().code).toBe("range_not_satisfiable");
    expect(response.headers["content-range"]).toBe("bytes */17");
  });

  it("returns an uncached not_found for an unknown file", async () => {
    const response = await app.inject(`/media/public/${"0".repeat(32)}.jpg`);

    expect(response.statusCode).toBe(404);
    expect(response.json().code).toBe("not_found");
    expect(response.headers["cache-control"]).toBe(undefined);
  });
});

describe("paid media", () => {
  it("serves a byte range with a signature", async () => {
    const { mediaUrl } = await getMemberPlayback("palace");

    const response = await app.inject({ url: mediaUrl, headers: { range: "bytes=-6" } });

    expect(response.body).toBe("palace");
  });

  it("is not cacheable", async () => {
    const { mediaUrl } = await getMemberPlayback("palace");

    const response = await app.inject({ url: mediaUrl, headers: { range: "bytes=-6" } });

    expect(response.headers["cache-control"]).toBe("private, no-store");
  });

  it("signs a URL for 15 minutes plus the track's duration", async () => {
    setClock("2030-01-01T10:00:00Z");

    const { expiresAt } = await getMemberPlayback("palace");

    expect(expiresAt).toBe("2030-01-01T10:16:00.000Z");
  });

  it("refuses a URL from its expiry on", async () => {
    const { mediaUrl, expiresAt } = await getMemberPlayback("palace");
    setClock(expiresAt);

    expect((await app.inject(mediaUrl)).json().code).toBe("media_url_invalid");
  });

  it.each([
    ["no signature", (url) => url.replace(/\?.*/, "")],
    ["a truncated signature", (url) => url.slice(0, -2)],
    ["text after its signature", (url) => `${url}zz`],
    ["a later expiry", (url) => url.replace("expires=", "expires=9")],
  ])("refuses a URL with %s", async (_, alterUrl) => {
    const { mediaUrl } = await getMemberPlayback("palace");

    expect((await app.inject(alterUrl(mediaUrl))).json().code).toBe("media_url_invalid");
  });

  it("refuses the signature of another file", async () => {
    const [palacePath] = (await getMemberPlayback("palace")).mediaUrl.split("?");
    const [, towerQuery] = (await getMemberPlayback("tower")).mediaUrl.split("?");

    expect((await app.inject(`${palacePath}?${towerQuery}`)).json().code).toBe("media_url_invalid");
  });

  it.each([
    ["/public/", 404],
    ["/public/..%2Fprivate%2F", 400],
  ])("is not served under /media%s", async (prefix, expectedStatus) => {
    const { mediaUrl } = await getMemberPlayback("palace");

    expect((await app.inject(mediaUrl.replace("/private/", prefix))).statusCode).toBe(expectedStatus);
  });
});
