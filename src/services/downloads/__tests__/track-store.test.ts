import { hash } from "node:crypto";
import { NetworkError } from "@/api/errors";
import { HOUR_MS } from "@/constants/units";
import { enterForeground } from "@/test/app-lifecycle";
import { buildTrack, buildTrackPlayback } from "@/test/builders/catalog";
import { createDownloadFixture, createInterruptedBody } from "@/test/download-fixture";
import { serveMediaFiles } from "@/test/fake-api/serve-packages";
import { buildCaptivePortalResponse, buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";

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
  return {
    ...fixture,
    downloads: fixture.services.downloads,
    publishAudio(trackId: string, mediaUrl: string) {
      const playback = buildTrackPlayback(buildTrack({ id: trackId }), { mediaUrl });
      fixture.adapters.network.addRoute("GET", `/tracks/${trackId}/playback`, () => playback);
    },
  };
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

it("sends no request for an owner that is released before its download starts", async () => {
  const { adapters, downloads } = await createStoryFixture();

  await Promise.all([downloads.storeTracks("drive", [FIRST_STORY], "en"), downloads.releaseTracks("drive")]);

  expect(adapters.network.requestLog).toEqual([]);
});

it("leaves no file when an owner is released during its download", async () => {
  const { adapters, downloads } = await createStoryFixture();
  adapters.network.addRoute("GET", "/media/road.jpg", () => new Promise(() => undefined));
  const storePromise = downloads.storeTracks("drive", [FIRST_STORY, SECOND_STORY], "en");
  await flushPromises();

  await Promise.all([storePromise, downloads.releaseTracks("drive")]);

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
  adapters.network.addRoute("GET", "/media/road.jpg", buildCaptivePortalResponse);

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

describe("a file named by its content hash", () => {
  const mediaUrl = `/media/${hash("sha256", "audio").slice(0, 32)}.m4a`;

  async function serveAudioContent(content: string) {
    const fixture = await createStoryFixture();
    const init = { status: 206, headers: { "Content-Range": "bytes 0-4/5" } };
    fixture.publishAudio("story-1", mediaUrl);
    fixture.adapters.network.addRoute("GET", mediaUrl, () => new Response(content, init));
    return fixture;
  }

  it("is stored when its content matches", async () => {
    const { downloads, readTrackAudio } = await serveAudioContent("audio");

    await downloads.storeTracks("drive", [FIRST_STORY], "en");

    expect(await readTrackAudio("story-1")).toBe("audio");
  });

  it("is the only one refused when its content has the right length but differs", async () => {
    const { adapters, downloads } = await serveAudioContent("noise");

    const result = downloads.storeTracks("drive", [FIRST_STORY, SECOND_STORY], "en");

    await expect(result).rejects.toMatchObject({ name: "ChecksumError" });
    expect(await adapters.fileStorage.listFiles("tracks")).toEqual(["tracks/story-2-en.m4a", "tracks/road.jpg"]);
  });
});

describe("a newer recording", () => {
  async function createOutdatedStory() {
    const fixture = await createStoryFixture();
    await fixture.downloads.storeTracks("trip:1", [FIRST_STORY, SECOND_STORY], "en");
    await fixture.downloads.storeTracks("trip:2", [SECOND_STORY], "en");
    fixture.publishAudio("story-2", "/media/new.m4a");
    return fixture;
  }

  async function enterForegroundAfter(adapters, elapsedHours: number) {
    adapters.clock.advanceTime(elapsedHours * HOUR_MS);
    await enterForeground(adapters);
  }

  it.each([
    [23, "Content of /media/story-2-en.m4a"],
    [24, "Content of /media/new.m4a"],
  ])("gives, on a foreground %d hours after the download, %j", async (elapsedHours, expectedAudio) => {
    const { adapters, readTrackAudio } = await createOutdatedStory();

    await enterForegroundAfter(adapters, elapsedHours);

    expect(await readTrackAudio("story-2")).toBe(expectedAudio);
  });

  it("replaces the old file for every owner", async () => {
    const { adapters } = await createOutdatedStory();

    await enterForegroundAfter(adapters, 24);

    const expectedPaths = ["tracks/story-1-en.m4a", "tracks/road.jpg", "tracks/new.m4a"];
    expect(await adapters.fileStorage.listFiles("tracks")).toEqual(expectedPaths);
  });

  it("leaves the old recording when its download fails", async () => {
    const { adapters, readTrackAudio } = await createOutdatedStory();
    adapters.network.addRoute("GET", "/media/new.m4a", buildCaptivePortalResponse);

    await enterForegroundAfter(adapters, 24);

    expect(await readTrackAudio("story-2")).toBe("Content of /media/story-2-en.m4a");
  });

  it("is fetched although another stored track has left the catalog", async () => {
    const { adapters, readTrackAudio } = await createOutdatedStory();
    adapters.network.addRoute("GET", "/tracks/story-1/playback", () => buildErrorResponse(404, "not_found"));

    await enterForegroundAfter(adapters, 24);

    expect(await readTrackAudio("story-2")).toBe("Content of /media/new.m4a");
  });

  it("is not checked again within a day", async () => {
    const { adapters } = await createOutdatedStory();
    await enterForegroundAfter(adapters, 24);
    adapters.network.requestLog.length = 0;

    await enterForegroundAfter(adapters, 23);

    expect(adapters.network.requestLog).toEqual([]);
  });
});
