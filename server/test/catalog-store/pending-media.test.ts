import fs from "node:fs/promises";
import { afterAll, expect, it } from "vitest";
import { getPendingMarkerDirectory, isMediaFileStored } from "../../src/modules/media/media-store.ts";
import { buildArea, buildTrack, publishRecords } from "../support/record-builders.ts";
import { advanceClock, DAY_MS } from "../support/test-clock.ts";
import { createTestStorage } from "../support/test-storage.ts";

const storage = await createTestStorage();
afterAll(storage.destroyStorage);

/** Returns the file name of the recording that the failed publication stored. */
async function failPublication(introTrack) {
  const publication = publishRecords(storage, { areas: [buildArea({ cityId: "unknown", introTrack })] });
  await expect(publication).rejects.toThrow("cityId");
  return introTrack.narrations.en.audioFile;
}

function publishAfterDays(dayCount) {
  advanceClock(dayCount * DAY_MS);
  return publishRecords(storage, {});
}

it("removes the media of a failed import after 8 days", async () => {
  const audioFile = await failPublication(buildTrack("abandoned"));

  await publishAfterDays(8);

  expect(isMediaFileStored(storage.dataDirectory, audioFile)).toBe(false);
});

it("keeps the media of a failed import for 6 days", async () => {
  const audioFile = await failPublication(buildTrack("recent"));

  await publishAfterDays(6);

  expect(isMediaFileStored(storage.dataDirectory, audioFile)).toBe(true);
});

it("keeps a published file that a failed import stored again", async () => {
  const introTrack = buildTrack("published");
  await publishRecords(storage, { areas: [buildArea({ introTrack })] });
  const audioFile = await failPublication(introTrack);

  await publishAfterDays(8);

  expect(isMediaFileStored(storage.dataDirectory, audioFile)).toBe(true);
});

it("removes the marker of a file when it is published", async () => {
  const introTrack = buildTrack("retried");
  const audioFile = await failPublication(introTrack);

  await publishRecords(storage, { areas: [buildArea({ introTrack })] });

  expect(await fs.readdir(getPendingMarkerDirectory(storage.dataDirectory))).not.toContain(audioFile);
});
