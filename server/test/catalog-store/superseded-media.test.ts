import { afterAll, expect, it } from "vitest";
import { isMediaFileStored, storeMediaFile } from "../../src/modules/media/media-store.ts";
import { removeArea } from "../../src/publishing/catalog-store/remove-area.ts";
import {
  buildArea,
  buildCity,
  buildDriveStory,
  buildGuide,
  buildTrack,
  publishRecords,
} from "../support/record-builders.ts";
import { advanceClock, DAY_MS } from "../support/test-clock.ts";
import { createTestStorage } from "../support/test-storage.ts";

const storage = await createTestStorage();
afterAll(storage.destroyStorage);

function isAudioStored(track) {
  return isMediaFileStored(storage.dataDirectory, track.narrations.en.audioFile);
}

function publishAreaTrack(id, introTrack) {
  return publishRecords(storage, { areas: [buildArea({ id, introTrack })] });
}

function publishCityTrack(id, track) {
  return publishRecords(storage, { cities: [buildCity({ id, guides: [buildGuide("history", track)] })] });
}

function publishStoryTrack(id, track) {
  return publishRecords(storage, { driveStoryCollections: [{ id, records: [buildDriveStory({ id, track })] }] });
}

function publishAfterDays(dayCount) {
  advanceClock(dayCount * DAY_MS);
  return publishRecords(storage, {});
}

it.each([
  ["area", publishAreaTrack],
  ["city", publishCityTrack],
  ["story", publishStoryTrack],
])("removes a replaced %s recording after 7 days", async (id, publishTrack) => {
  const track = buildTrack(`replaced in ${id}`);
  await publishTrack(id, track);
  await publishTrack(id, buildTrack("replacement"));

  await publishAfterDays(7);

  expect(isAudioStored(track)).toBe(false);
});

it("keeps a replaced recording for 6 days", async () => {
  const track = buildTrack("recent");
  await publishAreaTrack("recent", track);
  await publishAreaTrack("recent", buildTrack("replacement"));

  await publishAfterDays(6);

  expect(isAudioStored(track)).toBe(true);
});

it("keeps a replaced recording that another owner uses", async () => {
  const track = buildTrack("shared");
  await publishStoryTrack("shared", track);
  await publishAreaTrack("shared", track);
  await publishAreaTrack("shared", buildTrack("replacement"));

  await publishAfterDays(7);

  expect(isAudioStored(track)).toBe(true);
});

it("keeps a recording that was replaced and then restored", async () => {
  const track = buildTrack("restored");
  await publishAreaTrack("restored", track);
  await publishAreaTrack("restored", buildTrack("replacement"));
  await publishAreaTrack("restored", track);

  await publishAfterDays(7);

  expect(isAudioStored(track)).toBe(true);
});

it("removes the recordings of a removed area after 7 days", async () => {
  const track = buildTrack("removed area");
  await publishAreaTrack("removed", track);
  await removeArea(storage, "removed", async () => true);

  await publishAfterDays(7);

  expect(isAudioStored(track)).toBe(false);
});

it("removes the recording of a removed story after 7 days", async () => {
  const track = buildTrack("removed story");
  await publishStoryTrack("removed", track);
  await publishRecords(storage, { driveStoryCollections: [{ id: "removed", records: [] }] });

  await publishAfterDays(7);

  expect(isAudioStored(track)).toBe(false);
});

it("keeps a replaced cover, which saved trips refer to", async () => {
  const imageFile = await storeMediaFile(storage.dataDirectory, "first cover", "jpg");
  await publishRecords(storage, {
    areas: [buildArea({ id: "cover", cover: { imageFile, thumbnailFile: imageFile } })],
  });
  await publishRecords(storage, { areas: [buildArea({ id: "cover" })] });

  await publishAfterDays(365);

  expect(isMediaFileStored(storage.dataDirectory, imageFile)).toBe(true);
});

it("refuses to publish a record whose file has been removed", async () => {
  const city = buildCity({ id: "nice", cover: { imageFile: "removed.jpg", thumbnailFile: "removed.jpg" } });

  const result = publishRecords(storage, { cities: [city] });

  await expect(result).rejects.toThrow("city.nice: media file removed.jpg is missing. Import it again.");
});
