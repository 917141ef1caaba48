import { NetworkError } from "@/api/errors";
import { buildTrack, buildTrackPlayback } from "@/test/builders/catalog";
import { createDownloadFixture, createInterruptedBody } from "@/test/download-fixture";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { serveMediaFiles } from "@/test/serve-packages";

const FIRST_STORY = { trackId: "story-1", imageUrls: ["/media/road.jpg"] };
const SECOND_STORY = { trackId: "story-2", imageUrls: ["/media/road.jpg"] };

async function createStoryFixture() {
  const fixture = await createDownloadFixture();
  serveMediaFiles(fixture.adapters.network);
  fixture.adapters.network.addRoute("GET", "/tracks/:id/playback", ({ params: { id }, query: { language } }) =>
    buildTrackPlayback(buildTrack({ id, language, title: "the road" }), {
      mediaUrl: `/media/${id}-${language}.m4a?expires=1&signature=abc`,
      expiresAt: "2027-04-10T09:15:00.000Z",
    }),
  );
  return { ...fixture, downloads: fixture.services.downloads };
}

it("serves a stored track, without its signature, after a cold start in airplane mode", async () => {
  const { adapters, downloads, restartApp } = await createStoryFixture();
  await downloads.storeTracks("drive", [FIRST_STORY], "en");
  adapters.network.setCondition("offline");
  const { catalog } = await restartApp();

  const playback = await catalog.getTrackPlayback("story-1", "en");

  expect(playback).toMatchObject({ expiresAt: null, transcript: "The story of the road." });
  expect(adapters.fileStorage.readUri(playback.mediaUrl)).toBe("Content of /media/story-1-en.m4a");
});

it("stores an image that two tracks share", async () => {
  const { adapters, downloads, services } = await createStoryFixture();

  await downloads.storeTracks("drive", [FIRST_STORY, SECOND_STORY], "en");

  const imageUri = services.api.resolveMediaUrl("/media/road.jpg");
  expect(adapters.fileStorage.readUri(imageUri)).toBe("Content of /media/road.jpg");
});

it("fetches a track once for two concurrent owners", async () => {
  const { adapters, downloads } = await createStoryFixture();

  await Promise.all(["drive", "trip:1"].map((ownerKey) => downloads.storeTracks(ownerKey, [FIRST_STORY], "en")));

  expect(adapters.network.requestLog).toEqual([
    "GET /tracks/story-1/playback",
    "GET /media/story-1-en.m4a",
    "GET /media/road.jpg",
  ]);
});

it("deletes on release only the files that no other owner needs", async () => {
  const { adapters, downloads } = await createStoryFixture();
  await downloads.storeTracks("trip:1", [FIRST_STORY], "en");
  await downloads.storeTracks("drive", [FIRST_STORY, SECOND_STORY], "en");

  await downloads.releaseTracks("drive");

  expect(await adapters.fileStorage.listFiles("tracks")).toEqual(["tracks/story-1-en.m4a", "tracks/road.jpg"]);
});

it("leaves no file when an owner is released during its download", async () => {
  const { adapters, downloads } = await createStoryFixture();

  await Promise.all([
    downloads.storeTracks("drive", [FIRST_STORY, SECOND_STORY], "en"),
    downloads.releaseTracks("drive"),
  ]);

  expect(await adapters.fileStorage.listFiles("tracks")).toEqual([]);
});

it("replaces the audio when an owner stores a track in another language", async () => {
  const { adapters, downloads } = await createStoryFixture();
  await downloads.storeTracks("drive", [FIRST_STORY], "en");

  await downloads.storeTracks("drive", [FIRST_STORY], "zh");

  expect(await adapters.fileStorage.listFiles("tracks")).toEqual(["tracks/road.jpg", "tracks/story-1-zh.m4a"]);
});

it("stores the other tracks when the server refuses one", async () => {
  const { adapters, downloads, readTrackAudio } = await createStoryFixture();
  adapters.network.addRoute("GET", "/tracks/story-1/playback", () => buildErrorResponse(403, "content_locked"));

  const result = downloads.storeTracks("drive", [FIRST_STORY, SECOND_STORY], "en");

  await expect(result).rejects.toMatchObject({ code: "content_locked" });
  expect(await readTrackAudio("story-2")).toBe("Content of /media/story-2-en.m4a");
});

it("completes a file whose first response was cut short", async () => {
  const { adapters, downloads, readTrackAudio } = await createStoryFixture();
  adapters.network.addRoute("GET", "/media/story-1-en.m4a", () => {
    serveMediaFiles(adapters.network);
    const headers = { "Content-Range": "bytes 0-31/32" };
    return new Response(createInterruptedBody(Buffer.from("Content")), { status: 206, headers });
  });

  await downloads.storeTracks("drive", [FIRST_STORY], "en");

  expect(await readTrackAudio("story-1")).toBe("Content of /media/story-1-en.m4a");
});

it("stores nothing of a track whose image is answered by a Wi-Fi login page", async () => {
  const { adapters, downloads } = await createStoryFixture();
  adapters.network.addRoute("GET", "/media/road.jpg", () => new Response("<h1>Log in</h1>"));

  const result = downloads.storeTracks("drive", [FIRST_STORY], "en");

  await expect(result).rejects.toThrow(NetworkError);
  expect(await adapters.fileStorage.listFiles("tracks")).toEqual([]);
});

it("refuses a track that would leave less than 50 MB free", async () => {
  const { adapters, downloads } = await createStoryFixture();
  adapters.fileStorage.setFreeBytes(40_000_000);

  const result = downloads.storeTracks("drive", [FIRST_STORY], "en");

  await expect(result).rejects.toMatchObject({ name: "InsufficientSpaceError", missingBytes: 11_000_000 });
});

it("streams a track whose file is missing at start-up", async () => {
  const { adapters, downloads, restartApp } = await createStoryFixture();
  await downloads.storeTracks("drive", [FIRST_STORY], "en");
  await adapters.fileStorage.deleteFile("tracks/story-1-en.m4a");
  const { catalog } = await restartApp();

  const { mediaUrl } = await catalog.getTrackPlayback("story-1", "en");

  expect(mediaUrl).toBe("/media/story-1-en.m4a?expires=1&signature=abc");
});
